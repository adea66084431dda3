/** What has happened to a concern, in her words. */
import { sizeInWords } from '@/components/check/signWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  changeIn,
  CHANGES,
  levelOf,
  needsAction,
  sizeBefore,
  stageOf,
  type Change,
  type Concern,
  type ConcernName,
  type ConcernSighting,
  type LocalDate,
  type LumpSize,
} from '@/rules';

/** "8 March", with the year unless it is that of `near`. */
export function dayInWords(date: LocalDate, near: LocalDate, style: 'dayMonth' | 'weekday' = 'dayMonth'): string {
  return formatDate(date, date.slice(0, 4) === near.slice(0, 4) ? style : 'full');
}

/** The firmest advice that these concerns call for. */
export function adviceFor(concerns: readonly ConcernName[]): { title: string; text: string } {
  const urgent = concerns.filter(({ kind }) => levelOf(kind) === 'urgent');
  const kinds = [...new Set(urgent.map(({ kind }) => (kind === 'bleeding_in_pregnancy' ? kind : ('urgent' as const))))];
  return {
    title: t(`findings.advice.${kinds[0] ?? 'book'}.title`),
    text: kinds.map((kind) => t(`findings.advice.${kind}.text`)).join(' ') || t('findings.advice.book.text'),
  };
}

/** The same for concerns that call for action, some of which a clinician may know of. */
export function callToAct(concerns: readonly Concern[]): { title: string; text: string } {
  const isKnown = ({ level, steps }: Concern): boolean =>
    level === 'book' && steps.some(({ step }) => step !== 'declined');
  return { ...adviceFor(concerns), ...(concerns.every(isKnown) && { title: t('concerns.banner.again') }) };
}

/** "about 12 mm" or "like a pea (about 10 mm)". */
export function sizeInSentence({ mm, like }: LumpSize): string {
  const size = sizeInWords({ sizeMm: mm, sizeLike: like }).toLowerCase();
  return like ? size : t('concerns.news.about', { size });
}

/** "Larger", or for a scale "Moderate, in two checks in a row". */
export function changeInWords({ kind }: ConcernName, change: Change, sighting?: ConcernSighting): string {
  if (sighting?.why) {
    const causes = sighting.why.flatMap((cause) => (cause === 'severe_symptom' ? [] : t(`concerns.why.${cause}`)));
    return [...(sighting.value ? [t(`common.scale.${sighting.value}`)] : []), ...causes].join(', ');
  }
  if (sighting?.wasGone) return t('concerns.change.back');
  return t(`concerns.change.${change === 'changed' && kind !== 'lump' ? 'worse' : change}`);
}

/** Her size on that day, with the one before it if the lump has grown. */
export function growthInWords(sighting: ConcernSighting, { sightings }: Concern): string {
  const before = changeIn(sighting, sightings) === 'larger' && sizeBefore(sighting, sightings);
  const size = sighting.size ? sizeInSentence(sighting.size) : '';
  return before ? t('concerns.news.from', { size, before: before.mm }) : size;
}

/** Why a concern calls for action: the most telling of the sightings that no step covers. */
function newsOf(concern: Concern, today: LocalDate): string {
  const { sightings, steps, gone, firstNoticed } = concern;
  const { sighting, change } = sightings
    .filter(needsAction)
    .map((one) => ({ sighting: one, change: changeIn(one, sightings) }))
    .filter((one) => one.change !== 'new')
    .sort((a, b) => CHANGES.indexOf(b.change) - CHANGES.indexOf(a.change))
    .at(-1) ?? { sighting: concern.latest, change: 'new' };
  const day = (date: LocalDate): string => dayInWords(date, today);
  const step = steps.at(-1);
  const isDifferent = change === 'larger' || change === 'changed';

  if (gone) return t('concerns.news.gone', { date: day(gone.date) });
  if (sighting.source === 'draft' && change === 'new') return t('concerns.news.inDraft');
  const words = sighting.source === 'log' ? t('concerns.news.stillThere') : changeInWords(concern, change, sighting);
  if (sighting.why || (!step && isDifferent)) {
    const news = t('concerns.news.on', { change: words, date: day(sighting.date) });
    return step?.step === 'seen' ? t('concerns.news.examined', { news, date: day(step.date) }) : news;
  }
  if (!step) return t(`concerns.news.${sighting.source === 'log' ? 'logged' : 'first'}`, { date: day(firstNoticed) });

  if (step.nextDate && !isDifferent) {
    if (step.nextDate >= today) return t('concerns.news.booked', { change: words, date: day(step.nextDate) });
    if (step.nextDate < sighting.date && !sighting.wasGone)
      return t('concerns.news.pastAppointment', { date: day(step.nextDate) });
  }
  const since = step.step === 'seen' ? 'examined' : (step.step ?? 'contacted');
  const news = t(`concerns.since.${since}.${change === 'larger' ? 'than' : 'after'}`, {
    change: words,
    date: day(step.date),
  });
  return isDifferent && sighting.size ? `${news}: ${growthInWords(sighting, concern)}` : news;
}

/** Her latest step, with its date to come if there is one. */
export function stageInWords({ steps }: Concern, today: LocalDate): string {
  const step = steps.at(-1);
  if (!step) return '';
  return t(`concerns.status.${stageOf(step)}`, {
    date: dayInWords(step.date, today),
    ...(step.nextDate && { context: 'next', next: dayInWords(step.nextDate, today) }),
  });
}

/** Where a concern stands today, in one line. */
export function statusOf(concern: Concern, today: LocalDate): string {
  if (concern.state === 'act') return newsOf(concern, today);
  const status = stageInWords(concern, today);
  return concern.gone ? t('concerns.status.gone', { status, date: dayInWords(concern.gone.date, today) }) : status;
}
