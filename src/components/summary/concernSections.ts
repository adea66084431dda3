/** Why she has come, and what was followed before. */
import type { MapContent } from '@/components/bodyMap/mapDrawing';
import { markForClinician } from '@/components/bodyMap/markWords';
import { feelInWords, fluidInWords, sizeInWords } from '@/components/check/signWords';
import { concernName, kindInWords, stateOfSide } from '@/components/concerns/concernName';
import { t } from '@/i18n';
import { changeIn, SIDES, stageOf, type ClinicianContact, type Concern, type Profile } from '@/rules';

import { dated, given, labelled, quoted, sectionOf, type Line, type SummarySection } from './content';

const SIZES_SHOWN = 5;
const STEPS_SHOWN = 4;
const EARLIER_SHOWN = 3;

function titleOf(concern: Concern, profile: Profile): string {
  return concern.mark
    ? labelled(kindInWords(concern, profile), markForClinician(concern.mark, stateOfSide(concern, profile)))
    : concernName(concern, profile);
}

/** "No change" in her latest check must not hide that it grew in the one before. */
function courseOf({ firstNoticed, sightings, latest, gone }: Concern): string {
  const [first = latest] = sightings;
  if (latest.source === 'log') {
    return t('summary.reasons.logged', { count: sightings.length, from: dated(first.date), to: dated(latest.date) });
  }
  const grown = sightings.findLast((one) => !one.quiet && ['larger', 'changed'].includes(changeIn(one, sightings)));
  const told = [...new Set([grown ?? latest, latest])].filter((sighting) => sighting !== first);
  return given([
    t(first.why ? 'summary.reasons.reported' : 'summary.reasons.firstNoticed', { date: dated(firstNoticed) }),
    ...told.map((one) => t(`summary.reasons.changes.${changeIn(one, sightings)}`, { date: dated(one.date) })),
    gone && t('summary.reasons.gone', { date: dated(gone.date) }),
  ]).join(' ');
}

function readingOf({ sightings }: Concern): string {
  const value = sightings.findLast((sighting) => sighting.value !== undefined)?.value;
  const causes = new Set(sightings.flatMap(({ why = [] }) => why));
  return given([
    value !== undefined && t(`common.scale.${value}`).toLowerCase(),
    ...[...causes].map((cause) => cause !== 'severe_symptom' && t(`summary.reasons.causes.${cause}`)),
  ]).join('; ');
}

/** The first size and the latest ones. One that she gave several times running stands once, with its span. */
function sizesOf({ sightings }: Concern): string {
  const spans: { size: string; from: string; to: string }[] = [];
  for (const { mm, like, date } of sightings.flatMap(({ size }) => size ?? [])) {
    const size = sizeInWords({ sizeMm: mm, sizeLike: like }).toLowerCase();
    const last = spans.at(-1);
    if (last?.size === size) last.to = date;
    else spans.push({ size, from: date, to: date });
  }
  const words: string[] = spans.map(({ size, from, to }) =>
    t(from === to ? 'summary.reasons.sizeOn' : 'summary.reasons.sizeSpan', { size, from: dated(from), to: dated(to) }),
  );
  if (words.length > SIZES_SHOWN) words.splice(1, words.length - SIZES_SHOWN, '…');
  return words.join('; ');
}

function stepInWords(step: ClinicianContact): string {
  const stage = stageOf(step);
  const next = stage === 'contacted' ? 'appointment' : 'next';
  return given([
    t(`summary.steps.${stage}`, { date: dated(step.date) }),
    step.nextDate && t(`summary.steps.${next}`, { date: dated(step.nextDate) }),
    labelled(t('summary.steps.note'), quoted(step.note)),
  ]).join(' ');
}

function stepsOf({ steps }: Concern): string[] {
  if (steps.length === 0) return [t('summary.steps.none')];
  const count = steps.length - STEPS_SHOWN;
  return given([count > 0 && t('summary.steps.earlier', { count }), ...steps.slice(-STEPS_SHOWN).map(stepInWords)]);
}

export function reasonsSection(concerns: Concern[], profile: Profile): SummarySection {
  const lines = concerns.map((concern): Line => ({
    text: titleOf(concern, profile),
    strong: true,
    details: given([
      courseOf(concern),
      labelled(t('summary.reasons.reading'), readingOf(concern)),
      labelled(t('summary.reasons.size'), sizesOf(concern)),
      labelled(t('summary.reasons.feel'), feelInWords(concern.feel).toLowerCase()),
      labelled(t('summary.reasons.fluid'), fluidInWords(concern.fluid).toLowerCase()),
      ...stepsOf(concern),
    ]),
  }));
  return {
    title: t('summary.reasons.title'),
    lines: lines.length > 0 ? lines : [{ text: t('summary.reasons.none') }],
    caption: concerns.some(({ mark }) => mark) ? t('summary.reasons.caption') : undefined,
  };
}

export function earlierSection(concerns: Concern[], profile: Profile): SummarySection | null {
  const count = concerns.length - EARLIER_SHOWN;
  const lines = concerns.slice(0, EARLIER_SHOWN).map((concern) => ({
    text: [`${titleOf(concern, profile)}.`, courseOf(concern), ...concern.steps.slice(-1).map(stepInWords)].join(' '),
  }));
  return sectionOf(
    t('summary.earlier.title'),
    count > 0 ? [...lines, { text: t('summary.earlier.more', { count }) }] : lines,
  );
}

export function mapsOf(concerns: Concern[], profile: Profile): MapContent[] {
  return SIDES.flatMap((side) => {
    const marked = (stillThere: boolean): MapContent['marks'] =>
      concerns.flatMap(({ mark, number = 0, present }) =>
        mark?.side === side && present === stillThere ? { ...mark, number } : [],
      );
    const map = { side, state: stateOfSide({ side }, profile), marks: marked(true), earlierMarks: marked(false) };
    return map.marks.length + map.earlierMarks.length > 0 ? map : [];
  });
}
