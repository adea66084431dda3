import { logPeriod } from '@/components/calendar/logFlow';
import { confirmLostAdvice } from '@/components/concerns/confirmLostAdvice';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { today } from '@/platform/stamps';
import { changePeriod } from '@/replica/periodEdits';
import {
  correctedPeriod,
  hasPeriods,
  knownProfile,
  mayBeAfterMenopause,
  newPeriod,
  type HealthHistory,
  type LocalDate,
  type PeriodChange,
  type PointEntry,
  type Profile,
} from '@/rules';
import { useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';

/** A pause that has ended stays in her calendar, and one set by mistake does not. Menopause can only be a mistake. */
async function askAboutReturn(start: LocalDate | null | undefined, profile: Profile): Promise<PeriodChange | null> {
  const began = profile.periodStatusSince;
  const status = profile.periodStatus === 'paused' ? 'paused' : 'menopause';
  const answer = await ask({
    ...t(`cycle.returning.${status}`, { returnObjects: true }),
    answers: (['ended', 'mistake'] as const)
      .filter((value) => value === 'mistake' || status === 'paused')
      .map((value) => ({ value, label: t(`cycle.returning.${value}`), variant: 'outlined' })),
  });
  const ended = start && start > (began ?? '') ? start : today();
  return answer && { patch: { periodStatusSince: answer === 'ended' ? ended : began } };
}

async function askAboutStart(date: LocalDate, latest: LocalDate, history: HealthHistory): Promise<PeriodChange | null> {
  const dates = { date: formatDate(date, 'dayMonth'), latest: formatDate(latest, 'dayMonth') };
  const correction = correctedPeriod(date, latest, history);
  const details = {
    new: t('cycle.restating.newDetail', dates),
    correction: t(correction.flowOff?.length ? 'cycle.restating.movesFlow' : 'cycle.restating.correctionDetail', dates),
  };
  const answer = await ask({
    title: t(date > latest ? 'cycle.restating.title' : 'cycle.restating.earlierTitle'),
    message: t('cycle.restating.message', dates),
    answers: (['new', 'correction'] as const)
      .filter((value) => value === 'correction' || date > latest)
      .map((value) => ({ value, label: t(`cycle.restating.${value}`), detail: details[value], variant: 'outlined' })),
  });
  if (answer !== 'new') return answer && correction;
  if (mayBeAfterMenopause(date, history)) return (await logPeriod(date, date)) ? {} : null;
  return newPeriod(date, latest, history);
}

async function understand(changes: Partial<Profile>): Promise<PeriodChange | null> {
  const { history } = useMember.getState();
  const { lastPeriodStart: start, ...others } = changes;
  const latest = knownProfile(history, today()).lastPeriodStart;
  if (changes.periodStatus === 'periods' && !hasPeriods(history.profile)) {
    const change = await askAboutReturn(start, history.profile);
    return change && { patch: { ...changes, ...change.patch } };
  }
  if (!start || !latest || start === latest) return { patch: changes };
  const change = await askAboutStart(start, latest, history);
  return change && { ...change, patch: { ...others, ...change.patch } };
}

/** Asks what a changed start or status means, then saves. Resolves to the points earned, or to null when she cancels. */
export async function saveProfile(changes: Partial<Profile>): Promise<PointEntry[] | null> {
  const change = await understand(changes);
  const edit = change && changePeriod(change);
  return edit && (await confirmLostAdvice(edit)) ? saveEdit(edit) : null;
}
