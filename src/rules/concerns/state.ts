/** What her steps make of a concern's sightings. */
import { parentsFirst } from '../check/order';
import { isUrgentSign, REPORTED_SIGNS, type ReportedSign } from '../check/types';
import { addDaysTo } from '../dates';
import { cachedOn } from '../lookup';
import type { LocalDate } from '../types';
import type { Trace, Trail } from './trail';
import type {
  Change,
  ClinicianContact,
  Concern,
  ConcernKind,
  ConcernSighting,
  ConcernState,
  LumpSize,
  Stage,
} from './types';

const GROWTH_MM = 5;
const QUIET_DAYS = 28;
const ASK_AFTER_DAYS = 14;

export const isLumpOrSign = (kind: ConcernKind): kind is ReportedSign => REPORTED_SIGNS.some((sign) => sign === kind);

export const levelOf = (kind: ConcernKind): Concern['level'] =>
  kind === 'bleeding_in_pregnancy' || (isLumpOrSign(kind) && isUrgentSign(kind)) ? 'urgent' : 'book';

/** A step in one word. A visit with no result recorded has more to come. */
export function stageOf({
  step = 'contacted',
  result = 'come_back',
}: Pick<ClinicianContact, 'step' | 'result'>): Stage {
  return step === 'seen' ? result : step;
}

export const awaitsMore = (stage: Stage): boolean => stage !== 'nothing_needed' && stage !== 'declined';

function keepsQuiet(step: ClinicianContact, date: LocalDate, lastCovered: LocalDate): boolean {
  const stage = stageOf(step);
  if (stage === 'declined') return false;
  if (stage === 'nothing_needed' || stage === 'treatment') return true;
  // If it is dated before the sighting that it follows, or long before the step, a clock was wrong and it may be overdue.
  const inOrder = date >= addDaysTo(lastCovered, -1) && date >= addDaysTo(step.date, -QUIET_DAYS);
  return inOrder && date <= (step.nextDate ?? addDaysTo(step.date, QUIET_DAYS));
}

/** The last size that a step covered or, if she had given none by then, the first that she gave afterwards. */
function knownSize(sightings: ConcernSighting[]): LumpSize | undefined {
  return (sightings.findLast(({ covered, size }) => covered && size) ?? sightings.find(({ size }) => size))?.size;
}

function withQuietOnes(sightings: ConcernSighting[], step: ClinicianContact): ConcernSighting[] {
  const known = knownSize(sightings);
  let earlier: ConcernSighting | undefined;
  let mm = 0;
  return sightings.map((sighting) => {
    const { outcome, size, date, covered } = sighting;
    mm = size?.mm ?? mm;
    if (covered) earlier = sighting;
    if (covered || !earlier || (outcome !== 'same' && outcome !== 'smaller')) return sighting;
    const grown = known !== undefined && mm - known.mm >= GROWTH_MM;
    return { ...sighting, quiet: !grown && keepsQuiet(step, date, earlier.date) };
  });
}

/** The size to hold a sighting against: the known one after a step or while it creeps up, or else the last that she gave. */
export function sizeBefore(sighting: ConcernSighting, sightings: ConcernSighting[]): LumpSize | undefined {
  const earlier = sightings.slice(0, sightings.indexOf(sighting));
  const known = knownSize(earlier);
  const last = earlier.findLast(({ size }) => size)?.size;
  const creeps = known && last && sighting.size && known.mm < last.mm && last.mm < sighting.size.mm;
  return creeps || earlier.some(({ covered }) => covered) ? known : last;
}

export function changeIn(sighting: ConcernSighting, sightings: ConcernSighting[]): Change {
  const { outcome, size } = sighting;
  if (sighting === sightings[0] && !outcome) return 'new';
  const before = size && sizeBefore(sighting, sightings);
  const growth = size && before ? size.mm - before.mm : 0;
  return growth >= (outcome === 'changed' ? 1 : GROWTH_MM) ? 'larger' : (outcome ?? 'again');
}

export const needsAction = ({ covered, quiet }: ConcernSighting): boolean => !covered && !quiet;

