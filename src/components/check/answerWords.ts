import { t } from '@/i18n';
import { isLocalDate, SCALE_SYMPTOMS, type LocalDate, type RequiredQuestion, type Scale } from '@/rules';

export type Question = Exclude<RequiredQuestion, 'earlierMarks'>;

export const SIGNS = ['discharge', 'skinChange', 'newLump', 'hotOrFever'] as const;

const EARLIEST_DATE = '1900-01-01';

const isScale = (question: Question): boolean => SCALE_SYMPTOMS.some((symptom) => symptom === question);

export function answerInWords(question: Question, answer: number | boolean): string {
  if (typeof answer === 'boolean') return t(answer ? 'common.yes' : 'common.no');
  return isScale(question) ? t(`common.scale.${answer as Scale}`) : String(answer);
}

/** What is wrong with a date that should be today or earlier. */
export function pastDateFault(date: string | null, today: LocalDate): string | undefined {
  if (!isLocalDate(date) || date < EARLIEST_DATE) return t('check.dates.unreadable');
  return date > today ? t('check.dates.future') : undefined;
}
