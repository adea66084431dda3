/** What she can do next about a concern, and when to remind her. */
import { compareText } from '../check/order';
import { isSign, type Sighting } from '../check/types';
import { addDaysTo } from '../dates';
import type { HealthHistory, Instant, LocalDate } from '../types';
import { readConcerns } from './concerns';
import { changeIn, isLumpOrSign, needsAction, stageOf } from './state';
import type { ClinicianContact, Concern } from './types';

export type StepFields = Omit<ClinicianContact, 'id' | 'createdAt'>;

/** Whether all that no step covers is a sign that she calls unchanged, or more days of the same logged run. */
function isUnchanged({ kind, sightings }: Concern): boolean {
  return sightings
    .filter(needsAction)
    .every(
      (one) => one.source === 'log' || (isLumpOrSign(kind) && kind !== 'lump' && changeIn(one, sightings) === 'same'),
    );
}

/** "My clinician knows": her last step again, covering the newer sightings. Null where one tap is not enough. */
export function repeatOfLastStep(concern: Concern, today: LocalDate): StepFields | null {
  const last = concern.steps.at(-1);
  if (!last || concern.state !== 'act' || concern.level === 'urgent' || !isUnchanged(concern)) return null;
  const isBooked = stageOf(last) === 'contacted' && Boolean(last.nextDate && last.nextDate >= today);
  if (last.step !== 'seen' && !isBooked) return null;
  // It keeps its date: she has not been seen again.
  const { id: _id, createdAt: _createdAt, ...fields } = last;
  return { ...fields, flagKeys: concern.sightings.filter(needsAction).map(({ key }) => key) };
}

export interface CareNotice {
  kind: 'appointment' | 'how_did_it_go';
  /** The day on which to notify her. */
  date: LocalDate;
}

/** From today on, soonest first: the day before each appointment, and the day on which Home asks how it went. */
export function careNotices(history: HealthHistory, today: LocalDate): CareNotice[] {
  const notices = readConcerns(history, today).flatMap(({ steps, askOn }): CareNotice[] => {
    const nextDate = steps.at(-1)?.nextDate;
    if (!askOn) return [];
    const after: CareNotice = { kind: 'how_did_it_go', date: askOn };
    return nextDate ? [{ kind: 'appointment', date: addDaysTo(nextDate, -1) }, after] : [after];
  });
  const distinct = new Map(notices.map((notice) => [notice.kind + notice.date, notice]));
  return [...distinct.values()].filter(({ date }) => date >= today).sort((a, b) => compareText(a.date, b.date));
}

/** Her saying, between checks, that a lump or sign is larger or different. A lump keeps its place. */
export function sightingOfChange(
  { kind, side, mark }: Concern,
  id: string,
  now: Instant,
  today: LocalDate,
): Sighting | null {
  if (!side || !isSign(kind)) return null;
  const lesions = mark
    ? [{ id, side, x: mark.x, y: mark.y, sizeMm: null, continues: mark.id, outcome: 'changed' as const }]
    : [];
  return { id, localDate: today, createdAt: now, side, signs: [kind], lesions };
}
