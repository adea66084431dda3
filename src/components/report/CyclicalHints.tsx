import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { CyclicalHint, Report } from '@/rules';

export function CyclicalHints({ report: { hints, cycle } }: { report: Report }): ReactElement | null {
  if (hints.length === 0) return null;
  const labelled = hints.filter((hint) => hint.kind !== 'recheck');
  const named = ({ symptom }: CyclicalHint): { symptom: string } => ({ symptom: t(`common.symptoms.${symptom}`) });
  const sentences = [
    ...(labelled.length > 0 ? [t('report.hints.likely')] : []),
    ...(labelled.some((hint) => hint.kind === 'unconfirmed') ? [t('report.hints.unconfirmed')] : []),
    ...hints
      .filter((hint) => hint.kind === 'recheck')
      .map((hint) => t(cycle?.estimated ? 'report.hints.recheckEstimated' : 'report.hints.recheck', named(hint))),
  ];

  return (
    <Card testID="cyclical-hints">
      {labelled.map((hint) => (
        <Tag key={hint.symptom} tone="luteal" icon="sync" label={t('report.hints.label', named(hint))} />
      ))}
      {sentences.map((sentence) => (
        <AppText key={sentence} variant="secondary">
          {sentence}
        </AppText>
      ))}
      <AppText variant="secondary" bold>
        {t('report.hints.limit')}
      </AppText>
    </Card>
  );
}
