import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportView } from '@/components/report/ReportView';
import { useReport } from '@/components/report/useReport';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useMember } from '@/store/member';

function NoReport({ id }: { id: string }): ReactElement {
  const why = useMember(({ records }) => (records.checks.some((check) => check.id === id) ? 'withdrawn' : 'missing'));
  return (
    <Screen header={{ title: t('report.title') }}>
      <EmptyState icon="document-text-outline" title={t(`report.${why}.title`)} text={t(`report.${why}.text`)}>
        <Button label={t('report.missing.action')} onPress={() => router.dismissTo('/checks')} />
      </EmptyState>
    </Screen>
  );
}

export default function ReportScreen(): ReactElement {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const report = useReport(id);
  return report ? <ReportView report={report} fresh={fresh === '1'} /> : <NoReport id={id} />;
}
