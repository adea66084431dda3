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

/** The items that share a name, in the order first given. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): [string, [Item, ...Item[]]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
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

/** "Nipple discharge, left side", or "both sides" given the same finding on the other. */
export function findingInWords(finding: Finding, ...alike: Finding[]): string {
  return withSides(nameOf(finding), [finding, ...alike]);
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
  // A rise above the baseline is the least of any list that it is in.
  distinct.sort((a, b) => Number(a.code === 'above_baseline') - Number(b.code === 'above_baseline'));
  return groupBy(distinct, nameOf).map(([, group]) => {
    const date = group.map((finding) => ('date' in finding ? finding.date : undefined)).at(-1);
    return { text: findingInWords(...group), when: date && formatDate(date, 'short') };
  });
}

function whenFlagged(flags: RedFlag[]): string {
  if (flags.every((flag) => flag.inDraft)) return t('findings.inDraft');
  const first = flags.map((flag) => flag.date).reduce((a: LocalDate, b) => (a < b ? a : b));
  const date = formatDate(first, 'short');
  return flags.length > 1 ? t('findings.repeated', { count: flags.length, date }) : date;
}

/** One line for each finding however often it was flagged, so that years of flags stay short. */
export function flagLines(flags: readonly RedFlag[]): FindingLine[] {
  const keyOf = ({ finding }: RedFlag): string => `${finding.code}:${finding.symptom}:${finding.side}`;
  const bySide = groupBy(withoutMarksOfNewLumps(flags), keyOf).map(([, group]) => ({
    finding: group[0].finding,
    when: whenFlagged(group),
  }));
  // The two sides share a line only if they share a history.
  return groupBy(bySide, ({ finding, when }) => nameOf(finding) + when).map(([, [first, ...others]]) => ({
    text: findingInWords(first.finding, ...others.map(({ finding }) => finding)),
    when: first.when,
  }));
}
