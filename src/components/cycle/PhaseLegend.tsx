import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { PHASES } from '@/rules';
import { radius, space, tintOf, useColors } from '@/theme';

import { PhaseStrip } from './PhaseStrip';

export function PhaseLegend(): ReactElement {
  const colors = useColors();
  return (
    <Row wrap>
      {PHASES.map((phase) => (
        <Row key={phase} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[tintOf(phase)], borderColor: colors[phase] }]}>
            <AppText variant="caption" color={phase} bold>
              {t(`common.phaseLetters.${phase}`)}
            </AppText>
            <PhaseStrip phase={phase} width={24} />
          </View>
          <AppText variant="secondary">{t(`common.phases.${phase}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { minWidth: '47%' },
  swatch: {
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingBottom: 2,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});
