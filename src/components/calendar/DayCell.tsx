import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cycleInWords, positionInWords } from '@/components/cycle/cycleWords';
import { openDayLog } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { CycleLog, CycleReading, LocalDate } from '@/rules';
import { radius, space, tintOf, useColors } from '@/theme';

import { PhaseStrip } from './PhaseStrip';

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  cycle: CycleReading | null;
  log?: CycleLog;
}

function logInWords({ flow, spotting, symptoms, note }: CycleLog): string[] {
  const bleeding = spotting
    ? t('calendar.day.spotting')
    : t('calendar.flowLogged', { flow: t(`calendar.flows.${flow}`) });
  return [
    ...(flow === 'none' ? [] : [bleeding]),
    ...symptoms.map((symptom) => t(`calendar.symptoms.${symptom}`)),
    ...(note ? [t('calendar.day.note')] : []),
  ];
}

export function DayCell({ date, today, cycle, log }: DayCellProps): ReactElement {
  const colors = useColors();
  const isToday = date === today;
  const label = [
    formatDate(date, 'weekday'),
    isToday && t('calendar.today'),
    cycle &&
      (cycle.estimated && date > today
        ? t('cycle.expected', { position: positionInWords(cycle), count: cycle.daysSinceStart })
        : cycleInWords(cycle)),
    ...(log ? logInWords(log) : []),
  ];
  const letter = cycle ? t(`common.phaseLetters.${cycle.phase}`) : '';
  const paint = {
    backgroundColor: colors[cycle && !cycle.estimated ? tintOf(cycle.phase) : 'card'],
    borderColor: colors[cycle?.phase ?? 'border'],
  };

  return (
    <Touchable
      testID={`day-${date}`}
      label={label.filter(Boolean).join('. ')}
      onPress={() => openDayLog(date)}
      style={styles.cell}
    >
      <View style={[styles.face, paint, cycle?.estimated && styles.estimated]}>
        <View style={[styles.digits, isToday && { backgroundColor: colors.text }]}>
          <AppText variant="secondary" bold color={isToday ? 'background' : 'text'}>
            {Number(date.slice(-2))}
          </AppText>
        </View>
        <View style={styles.logged}>
          {log && log.flow !== 'none' && <Icon name={log.spotting ? 'water-outline' : 'water'} size={12} />}
          {log && (log.symptoms.length > 0 || log.note !== '') && <Icon name="ellipse" size={8} />}
        </View>
        {cycle && (
          <>
            <AppText variant="caption" color={cycle.phase} bold style={styles.letter}>
              {cycle.estimated ? t('calendar.estimatedLetter', { letter }) : letter}
            </AppText>
            <PhaseStrip phase={cycle.phase} width={32} />
          </>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: 1.5 },
  face: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs, borderWidth: 1, borderRadius: radius.md },
  estimated: { borderStyle: 'dashed' },
  digits: { minWidth: 26, alignItems: 'center', borderRadius: radius.lg },
  logged: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 13 },
  letter: { fontSize: 11, lineHeight: 14 },
});
