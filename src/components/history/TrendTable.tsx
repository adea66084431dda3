import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cycleInWords } from '@/components/cycle/cycleWords';
import { openReport } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, SIDES, type ScaleSymptom } from '@/rules';
import { space, useColors } from '@/theme';

import type { Trend } from './trendPoints';

/** Each row carries its own labels, so it still reads when large text wraps it. */
export function TrendTable({ trend, symptom }: { trend: Trend; symptom: ScaleSymptom }): ReactElement {
  const colors = useColors();
  return (
    <View testID="trend-table">
      {trend.entries.map(({ check, cycle }) => {
        const date = formatDate(check.localDate, 'short');
        const cycleWords = cycle && cycleInWords(cycle);
        const cells = SIDES.map((side) => ({
          label: t(`common.sides.${side}`),
          value: t(`common.scale.${findingOf(check, side)[symptom]}`),
        }));
        const spoken = [date, cycleWords, ...cells.map(({ label, value }) => t('history.labelled', { label, value }))];
        return (
          <Touchable
            key={check.id}
            label={spoken.filter(Boolean).join('. ')}
            onPress={() => openReport(check.id)}
            style={[styles.row, { borderColor: colors.border }]}
          >
            <Row wrap spread>
              <AppText bold>{date}</AppText>
              <Row wrap>
                {cells.map((cell) => (
                  <View key={cell.label} style={styles.cell}>
                    <StatBlock {...cell} />
                  </View>
                ))}
              </Row>
            </Row>
            {cycleWords && (
              <AppText variant="caption" color="muted">
                {cycleWords}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderTopWidth: 1 },
  cell: { minWidth: 84 },
});
