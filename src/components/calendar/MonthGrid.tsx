import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import { FIRST_WEEKDAY, noonOf } from '@/i18n/dates';
import { addDaysTo, knownOn, monthOf, readCycle, type LocalDate, type LocalMonth } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';
import { space } from '@/theme';

import { DayCell } from './DayCell';

const FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6] as const;
const WEEKDAYS = [...FROM_SUNDAY.slice(FIRST_WEEKDAY), ...FROM_SUNDAY.slice(0, FIRST_WEEKDAY)];

/** Whole weeks, so the first and last reach into the months beside. */
function weeksOf(month: LocalMonth): LocalDate[][] {
  const first = `${month}-01`;
  const weeks: LocalDate[][] = [];
  for (
    let start = addDaysTo(first, -WEEKDAYS.findIndex((weekday) => weekday === noonOf(first).getDay()));
    monthOf(start) <= month;
    start = addDaysTo(start, 7)
  ) {
    weeks.push(WEEKDAYS.map((_, column) => addDaysTo(start, column)));
  }
  return weeks;
}

export function MonthGrid({ month }: { month: LocalMonth }): ReactElement {
  const history = useHistory();
  const today = useToday();
  const { profile, cycleLogs } = knownOn(history, today);
  const logs = history.cycleLogs.filter((log) => log.date.startsWith(month));

  return (
    <View style={styles.grid}>
      <View style={[styles.week, styles.weekdays]} testID="weekdays" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" color="muted" centered style={styles.slot}>
            {t(`calendar.weekdayLetters.${weekday}`)}
          </AppText>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.slot}>
              {monthOf(date) === month && (
                <DayCell
                  date={date}
                  today={today}
                  cycle={readCycle(date, profile, cycleLogs)}
                  log={logs.find((log) => log.date === date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the screen's margins, so that seven full-size targets fit a 320 pt phone.
  grid: { minWidth: 308, width: '100%', alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: space.xs },
  slot: { flex: 1 },
});
