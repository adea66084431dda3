import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import type { TenYearChance } from '@/rules/education/assessment';
import { radius, space, useColors } from '@/theme';

export function AgeFigures({ chances }: { chances: TenYearChance[] }): ReactElement {
  const colors = useColors();
  return (
    <>
      <AppText variant="secondary" color="muted">
        {t('assessment.chances.lifetime')}
      </AppText>
      {chances.length > 0 && (
        <>
          <AppText variant="secondary" color="muted">
            {t('assessment.chances.intro')}
          </AppText>
          <Row wrap>
            {chances.map(({ age, ...chance }) => (
              <View key={age} style={[styles.figure, { backgroundColor: colors.field }]}>
                <StatBlock
                  testID="ten-year-chance"
                  label={t('assessment.chances.from', { age })}
                  value={t('assessment.chances.value', chance)}
                />
              </View>
            ))}
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%', padding: space.md - space.xs, borderRadius: radius.md },
});
