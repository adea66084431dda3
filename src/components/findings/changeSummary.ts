import { t } from '@/i18n';
import { advisoryLevel, type Report, type ScaleChange } from '@/rules';

import { findingLines, groupBy, scaleInSentence, symptomInSentence, withSides } from './findingWords';

const ITEMS_SHOWN = 3;

function inBrief(items: string[]): string {
  const hidden = items.length - ITEMS_SHOWN;
  return [...items.slice(0, ITEMS_SHOWN), ...(hidden > 0 ? [t('findings.changes.more', { count: hidden })] : [])].join(
    '; ',
  );
}

function changeInWords({ symptom, from, to }: ScaleChange): string {
  return t(to > from ? 'findings.changes.up' : 'findings.changes.down', {
    symptom: symptomInSentence(symptom),
    from: scaleInSentence(from),
    to: scaleInSentence(to),
  });
}

/** A sentence or two. What calls for a clinician comes first, so that "match your baseline" never stands for it. */
export function changeSummary({ reasons, advisories, baseline, changes }: Report): string {
  const found = findingLines([
    ...advisories.filter((advisory) => advisoryLevel(advisory) === 'urgent'),
    ...reasons.filter((reason) => reason.code !== 'above_baseline'),
    ...advisories.filter((advisory) => advisoryLevel(advisory) === 'book'),
  ]).map((line) => line.text.toLowerCase());
  const largestRiseFirst = [...changes].sort((a, b) => b.to - b.from - (a.to - a.from));
  const moved = groupBy(largestRiseFirst, changeInWords).map(([words, group]) => withSides(words, group));

  const sentences = [
    ...(found.length > 0 ? [t('findings.changes.reported', { findings: inBrief(found) })] : []),
    ...(moved.length > 0 ? [t('findings.changes.some', { changes: inBrief(moved) })] : []),
  ];
  return sentences.join(' ') || t(baseline ? 'findings.changes.none' : 'findings.changes.first');
}
