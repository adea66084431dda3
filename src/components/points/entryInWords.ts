import { t } from '@/i18n';
import { formatDate, formatMonth } from '@/i18n/dates';
import type { PointEntry, ProfileSection } from '@/rules';
import { useMember } from '@/store/member';
import { earnedOn } from '@/store/points';

/** A refId without its prefix: the section, the month, or the redemption that was refunded. */
export const subjectOf = ({ refId }: PointEntry): string => refId.slice(refId.indexOf(':') + 1);

export function entryInWords(entry: PointEntry): string {
  const { title = '' } = entry;
  switch (entry.source) {
    case 'exam':
      return t('points.entry.exam', {
        date: formatDate(earnedOn(entry, useMember.getState().records.checks), 'dayMonth'),
      });
    case 'questionnaire':
      return t('points.entry.questionnaire', { section: t(`points.sections.${subjectOf(entry) as ProfileSection}`) });
    case 'quiz':
      return t('points.entry.quiz', { title });
    case 'streak':
      return t('points.entry.streak', { month: formatMonth(subjectOf(entry)) });
    case 'redemption':
      return t(entry.amount > 0 ? 'points.entry.refund' : 'points.entry.redemption', { title });
  }
}

export const signedAmount = (amount: number): string => (amount > 0 ? `+${amount}` : String(amount).replace('-', '−'));

/** "+50 · Self-check on 8 March". */
export const awardInWords = (entry: PointEntry): string =>
  t('points.award', { amount: signedAmount(entry.amount), source: entryInWords(entry) });
