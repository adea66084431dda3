/** What three members would bring to a clinician on 10 August 2027. */
import { addMonthsTo, pointAt, type HealthHistory, type Lesion, type LocalDate } from '../src/rules';
import { aHistory, aLesion, aLog, aProfile, nextId, noonOf, withCheck, type CheckAnswers } from './builders';
import { withStep } from './care';
import { periodsFrom } from './stories';

const FEEL = { firm: true, moves: true, sore: false };

function withMarked(history: HealthHistory, date: LocalDate, answers: CheckAnswers, marks: Partial<Lesion>[]) {
  const check = withCheck(history, date, answers).checks.at(-1)!;
  const lesions = check.lesions.map((lesion, index) => ({ ...lesion, ...marks[index] }));
  return { ...history, checks: [...history.checks, { ...check, lesions }] };
}

export function noticedBeforeAnyCheck(): HealthHistory {
  const localDate = '2027-08-06';
  const lesions = [aLesion('left', { ...pointAt('left', 2, 'midway'), sizeMm: 10, sizeLike: 'pea', feel: FEEL })];
  return aHistory({
    profile: aProfile({ lastPeriodStart: '2027-07-28' }),
    sightings: [{ id: nextId(), localDate, createdAt: noonOf(localDate), side: 'left', signs: ['lump'], lesions }],
  });
}

export function aLumpOverAYear(): HealthHistory {
  const told = {
    familyHistory: true,
    familyDetails: 'Mother, at 48',
    hormones: 'none',
    lastMammogram: '2026-08-20',
  } as const;
  const pain = aLog('2027-08-09', { symptoms: ['breast_pain'], note: 'Aches around the lump when I lie on it.' });
  let history = aHistory({
    profile: aProfile({ ...told, lastPeriodStart: '2026-08-01' }),
    cycleLogs: [...periodsFrom('2026-08-01', 14), pain],
  });
  history = withMarked(history, '2026-08-08', { right: { newLump: true } }, [
    { ...pointAt('right', 10, 'midway'), sizeMm: 12, feel: FEEL },
  ]);
  history = withStep(history, '2026-08-09', { nextDate: '2026-08-20' });
  history = withStep(history, '2026-08-20', {
    step: 'seen',
    result: 'nothing_needed',
    note: 'Cyst, had an ultrasound',
  });
  for (let month = 1; month < 12; month++) {
    history = withMarked(history, `${addMonthsTo('2026-08', month)}-08`, {}, [
      { sizeMm: { 4: 12, 8: 14 }[month] ?? null },
    ]);
  }
  const right = { tenderness: 1, textureNote: 'Tighter than before, and easier to find.' } as const;
  history = withMarked(history, '2027-08-08', { right, earlier: 'changed' }, [{ sizeMm: 30 }]);
  return withStep(history, '2027-08-09', { nextDate: '2027-08-17' });
}

export function fiveConcerns(): HealthHistory {
  let history = withCheck(aHistory({ cycleLogs: periodsFrom('2027-03-01', 6) }), '2027-06-08');
  history = withMarked(history, '2027-07-08', { right: { newLump: true } }, [
    { ...pointAt('right', 10, 'midway'), sizeMm: 12, feel: FEEL },
  ]);
  history = withStep(history, '2027-07-09', { nextDate: '2027-08-12' });
  const left: CheckAnswers['left'] = { signs: ['lump', 'fluid', 'heat'], fluid: { colour: 'bloody', byItself: true } };
  return withMarked(history, '2027-08-09', { right: { pain: 3 }, left }, [
    {},
    { ...pointAt('left', 5, 'near_edge'), sizeMm: 30, sizeLike: 'grape' },
  ]);
}
