/** Follows each lump from mark to mark. */
import { everyVersion, originalId, parentsFirst, rootOf } from '../check/order';
import type { Lesion, SelfCheck, Sighting } from '../check/types';
import { asRecorded, oldestFirst } from '../inForce';
import { LIMITS } from '../limits';
import { cachedOn } from '../lookup';
import type { HealthHistory, Side } from '../types';
import { interleave } from './occasions';
import { traceOn, type Occasion, type Trace, type Trail } from './trail';

type MarkHistory = Pick<HealthHistory, 'checks' | 'sightings'>;
type Answers = Occasion['findings'][number];

const TRAIL_PREFIX = 'lump-';

const unmarkedId = (keyId: string, side: Side, nth: number): string => `${keyId}-${side}-${nth}`;

/** The lump that a full map could not hold. */
const furtherLumpId = (keyId: string, { side, furtherLump, reportedAs }: Answers): string | undefined =>
  reportedAs ?? (furtherLump ? unmarkedId(keyId, side, 0) : undefined);

/** How many lumps she reported on a side beyond those that she marked. */
function unmarkedCount(answers: Answers, marks: Lesion[]): number {
  const toMark = Math.max((answers.lesionsReported ?? 0) - marks.length, 0) + Number(answers.furtherLump ?? false);
  return (
    toMark ||
    Number(answers.newLump ? marks.every((mark) => mark.continues) : marks.length === 0 && mentionsLump(answers))
  );
}

const mentionsLump = (answers: Answers): boolean =>
  Boolean(answers.newLump || answers.lesionsReported || answers.furtherLump || answers.signs?.includes('lump'));

/** Withdrawn and corrected marks count here, so that they still link a lump's marks and no number is used twice. */
const registerOf = cachedOn((checks: SelfCheck[]) =>
  cachedOn((sightings: Sighting[]) => {
    const records = interleave(everyVersion(checks), [...asRecorded(sightings)].sort(oldestFirst));
    const marks = new Map<string, Lesion>();
    for (const { lesions } of records) for (const mark of lesions) marks.set(mark.id, mark);

    const roots = new Map<string, string>();
    const linkOf = (mark?: Lesion): string | undefined => mark?.continues ?? mark?.reportedAs;
    const lumpOf = (mark: Lesion): string => rootOf(linkOf(mark) ?? mark.id, (id) => linkOf(marks.get(id)), roots);
    const numbered: Record<Side, Set<string>> = { right: new Set(), left: new Set() };
    for (const record of records) {
      for (const mark of record.lesions) numbered[mark.side].add(lumpOf(mark));
      for (const answers of 'findings' in record ? record.findings : []) {
        const further = furtherLumpId(originalId(checks, record.id), answers);
        if (further) numbered[answers.side].add(further);
      }
    }
    return { marks, lumpOf, numbered };
  }),
);

/** The number that her next new lump on that side takes. */
export function nextLumpNumber({ checks, sightings }: MarkHistory, side: Side): number {
  return registerOf(checks)(sightings).numbered[side].size + 1;
}

/** The number of the lump that a mark belongs to, or 0 for a new one that is not saved yet. */
export function lumpNumberOf(mark: Lesion, { checks, sightings }: MarkHistory): number {
  const { numbered, lumpOf } = registerOf(checks)(sightings);
  return [...numbered[mark.side]].indexOf(lumpOf(mark)) + 1;
}

/**
 * A step may have been recorded in a draft before the lump was marked. The first release's steps name "a new lump"
 * and a side's count of marks, not each lump.
 */
function aliasesOf({ keyId }: Occasion, { side, newLump }: Answers, position: number, nthNew: number): string[][] {
  const asNew = newLump && nthNew === 0 ? [`${keyId}:new_lump:${side}`] : [];
  const least = Math.min(position + 1, LIMITS.lesionsPerSide);
  const counts = Array.from({ length: LIMITS.lesionsPerSide - least + 1 }, (_, index) => least + index);
  return [
    ...counts.map((count) => [`${keyId}:lesions:${side}:${count}`, ...asNew]),
    ...(nthNew < 0 ? [] : [[`${keyId}:unmarked:${side}:${nthNew}`]]),
  ];
}

