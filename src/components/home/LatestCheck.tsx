import type { ReactElement } from 'react';

import { CheckCard } from '@/components/history/CheckCard';
import { useReport } from '@/components/report/useReport';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { useHistory } from '@/store/member';

import { changeSummary } from './changeSummary';

export function LatestCheck(): ReactElement {
  const { checks, profile } = useHistory();
  const report = useReport(checks.at(-1)?.id ?? '');
  if (!report) return <Notice icon="bookmark" text={t('home.firstCheck')} />;

  return (
    <Section title={t('home.latest')} icon="document-text-outline">
      <CheckCard check={report.check} summary={changeSummary(report, profile)} />
    </Section>
  );
}
