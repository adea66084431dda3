/** What she can do next about a concern, and when to remind her. */
import { isSign, type Sighting } from '../check/types';
import { addDaysTo } from '../dates';
import { compareText } from '../lookup';
import type { HealthHistory, Instant, LocalDate } from '../types';
import { readConcerns } from './concerns';
import { changeIn, isLumpOrSign, needsAction, stageOf } from './state';
import type { ClinicianContact, Concern, ConcernSighting } from './types';

export type StepFields = Omit<ClinicianContact, 'id' | 'createdAt'>;

/** A scale that comes back after longer than this is news, whatever its reading. */
const SAME_SPELL_DAYS = 62;

/** A sign that she calls unchanged, a scale that is no higher than last time, or another day of the same logged run. */
function goesOnAsBefore(sighting: ConcernSighting, { kind, sightings }: Concern): boolean {
  const { source, value, date } = sighting;
  if (isLumpOrSign(kind)) return kind !== 'lump' && changeIn(sighting, sightings) === 'same';
  if (value === undefined) return source === 'log';
  const before = sightings[sightings.indexOf(sighting) - 1];
  return before?.value !== undefined && value <= before.value && date <= addDaysTo(before.date, SAME_SPELL_DAYS);
}

/** "My clinician knows": her last step again, covering the newer sightings. Null where one tap is not enough. */
export function repeatOfLastStep(concern: Concern, today: LocalDate): StepFields | null {
  const last = concern.steps.at(-1);
  if (!last || concern.state !== 'act' || concern.level === 'urgent') return null;
  const open = concern.sightings.filter(needsAction);
  if (!open.every((one) => goesOnAsBefore(one, concern))) return null;
  const isBooked = stageOf(last) === 'contacted' && Boolean(last.nextDate && last.nextDate >= today);
  if (last.step !== 'seen' && !isBooked) return null;
  // It keeps its date: she has not been seen again.
  const { id: _id, createdAt: _createdAt, ...fields } = last;
  return { ...fields, flagKeys: open.map(({ key }) => key) };
}

/** What "How did it go?" is about. One answer tells of one visit, so it takes only the concerns that share a step. */
export function askedTogether(concerns: Concern[]): Concern[] {
  const due = concerns.filter(({ asking, state }) => asking && state === 'waiting');
  return due.filter(({ steps }) => steps.at(-1)?.id === due[0]?.steps.at(-1)?.id);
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
  const outcome: Partial<Sighting> = kind === 'lump' ? {} : { signOutcomes: { [kind]: 'changed' } };
  return { id, localDate: today, createdAt: now, side, signs: [kind], lesions, ...outcome };
}
