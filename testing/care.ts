/** Adds what she does between checks to a history. The server accepts each record as it is. */
import {
  completeDraft,
  readConcerns,
  type ClinicianContact,
  type Concern,
  type HealthHistory,
  type LocalDate,
  type MarkOutcome,
  type Side,
  type Sign,
} from '../src/rules';
import { aDraft, aLesion, nextId, noonOf } from './builders';

const afternoonOf = (date: LocalDate) => `${date}T15:00:00.000Z`;

/** A contact unless `fields` say otherwise, about every concern that is not closed. */
export function withStep(
  history: HealthHistory,
  date: LocalDate,
  fields: Partial<ClinicianContact> = {},
  isAbout = (concern: Concern): boolean => concern.state !== 'closed',
): HealthHistory {
  const flagKeys = readConcerns(history, date)
    .filter(isAbout)
    .flatMap(({ keys }) => keys);
  const step = { id: nextId(), date, createdAt: afternoonOf(date), flagKeys, ...fields };
  return { ...history, clinicianContacts: [...history.clinicianContacts, step] };
}

export function withNoticed(history: HealthHistory, date: LocalDate, side: Side, signs: Sign[]): HealthHistory {
  const lesions = signs.includes('lump') ? [aLesion(side)] : [];
  const sighting = { id: nextId(), localDate: date, createdAt: `${date}T08:00:00.000Z`, side, signs, lesions };
  return { ...history, sightings: [...history.sightings, sighting] };
}

export function withWithdrawn(history: HealthHistory, date: LocalDate, { id }: { id: string }): HealthHistory {
  const withdrawal = { id: nextId(), recordId: id, createdAt: afternoonOf(date) };
  return { ...history, withdrawals: [...history.withdrawals, withdrawal] };
}

/** A check in which she finds one lump on the right, or says how that lump is. */
export function withLump(
  history: HealthHistory,
  date: LocalDate,
  how: MarkOutcome | 'new',
  sizeMm: number | null = null,
): HealthHistory {
  const draft = aDraft(date, how === 'new' ? { right: { newLump: true } } : { earlier: how }, history);
  const sized = { ...draft, lesions: draft.lesions.map((mark) => ({ ...mark, sizeMm })) };
  return { ...history, checks: [...history.checks, completeDraft(sized, history, noonOf(date), date)] };
}
