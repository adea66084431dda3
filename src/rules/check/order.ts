/** The order in which she made her checks. Each names those that it follows, so a wrong clock cannot move it. */
import { addDaysTo } from '../dates';
import { cachedOn, compareText, countWhile } from '../lookup';
import type { Instant, LocalDate } from '../types';
import { RECOMMENDATIONS, type SelfCheck } from './types';

/** One check with its corrections. */
interface Place {
  /** The id under which it was first saved. */
  id: string;
  original: SelfCheck;
  versions: SelfCheck[];
  parents: Place[];
}

interface CheckOrder {
  places: Place[];
  /** By the id of any version. */
  placeOf: Map<string, Place>;
  /** Where each place that is not withdrawn comes in `checks`. */
  positions: Map<Place, number>;
  checks: SelfCheck[];
}

/** Keeps the given order, except that whatever an item comes after is moved ahead of it. */
export function parentsFirst<Item>(items: readonly Item[], parentsOf: (item: Item) => readonly Item[]): Item[] {
  const entered = new Set<Item>();
  const ordered = new Set<Item>();
  const stack = [...items].reverse();
  for (let item = stack.pop(); item !== undefined; item = stack.pop()) {
    entered.add(item);
    const parent = parentsOf(item).find((candidate) => !entered.has(candidate));
    if (parent) stack.push(item, parent);
    else ordered.add(item);
  }
  return [...ordered];
}

/** The id at the far end of a chain of links. `known` remembers the answers between calls. */
export function rootOf(id: string, linkOf: (id: string) => string | undefined, known: Map<string, string>): string {
  if (!linkOf(id)) return id;
  const walked = new Set<string>();
  let at = id;
  while (!known.has(at) && !walked.has(at)) {
    walked.add(at);
    at = linkOf(at) ?? at;
  }
  const root = known.get(at) ?? at;
  known.set(id, root);
  return root;
}

/** Checks that name none before them go by the clock, but never ahead of the one that was saved as her first. */
function chainUnlinked(byClock: Place[]): void {
  const first = byClock.find(({ original }) => original.isBaseline);
  let previous = first;
  for (const place of byClock) {
    if (place === first || place.original.follows) continue;
    if (previous) place.parents = [previous];
    previous = place;
  }
}

const placesOf = cachedOn((recorded: SelfCheck[]) => {
  const corrected = new Map(recorded.filter((check) => check.corrects).map((check) => [check.id, check.corrects]));
  const roots = new Map<string, string>();
  const placeOf = new Map<string, Place>();
  const places: Place[] = [];
  for (const check of [...recorded].sort(byClock)) {
    const id = rootOf(check.id, (version) => corrected.get(version), roots);
    const place = placeOf.get(id) ?? { id, original: check, versions: [], parents: [] };
    if (place.versions.push(check) === 1) places.push(place);
    if (check.id === id) place.original = check;
    placeOf.set(id, place).set(check.id, place);
  }
  places.sort((a, b) => byClock(a.original, b.original));
  for (const place of places) place.parents = place.original.follows?.flatMap((id) => placeOf.get(id) ?? []) ?? [];
  chainUnlinked(places);
  return { placeOf, places: parentsFirst(places, (place) => place.parents) };
});

function byClock(a: SelfCheck, b: SelfCheck): number {
  return compareText(a.completedAt, b.completedAt) || compareText(a.id, b.id);
}

const firmness = ({ recommendation, findings }: SelfCheck): number =>
  findings.some((finding) => finding.hotOrFever) ? RECOMMENDATIONS.length : RECOMMENDATIONS.indexOf(recommendation);

/** If two phones corrected one check, the version with the firmer advice stands. */
function versionThatStands({ versions }: Place, withdrawn: ReadonlySet<string>): SelfCheck | undefined {
  return versions
    .filter(({ id }) => !withdrawn.has(id) && !versions.some((other) => other.corrects === id && other.id !== id))
    .sort((a, b) => firmness(a) - firmness(b))
    .at(-1);
}

