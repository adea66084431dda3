/** Each mark in words with its history, for the report and the clinician's summary. */
import { sizesOverTime } from '@/components/bodyMap/markSizes';
import { markInWords } from '@/components/bodyMap/markWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, type HealthHistory, type Lesion, type Report, type Side } from '@/rules';

export interface MarkStory {
  id: string;
  gone: boolean;
  /** Led by its number on the map, unless it is gone. */
  place: string;
  history: string;
}

function sizesInWords(lesion: Lesion, history: HealthHistory): string | null {
  const sizes = sizesOverTime(lesion, history);
  if (sizes.length === 0) return null;
  if (sizes.length === 1 && lesion.sizeMm !== null) return t('report.marks.size', { size: lesion.sizeMm });
  return t('bodyMap.sizes', { sizes: sizes.join(', ') });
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
