import { concernName } from '@/components/concerns/concernName';
import { changeInWords } from '@/components/concerns/concernWords';
import { groupBy, scaleInSentence, symptomInSentence, withSides } from '@/components/findings/findingWords';
import { t } from '@/i18n';
import { isLumpOrSign, type ConcernName, type Profile, type Report, type ScaleChange } from '@/rules';

const ITEMS_SHOWN = 3;

function sentence(label: string, items: string[]): string[] {
  const hidden = items.length - ITEMS_SHOWN;
  const shown = [
    ...items.slice(0, ITEMS_SHOWN),
    ...(hidden > 0 ? [t('findings.changes.more', { count: hidden })] : []),
  ];
  return items.length > 0 ? [t('findings.changes.sentence', { label, items: shown.join('; ') })] : [];
}

function scaleChangeInWords({ symptom, from, to }: ScaleChange): string {
  return t(to > from ? 'findings.changes.up' : 'findings.changes.down', {
    symptom: symptomInSentence(symptom),
    from: scaleInSentence(from),
    to: scaleInSentence(to),
  });
}

/** What a check found, new things first, so that "match your baseline" never stands for them. */
export function changeSummary({ check, concerns, gone, baseline, changes }: Report, profile: Profile): string {
  const named = (list: ConcernName[]): string[] => list.map((concern) => concernName(concern, profile).toLowerCase());
  const reported = groupBy(concerns, (cause) =>
    cause.change ? changeInWords(cause, cause.change, cause.sighting) : '',
  );
  const isNamed = ({ symptom, side }: ScaleChange): boolean =>
    concerns.some((cause) => cause.change && cause.kind === symptom && cause.side === side);
  const largestRiseFirst = changes.filter((change) => !isNamed(change)).sort((a, b) => b.to - b.from - (a.to - a.from));
  const moved = groupBy(largestRiseFirst, scaleChangeInWords).map(([words, group]) => withSides(words, group));
  const noted = check.findings.filter(({ textureNote }) => textureNote.trim());
  const scalesAsUsual =
    baseline &&
    changes.every(({ from, to }) => to < from) &&
    concerns.every(({ kind, change }) => !change || isLumpOrSign(kind));

  const sentences = [
    ...reported.flatMap(([label, group]) => (label ? sentence(label, named(group)) : [])),
    ...sentence(t('report.answers.gone'), named(gone)),
    ...(scalesAsUsual ? [] : sentence(t('findings.changes.some'), moved)),
    ...(noted.length > 0 ? [`${withSides(t('findings.names.texture_note'), noted)}.`] : []),
    ...(scalesAsUsual ? [t(changes.length > 0 ? 'findings.changes.lower' : 'findings.changes.none')] : []),
  ];
  return sentences.join(' ') || t('findings.changes.first');
}