function markTrace(occasion: Occasion, mark: Lesion, earlier: Lesion | undefined): Trace {
  const { id, sizeMm, sizeLike, outcome } = mark;
  // The first release, whose checks name none before them, copied the last size into a mark that had not changed.
  const copied = occasion.source === 'check' && !occasion.follows && outcome === 'same' && sizeMm === earlier?.sizeMm;
  return {
    ...traceOn(occasion, `lump:${id}`, outcome),
    mark,
    ...(sizeMm !== null &&
      !copied && { size: { mm: sizeMm, date: occasion.localDate, ...(sizeLike && { like: sizeLike }) } }),
  };
}

/** Two phones can each continue one mark, so the marks of a lump are not always a chain. */
function inOrderOfMarks(traces: Trace[]): Trace[] {
  const byMark = new Map(traces.map((trace) => [trace.mark?.id, trace]));
  return parentsFirst(traces, ({ mark }) => {
    const earlier = mark?.continues && byMark.get(mark.continues);
    return earlier ? [earlier] : [];
  });
}

export interface UnmarkedLump {
  id: string;
  number: number;
}

/** A lump on that side that is still there, and whose latest report has no mark. */
const awaitsMark = (trail: Trail, side: Side): boolean =>
  trail.kind === 'lump' && trail.side === side && !trail.gone && !trail.traces.at(-1)?.mark;

export function unmarkedLumpIn(trails: Trail[], side: Side): UnmarkedLump | undefined {
  const lump = trails.findLast((trail) => awaitsMark(trail, side));
  return lump?.number ? { id: lump.id.slice(TRAIL_PREFIX.length), number: lump.number } : undefined;
}

export function lumpTrails(occasions: Occasion[], { checks, sightings }: MarkHistory): Trail[] {
  const { marks, lumpOf, numbered } = registerOf(checks)(sightings);
  const numbers = { right: [...numbered.right], left: [...numbered.left] };
  const trails = new Map<string, Trail>();
  const goneMarks = new Map<string, Trail['gone']>();

  const add = (lumpId: string, side: Side, trace: Trace): void => {
    const number = numbers[side].indexOf(lumpId) + 1 || numbers[side].push(lumpId);
    const trail = trails.get(lumpId) ?? {
      id: TRAIL_PREFIX + lumpId,
      kind: 'lump',
      side,
      number,
      gone: null,
      traces: [],
    };
    trail.traces.push(trace);
    trail.gone = null;
    trails.set(lumpId, trail);
  };

  for (const occasion of occasions) {
    const gone = { date: occasion.localDate, checkId: occasion.id };
    for (const id of occasion.goneLesionIds ?? []) goneMarks.set(id, gone);

    for (const answers of occasion.findings) {
      const { side } = answers;
      const further = furtherLumpId(occasion.keyId, answers);
      // No check can ask about a lump without a mark, so it lasts until one has room to mark it.
      if (occasion.source === 'check' && (answers.lesionsReported ?? 0) < LIMITS.lesionsPerSide) {
        for (const trail of trails.values()) if (awaitsMark(trail, side)) trail.gone = gone;
      }
      if (occasion.lesions.length === 0 && !mentionsLump(answers)) continue;

      const own = occasion.lesions.filter((mark) => mark.side === side);
      const fresh = own.filter((mark) => !mark.continues);
      own.forEach((mark, position) => {
        const aliases = aliasesOf(occasion, answers, position, fresh.indexOf(mark));
        add(lumpOf(mark), side, { ...markTrace(occasion, mark, marks.get(mark.continues ?? '')), aliases });
      });
      for (let nth = 0; nth < unmarkedCount(answers, own); nth++) {
        const aliases = answers.lesionsReported
          ? aliasesOf(occasion, answers, own.length + nth, fresh.length + nth)
          : [[`${occasion.keyId}:new_lump:${side}`]];
        const trace = { ...traceOn(occasion, `unmarked:${side}:${fresh.length + nth}`), aliases };
        add((nth === 0 && further) || unmarkedId(occasion.keyId, side, nth), side, trace);
      }
    }
  }

  // If she withdraws the mark that she later called gone, the lump has still gone.
  const standing = new Set(occasions.flatMap(({ lesions }) => lesions).map((mark) => mark.id));
  for (const [id, gone] of goneMarks) {
    const earlier = marks.get(id)?.continues;
    if (earlier && !standing.has(id)) goneMarks.set(earlier, gone);
  }

  return [...trails.values()].map((trail) => {
    const traces = inOrderOfMarks(trail.traces);
    return { ...trail, traces, gone: trail.gone ?? goneMarks.get(traces.at(-1)?.mark?.id ?? '') ?? null };
  });
}
