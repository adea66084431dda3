/** Follows each mark from check to check. */
import { cachedOn } from '../lookup';
import type { Lesion, SelfCheck } from '../check/types';
import type { HealthHistory, LocalDate } from '../types';

type Checks = Pick<HealthHistory, 'checks'>;

interface MarkSighting {
  date: LocalDate;
  checkId: string;
  sizeMm: number | null;
  outcome?: Lesion['outcome'];
}

interface Mark {
  lesion: Lesion;
  check: SelfCheck;
  /** Every mark of the same lump, oldest first. Two phones can each continue one mark, so it is not a chain. */
  lump: Mark[];
}

function firstMarkId(mark: Mark, marks: Map<string, Mark>, known: Map<string, string>): string {
  const walked = new Set<string>();
  let { id } = mark.lesion;
  while (!known.has(id) && !walked.has(id)) {
    walked.add(id);
    id = marks.get(id)?.lesion.continues ?? id;
  }
  return known.get(id) ?? id;
}

const marksOf = cachedOn((checks: SelfCheck[]) => {
  const marks = new Map<string, Mark>();
  for (const check of checks) {
    for (const lesion of check.lesions) marks.set(lesion.id, { lesion, check, lump: [] });
  }
  const firstIds = new Map<string, string>();
  const lumps = new Map<string, Mark[]>();
  for (const mark of marks.values()) {
    const firstId = firstMarkId(mark, marks, firstIds);
    mark.lump = lumps.get(firstId) ?? [];
    mark.lump.push(mark);
    firstIds.set(mark.lesion.id, firstId);
    lumps.set(firstId, mark.lump);
  }
  return { marks, lumps: [...lumps.values()] };
});

function withFirstNoticed({ lesion, check, lump }: Mark): Lesion {
  const [first = { lesion, check }] = lump;
  return { ...lesion, firstNoticed: lesion.firstNoticed ?? first.lesion.firstNoticed ?? first.check.localDate };
}

const unresolvedMarks = cachedOn((checks: SelfCheck[]) => {
  const gone = new Set(checks.flatMap((check) => check.goneLesionIds ?? []));
  return marksOf(checks).lumps.flatMap((lump) => {
    const continued = new Set(lump.map((mark) => mark.lesion.continues));
    const latest = lump.filter((mark) => !continued.has(mark.lesion.id)).at(-1);
    return latest && !gone.has(latest.lesion.id) ? [withFirstNoticed(latest)] : [];
  });
});

/** The latest mark of every lump that she has not called gone, whichever check or phone it came from. */
export function earlierMarks({ checks }: Checks): Lesion[] {
  return unresolvedMarks(checks);
}

export function goneMarks(check: SelfCheck, { checks }: Checks): Lesion[] {
  return (check.goneLesionIds ?? []).flatMap((id) => marksOf(checks).marks.get(id) ?? []).map(withFirstNoticed);
}

/** The completed checks that marked this lump, oldest first, up to the mark's own. */
export function markHistory(lesion: Lesion, { checks }: Checks): MarkSighting[] {
  const { marks } = marksOf(checks);
  const own = marks.get(lesion.id);
  const lump = own ? own.lump.slice(0, own.lump.indexOf(own) + 1) : (marks.get(lesion.continues ?? '')?.lump ?? []);
  return lump.map(({ check, lesion: { sizeMm, outcome } }) => ({
    date: check.localDate,
    checkId: check.id,
    sizeMm,
    ...(outcome && { outcome }),
  }));
}
