/** The one wording of findings, for every screen and for the clinician's summary. */
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Advisory, LocalDate, Reason, RedFlag, Scale, ScaleSymptom, Side } from '@/rules';

export type Finding = Reason | Advisory;

export interface FindingLine {
  text: string;
  /** When it was found, where that is not plain from the screen. */
  when?: string;
}

export const symptomInSentence = (symptom: ScaleSymptom): string => t(`common.symptoms.${symptom}`).toLowerCase();
export const scaleInSentence = (step: Scale): string => t(`common.scale.${step}`).toLowerCase();

function nameOf({ code, symptom }: Finding): string {
  const name = symptom ? t(`common.symptoms.${symptom}`) : '';
  return t(`findings.names.${code}`, { Symptom: name, symptom: name.toLowerCase() });
}

/** "Nipple discharge, left side". */
export function findingInWords(finding: Finding): string {
  const name = nameOf(finding);
  return finding.side ? t(`findings.onSide.${finding.side}`, { name }) : name;
}

/** The items that share a name, in the order first given. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

/** Adds the side that these things were on, or "both sides". */
export function withSides(name: string, things: readonly { side?: Side }[]): string {
  const [side, otherSide] = new Set(things.map((thing) => thing.side));
  return side ? t(`findings.onSide.${otherSide ? 'both' : side}`, { name }) : name;
}

/** A new lump is always marked too, and naming both would read as two lumps. */
function withoutMarksOfNewLumps<Item extends { finding: Finding; checkId?: string }>(items: readonly Item[]): Item[] {
  const placeOf = ({ checkId, finding }: Item): string => `${checkId}:${finding.side}`;
  const newLumps = new Set(items.filter((item) => item.finding.code === 'new_lump').map(placeOf));
  return items.filter((item) => item.finding.code !== 'lesions' || !newLumps.has(placeOf(item)));
}

/** The findings of one check or one day, with the two sides of each on one line. */
export function findingLines(findings: readonly Finding[]): FindingLine[] {
  const distinct = withoutMarksOfNewLumps(findings.map((finding) => ({ finding }))).map(({ finding }) => finding);
  return groupBy(distinct, nameOf).map(([name, group]) => {
    const date = group.map((finding) => ('date' in finding ? finding.date : undefined)).at(-1);
    return { text: withSides(name, group), when: date && formatDate(date, 'short') };
  });
}

function whenFlagged(flags: RedFlag[]): string {
  if (flags.every((flag) => flag.inDraft)) return t('findings.inDraft');
  const first = flags.map((flag) => flag.date).reduce((a: LocalDate, b) => (a < b ? a : b));
  const date = formatDate(first, 'short');
  return flags.length > 1 ? t('findings.repeated', { count: flags.length, date }) : date;
}

/** One line for each finding and side however often it was flagged, so that years of flags stay short. */
export function flagLines(flags: readonly RedFlag[]): FindingLine[] {
  const keyOf = ({ finding }: RedFlag): string => `${finding.code}:${finding.side}:${finding.symptom}`;
  return groupBy(withoutMarksOfNewLumps(flags), keyOf).flatMap(([, group]) =>
    group.slice(0, 1).map(({ finding }) => ({ text: findingInWords(finding), when: whenFlagged(group) })),
  );
}
