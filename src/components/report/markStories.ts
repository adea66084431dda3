/** Each mark in words with its history, for the report and the clinician's summary. */
import { markInWords } from '@/components/bodyMap/markWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, markHistory, type HealthHistory, type Lesion, type Report, type Side } from '@/rules';

/** Beside the first size that she gave. */
const LATEST_SIZES_SHOWN = 3;

export interface MarkStory {
  id: string;
  gone: boolean;
  /** Led by its number on the map, unless it is gone. */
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
  const storyOf = (lesion: Lesion, number: number | null): MarkStory => {
    const place = markInWords(lesion, findingOf(check, side).state);
    const sentences = [
      t(`report.marks.${number ? (lesion.outcome ?? 'new') : 'gone'}`),
      t('report.marks.firstNoticed', { date: formatDate(lesion.firstNoticed ?? check.localDate, 'short') }),
      sizesInWords(lesion, history),
    ];
    return {
      id: lesion.id,
      gone: !number,
      place: number ? `${number}. ${place}` : place,
      history: sentences.filter(Boolean).join('. '),
    };
  };
  return [
    ...check.lesions.filter(onSide).map((lesion, index) => storyOf(lesion, index + 1)),
    ...goneLesions.filter(onSide).map((lesion) => storyOf(lesion, null)),
  ];
}
