import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { addDaysTo, addMonthsTo, datesFrom, hadPeriodsOn, PHASES, type LocalMonth } from '@/rules';
import { useProfile } from '@/store/member';
import { radius, tintOf, useColors } from '@/theme';

import { PhaseStrip } from './PhaseStrip';

function KeyEntry({ label, look, children }: { label: string; look?: ViewStyle; children: ReactNode }): ReactElement {
  return (
    <Row style={styles.entry}>
      <View style={[styles.swatch, { borderColor: useColors().border }, look]}>{children}</View>
      <AppText variant="secondary">{label}</AppText>
    </Row>
  );
}

export function CalendarKey({ month }: { month: LocalMonth }): ReactElement {
  const colors = useColors();
  const profile = useProfile();
  const days = datesFrom(`${month}-01`, addDaysTo(`${addMonthsTo(month, 1)}-01`, -1));
  const withPeriods = days.filter((date) => hadPeriodsOn(date, profile)).length;
  const showsPhases = withPeriods > 0;
  const captions = [
    withPeriods < days.length && t('calendar.noPeriods'),
    showsPhases && t('calendar.caption'),
    showsPhases && profile.hormones === 'combined_pill' && t('cycle.onPill'),
  ];
  return (
    <Card gap="md">
      <Row wrap>
        {showsPhases &&
          PHASES.map((phase) => (
            <KeyEntry
              key={phase}
              label={t(`common.phases.${phase}`)}
              look={{ backgroundColor: colors[tintOf(phase)], borderColor: colors[phase] }}
            >
              <AppText variant="caption" color={phase} bold>
                {t(`common.phaseLetters.${phase}`)}
              </AppText>
              <PhaseStrip phase={phase} width={24} />
            </KeyEntry>
          ))}
        <KeyEntry label={t('calendar.legend.flow')}>
          <Icon name="water" size={14} />
        </KeyEntry>
        <KeyEntry label={t('calendar.legend.spotting')}>
          <Icon name="water-outline" size={14} />
        </KeyEntry>
        <KeyEntry label={t('calendar.legend.symptoms')}>
          <Icon name="ellipse" size={8} />
        </KeyEntry>
        {showsPhases && (
          <KeyEntry
            label={t('calendar.legend.estimated')}
            look={{ borderColor: colors.outline, borderStyle: 'dashed' }}
          >
            <AppText variant="caption" bold>
              {t('calendar.estimatedLetter', { letter: '' })}
            </AppText>
          </KeyEntry>
        )}
      </Row>
      <AppText variant="secondary" color="muted">
        {captions.filter(Boolean).join(' ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { minWidth: '47%' },
  swatch: {
    minWidth: 32,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});
