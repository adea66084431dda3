/** Histories that the tests of the report and the summary share. */
import { addDaysTo, pointAt, type HealthHistory, type LocalDate } from '../src/rules';
import { startDays } from '../src/rules/cycle/periods';
import { dateOfDay } from '../src/rules/dates';
import { aHistory, aLog, aProfile, logsFrom, withCheck, type CheckAnswers } from './builders';

export const periodStarts = (...known: Parameters<typeof startDays>) => startDays(...known).map(dateOfDay);

export const periodsFrom = (first: LocalDate, count: number, cycleLength = 28) =>
  Array.from({ length: count }, (_, cycle) =>
    logsFrom(addDaysTo(first, cycle * cycleLength), 4, { flow: 'medium' }),
  ).flat();

export const withChecks = (history: HealthHistory, checks: Record<LocalDate, CheckAnswers>) =>
  Object.entries(checks).reduce((before, [date, answers]) => withCheck(before, date, answers), history);

/** Spreads each check's marks round the clock, and has them grow by 3 mm a check. */
function withGrowingMarks(history: HealthHistory): HealthHistory {
  const marked = history.checks.filter((check) => check.lesions.length > 0);
  for (const [month, { lesions }] of marked.entries()) {
    for (const [index, lesion] of lesions.entries()) {
      Object.assign(lesion, pointAt(lesion.side, 10 + 2 * index, 'midway'), { sizeMm: 9 + 3 * month });
    }
  }
  return history;
}

/** Six monthly checks up to 9 August 2027, with a lump on the right since July. */
export function aLumpSinceJuly(note = 'Firm, pea-sized, moves a little under the fingers.'): HealthHistory {
  const pain = aLog('2027-08-05', { symptoms: ['breast_pain'], note: 'Ache on the right after running.' });
  const history = aHistory({
    profile: aProfile({ familyHistory: true }),
    cycleLogs: [...periodsFrom('2027-03-01', 6), pain],
  });
  return withGrowingMarks(
    withChecks(history, {
      '2027-03-08': { left: { tenderness: 1 } },
      '2027-04-08': {},
      '2027-05-08': {},
      '2027-06-08': {},
      '2027-07-08': { right: { newLump: true } },
      '2027-08-09': { right: { tenderness: 1, textureNote: note }, earlier: 'changed' },
    }),
  );
}

/** Every answer at its worst and longest, in each of six checks up to 9 August 2027. */
export function everythingAtOnce(): HealthHistory {
  const textureNote = 'Rope-like and uneven along the outer edge. '.repeat(12).slice(0, 500);
  const signs = { discharge: true, skinChange: true, newLump: true, hotOrFever: true };
  const worst = {
    both: { tenderness: 3, swelling: 2, pain: 3, lesionsReported: 5, textureNote, ...signs },
    left: { swelling: 3 },
  } as const;
  const cycleLogs = [
    ...periodsFrom('2027-03-01', 4),
    ...logsFrom('2027-07-20', 20, { symptoms: ['breast_pain'], note: 'w'.repeat(300) }),
    ...logsFrom('2027-06-21', 9, { flow: 'heavy' }),
  ];
  const history = aHistory({
    profile: aProfile({ familyHistory: true, priorBreastCondition: true, leftSideState: 'flat' }),
    cycleLogs,
  });
  return withGrowingMarks(
    withChecks(history, {
      '2027-03-08': { both: { textureNote } },
      ...Object.fromEntries(['04-08', '05-08', '06-08', '07-08', '08-09'].map((day) => [`2027-${day}`, worst])),
    }),
  );
}
