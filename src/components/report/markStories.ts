/** Each mark in words with its history, for the report and the clinician's summary. */
import { markInWords } from '@/components/bodyMap/markWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, markHistory, type HealthHistory, type Lesion, type Report, type Side } from '@/rules';

/** Beside the first size that she gave. */
const LATEST_SIZES_SHOWN = 3;

export interface MarkStory {
  id: string;
  /** Its number on the map. A mark that is gone has none. */
  number?: number;
  place: string;
  history: string;
}

function sizesInWords(lesion: Lesion, history: HealthHistory): string | null {
  const [first, ...later] = markHistory(lesion, history).flatMap(({ date, sizeMm }) =>
    sizeMm === null ? [] : [t('report.marks.sizeOn', { size: sizeMm, date: formatDate(date, 'short') })],
  );
  if (!first) return null;
  if (later.length === 0 && lesion.sizeMm !== null) return t('report.marks.size', { size: lesion.sizeMm });
  return t('report.marks.sizes', { sizes: [first, ...later.slice(-LATEST_SIZES_SHOWN)].join(', ') });
}

export function markStories({ check, goneLesions }: Report, side: Side, history: HealthHistory): MarkStory[] {
  const onSide = (lesion: Lesion): boolean => lesion.side === side;
  const storyOf = (lesion: Lesion, status: Lesion['outcome'] | 'gone'): MarkStory => {
    const sentences = [
      t(`report.marks.${status ?? 'new'}`),
      t('report.marks.firstNoticed', { date: formatDate(lesion.firstNoticed ?? check.localDate, 'short') }),
      sizesInWords(lesion, history),
    ];
    return {
      id: lesion.id,
      place: markInWords(lesion, findingOf(check, side).state),
      history: `${sentences.filter(Boolean).join('. ')}.`,
    };
  };
  return [
    ...check.lesions.filter(onSide).map((lesion, index) => ({ ...storyOf(lesion, lesion.outcome), number: index + 1 })),
    ...goneLesions.filter(onSide).map((lesion) => storyOf(lesion, 'gone')),
  ];
}
