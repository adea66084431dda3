/** Months of use at random: cycles of 21 to 45 days, with periods that come late or go unlogged. */
import fc from 'fast-check';

import { trendOf } from '@/components/history/trendPoints';
import { formatDate } from '@/i18n/dates';
import {
  addDaysTo,
  addMonthsTo,
  cyclePatterns,
  cycleToday,
  daysBetween,
  dueCheck,
  logOn,
  monthOf,
  nextDueDate,
  plannedReminders,
  readConcerns,
  scheduleOf,
  verdictOf,
} from '@/rules';

import { aCheck, aHistory, aProfile, logsFrom, withCheck } from '../../../testing/builders';
import { dueInWords } from './cycleWords';

const FIRST = '2027-01-01';
const whole = (min, max) => fc.integer({ min, max });
const lives = fc.record({
  profile: fc.record({
    cycleLength: whole(21, 45),
    periodLength: whole(2, 10),
    reminderDay: whole(1, 28),
    checkTiming: fc.constantFrom('cycle', 'cycle', 'fixed_day'),
  }),
  cycles: fc.array(
    fc.record({
      late: fc.constantFrom(0, 0, 0, -2, 3, 12),
      days: whole(2, 9),
      logged: fc.constantFrom(true, true, true, false),
    }),
    { minLength: 12, maxLength: 12 },
  ),
});

function periodsOf({ profile, cycles }) {
  let start = FIRST;
  return cycles.map((cycle) => ({ ...cycle, start: (start = addDaysTo(start, profile.cycleLength + cycle.late)) }));
}

function historyOf(life) {
  const cycleLogs = periodsOf(life).flatMap(({ start, days, logged }) =>
    logged ? logsFrom(start, days, { flow: 'medium' }) : [],
  );
  return aHistory({ profile: aProfile({ ...life.profile, lastPeriodStart: FIRST }), cycleLogs });
}

test('every month has a due date, on which Home, the report and the reminder agree', () => {
  fc.assert(
    fc.property(lives, (life) => {
      let history = { ...historyOf(life), checks: [aCheck(FIRST)] };
      let yesterdays = FIRST;
      const moved = [];
      for (let today = FIRST; today < '2027-09-01'; today = addDaysTo(today, 1)) {
        const latest = history.checks.at(-1).localDate;
        const { date: due, awaitsPeriod } = dueCheck(latest, history, today);
        expect({
          month: monthOf(due),
          overdue: due < today,
          byTheRule: awaitsPeriod ? nextDueDate(history, today) <= due : nextDueDate(history, today) === due,
          reminder: plannedReminders(history, today).find(({ kind }) => kind === 'check').date,
          words: dueInWords(scheduleOf(history, today), today),
        }).toEqual({
          month: addMonthsTo(monthOf(latest), 1),
          overdue: false,
          byTheRule: true,
          reminder: due,
          words: due === today ? 'Due today' : `${awaitsPeriod ? 'By ' : ''}${formatDate(due, 'dayMonth')}`,
        });
        // Unless she logs flow, the date moves at most once in its month.
        if (monthOf(due) === monthOf(yesterdays) && due !== yesterdays && !logOn(history.cycleLogs, today)) {
          expect(moved).not.toContain(monthOf(due));
          moved.push(monthOf(due));
        }
        yesterdays = due;
        if (due !== today) continue;

        if (life.profile.checkTiming === 'cycle' && !due.endsWith('28')) {
          const day = cycleToday(history, today).daysSinceStart + 1;
          expect([day >= 7 && day <= 12, logOn(history.cycleLogs, today), daysBetween(latest, due) >= 14]).toEqual([
            true,
            null,
            true,
          ]);
        }
        history = { ...history, checks: [...history.checks, aCheck(today)] };
      }
      expect(history.checks).toHaveLength(8);
    }),
    { seed: 14, numRuns: 12 },
  );
});

test('no pattern softens advice: the same answers get the same advice with no cycle at all', () => {
  const sides = fc.record({
    tenderness: whole(0, 3),
    swelling: whole(0, 2),
    pain: whole(0, 2),
    discharge: fc.boolean(),
  });
  const patterns = new Set();
  fc.assert(
    fc.property(
      lives,
      fc.record({ both: sides, left: fc.oneof(fc.constant({}), sides) }),
      whole(-6, 9),
      (life, last, offset) => {
        const starts = periodsOf(life).map(({ start }) => start);
        const today = addDaysTo(starts[3], offset);
        const lived = (from) => {
          const before = starts
            .slice(0, 3)
            .reduce(
              (history, start) =>
                withCheck(withCheck(history, addDaysTo(start, -3), { both: { tenderness: 1 } }), addDaysTo(start, 10)),
              from,
            );
          return withCheck(before, today, last);
        };
        const adviceIn = (history) => [
          history.checks.map((check) => verdictOf(check, history).standing),
          readConcerns(history, today)
            .map(({ kind, side, state }) => `${kind} ${side} ${state}`)
            .sort(),
        ];
        const history = lived(historyOf(life));
        for (const { pattern } of cyclePatterns(history, today)) patterns.add(pattern);
        expect(adviceIn(history)).toEqual(adviceIn(lived(aHistory({ profile: aProfile({ lastPeriodStart: null }) }))));
      },
    ),
    { seed: 14, numRuns: 100 },
  );
  expect(patterns.size).toBe(4);
});

test('a check made while her period is late is charted at the end of the cycle, not in its period', () => {
  const checks = [aCheck('2027-03-30', { cycleDay: 2, cycleEstimated: true })];
  const { points, bands } = trendOf(checks, aHistory({ checks }));
  expect([points[0].across, bands.at(-1)]).toEqual([29.5 / 30, { phase: 'luteal', firstDay: 16, lastDay: 30 }]);
});
