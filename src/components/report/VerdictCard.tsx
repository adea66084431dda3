import type { ReactElement } from 'react';

import { AdviceCard } from '@/components/concerns/AdviceCard';
import { NamedRow } from '@/components/concerns/ConcernRow';
import { STANDING_LOOKS } from '@/components/findings/standings';
import { openCareStep } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import type { Report } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { causeInWords, verdictInWords } from './verdictWords';

export function VerdictCard({ report }: { report: Report }): ReactElement {
  const { title, account, nextStep, caution } = verdictInWords(report, useHistory(), useToday());
  const pressing = report.concerns.flatMap(({ act, now }) => (act && now?.state === 'act' ? now : []));

  return (
    <AdviceCard title={title} {...STANDING_LOOKS[report.standing]} testID={`recommendation-${report.recommendation}`}>
      {report.concerns.map((cause) => (
        <NamedRow
          key={cause.id}
          concern={{ ...(cause.now ?? cause), mark: (cause.sighting ?? cause.now)?.mark }}
          {...causeInWords(cause, report.check)}
        />
      ))}
      {account ? <AppText>{account}</AppText> : null}
      <AppText bold>{nextStep}</AppText>
      {caution ? <AppText variant="secondary">{caution}</AppText> : null}
      {pressing.length > 0 && (
        <Button
          variant="outlined"
          tone="danger"
          label={t('concerns.banner.contacted')}
          onPress={() => openCareStep(pressing, 'contacted')}
        />
      )}
      <AppText variant="caption" color="muted">
        {t('report.verdict.notDiagnosis')}
      </AppText>
    </AdviceCard>
  );
}
