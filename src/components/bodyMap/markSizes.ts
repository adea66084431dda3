import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { markHistory, type HealthHistory, type Lesion } from '@/rules';

const LATEST_SIZES = 3;

/** The first size that she gave a mark and the latest few, each with its date. */
export function sizesOverTime(mark: Lesion, history: HealthHistory): string[] {
  return markHistory(mark, history)
    .flatMap(({ sizeMm, date }) => (sizeMm === null ? [] : { size: sizeMm, date }))
    .filter((_, index, all) => index === 0 || index >= all.length - LATEST_SIZES)
    .map(({ size, date }) => t('bodyMap.sizeOn', { size, date: formatDate(date, 'short') }));
}
