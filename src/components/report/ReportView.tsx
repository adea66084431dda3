import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CycleCard } from '@/components/cycle/CycleCard';
import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { CheckTags } from '@/components/history/CheckCard';
import { EarnedPoints } from '@/components/points/EarnedPoints';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { currentBaseline, type Report } from '@/rules';
import { useMember } from '@/store/member';

import { AnswersCard } from './AnswersCard';
import { CheckActions } from './CheckActions';
import { SinceThen } from './SinceThen';
import { VerdictCard } from './VerdictCard';

/** `fresh` is a report that she has only just finished. */
export function ReportView({ report, fresh }: { report: Report; fresh: boolean }): ReactElement {
  const { check, standing, information, concerns } = report;
  const isBaseline = useMember(({ history }) => currentBaseline(history) === check);

  return (
    <Screen
      header={{
        title: t('report.title'),
        trailing: fresh && <Button variant="plain" label={t('common.done')} onPress={() => router.dismissTo('/')} />,
      }}
      footer={<SummaryButton variant={concerns.length > 0 ? 'filled' : 'outlined'} />}
    >
      <Row wrap>
        <AppText bold>{formatDate(check.localDate)}</AppText>
        <CheckTags check={check} />
      </Row>
      <VerdictCard report={report} />
      <SinceThen report={report} />
      <BelowTheFold>
        <CycleCard check={check} />
        <AnswersCard report={report} />
        <AdvisoryList advisories={information} referred={concerns.some(({ act }) => act)} silent />
        <EarnedPoints check={check} quiet={standing !== 'calm' || information.length > 0} />
        <CheckActions report={report} isBaseline={isBaseline} />
      </BelowTheFold>
    </Screen>
  );
}