/** A clinician has yet to see it, or to finish with it. */
export const isUnresolved = (state: ConcernState): boolean => state === 'act' || state === 'waiting';

function stateOf(sightings: ConcernSighting[], step: ClinicianContact | undefined, present: boolean): ConcernState {
  if (!step || sightings.some(needsAction)) return 'act';
  if (stageOf(step) === 'declined') return 'closed';
  if (stageOf(step) !== 'nothing_needed') return 'waiting';
  return present ? 'examined' : 'closed';
}

const stepsByKey = cachedOn((steps: ClinicianContact[]) => {
  const byKey = new Map<string, ClinicianContact[]>();
  for (const step of steps) for (const key of step.flagKeys) byKey.set(key, [...(byKey.get(key) ?? []), step]);
  return byKey;
});

export function isRepeatOf(step: ClinicianContact, earlier: ClinicianContact | undefined): boolean {
  return (['date', 'step', 'result', 'nextDate', 'note'] as const).every((field) => step[field] === earlier?.[field]);
}

/** A step dated after tomorrow had a wrong clock, which must not put the question off. */
export function isTimeToAsk({ askOn, steps }: Pick<Concern, 'askOn' | 'steps'>, today: LocalDate): boolean {
  const step = steps.at(-1);
  return askOn !== null && step !== undefined && (askOn <= today || addDaysTo(step.date, -1) > today);
}

const keyGroups = ({ key, aliases = [] }: Trace): string[][] => [[key], ...aliases];

/** `allSteps` run oldest first. A trail with no sighting is no concern. */
export function concernFrom(
  { traces, heldFrom: _heldFrom, ...trail }: Trail,
  allSteps: ClinicianContact[],
  today: LocalDate,
): Concern[] {
  const byKey = stepsByKey(allSteps);
  const own = new Set<ClinicianContact>();
  const read = traces.map((trace): ConcernSighting => {
    const { aliases: _aliases, ...sighting } = trace;
    const listed = keyGroups(trace).filter((group) => group.every((key) => byKey.has(key)));
    for (const key of listed.flat()) for (const step of byKey.get(key) ?? []) own.add(step);
    return { ...sighting, covered: listed.length > 0, quiet: false };
  });
  const byDate = allSteps.filter((step) => own.has(step));
  const recorded = parentsFirst(byDate, ({ follows }) =>
    follows ? byDate.filter(({ id }) => follows.includes(id)) : [],
  );
  const repeats = recorded.filter((step, index) => isRepeatOf(step, recorded[index - 1]));
  const steps = recorded.filter((step) => !repeats.includes(step));
  const step = steps.at(-1);
  const sightings = trail.kind === 'lump' && step ? withQuietOnes(read, step) : read;
  const latest = sightings.at(-1);
  if (!latest) return [];

  const present = isLumpOrSign(trail.kind) && !trail.gone;
  const state = stateOf(sightings, step, present);
  const askOn =
    step && awaitsMore(stageOf(step))
      ? addDaysTo(step.nextDate ?? step.date, step.nextDate ? 1 : ASK_AFTER_DAYS)
      : null;
  const [first = latest] = sightings;
  // A lump may have been examined before she recorded it. The days of later checks, whose clock may be behind, are left out.
  const noticed = [
    ...sightings.flatMap(({ mark }) => mark?.firstNoticed ?? []),
    ...steps.filter((one) => trail.kind === 'lump' && one.step === 'seen').map(({ date }) => date),
  ];
  return [
    {
      ...trail,
      state,
      level: levelOf(trail.kind),
      firstNoticed: noticed.reduce((a, b) => (b < a ? b : a), first.date),
      keys: sightings.map(({ key }) => key),
      sightings,
      latest,
      steps,
      repeats,
      present,
      mark: latest.mark,
      size: sightings.findLast(({ size }) => size)?.size,
      feel: sightings.findLast(({ mark }) => mark?.feel)?.mark?.feel,
      fluid: sightings.findLast(({ fluid }) => fluid)?.fluid,
      askOn,
      asking: isTimeToAsk({ askOn, steps }, today),
    },
  ];
}