const orders = new WeakMap<SelfCheck[], CheckOrder>();

function putInOrder(recorded: SelfCheck[], withdrawn: ReadonlySet<string>): CheckOrder {
  const { places, placeOf } = orders.get(recorded) ?? placesOf(recorded);
  const order: CheckOrder = { places, placeOf, positions: new Map(), checks: [] };
  for (const place of places) {
    const check = versionThatStands(place, withdrawn);
    if (check) order.positions.set(place, order.checks.push(check) - 1);
  }
  orders.set(order.checks, order);
  return order;
}

/** The latest version of each check that is not withdrawn, in order. The functions below take this list. */
export const checksInForce = (recorded: SelfCheck[], withdrawn: ReadonlySet<string>): SelfCheck[] =>
  putInOrder(recorded, withdrawn).checks;

const orderOf = cachedOn((checks: SelfCheck[]) => orders.get(checks) ?? putInOrder(checks, new Set()));

/** Every version of every check in order, withdrawn ones too. */
export const everyVersion = cachedOn((checks: SelfCheck[]) => orderOf(checks).places.flatMap((at) => at.versions));

/** The id under which a check was first saved, which its corrections share. */
export const originalId = (checks: SelfCheck[], id: string): string => orderOf(checks).placeOf.get(id)?.id ?? id;

/** The version that stands, by the id of any version. Null once withdrawn. */
export function checkById(checks: SelfCheck[], id: string): SelfCheck | null {
  const order = orderOf(checks);
  const place = order.placeOf.get(id);
  return (place && order.checks[order.positions.get(place) ?? -1]) ?? null;
}

/** A check that the list does not hold yet follows its last one. */
export function checkBefore(checks: SelfCheck[], id: string): SelfCheck | null {
  const order = orderOf(checks);
  const place = order.placeOf.get(id);
  return order.checks[((place && order.positions.get(place)) ?? order.checks.length) - 1] ?? null;
}

const lastPlaces = cachedOn((places: Place[]) => {
  const followed = new Set(places.flatMap((place) => place.parents));
  return places.filter((place) => !followed.has(place));
});

/** What a new check follows: her latest, or the latest of each phone if they had not seen each other's. */
export const idsToFollow = (checks: SelfCheck[]): string[] => lastPlaces(orderOf(checks).places).map(({ id }) => id);

/** Every check that may have been the one before. Advice is read against each, so that no doubt softens it. */
export function checksJustBefore(checks: SelfCheck[], id: string, moment: Instant): SelfCheck[] {
  const { places, placeOf } = orderOf(checks);
  const previous = checkBefore(checks, id);
  if (!previous) return [];

  const candidates = new Set([previous]);
  const parents = new Set(placeOf.get(id)?.parents ?? lastPlaces(places));
  for (const parent of parents) {
    const check = checkById(checks, parent.id);
    if (check) candidates.add(check);
    else for (const earlier of parent.parents) parents.add(earlier);
  }
  const earlier = previous.follows ? null : checkBefore(checks, previous.id);
  if (earlier && (previous.completedAt > moment || previous.completedAt < earlier.completedAt)) candidates.add(earlier);
  return [...candidates];
}

/**
 * The day of her latest check, leaving out days that a wrong clock gave: those still to come, and those outside the
 * longest run of days that agrees with the order of the checks.
 */
export function latestCheckDate(checks: SelfCheck[], today: LocalDate): LocalDate | null {
  // Travelling west can date a check tomorrow.
  const tomorrow = addDaysTo(today, 1);
  const dates = orderOf(checks).checks.map((check) => check.localDate);
  const past = dates.filter((date) => date <= tomorrow);
  const runEnds: LocalDate[] = [];
  for (const date of past) runEnds[countWhile(runEnds, (end) => end <= date)] = date;
  return (runEnds.length > 1 ? runEnds.at(-1) : past[0]) ?? null;
}
