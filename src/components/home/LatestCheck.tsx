import type { ReactElement } from 'react';

import { changeSummary } from '@/components/findings/changeSummary';
import { CheckCard } from '@/components/history/CheckCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { readReport } from '@/rules';
import { useOpenFlags } from '@/store/flags';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export function LatestCheck(): ReactElement {
  const history = useHistory();
  const flags = useOpenFlags();
  const today = useToday();
  const check = history.checks.at(-1);
  if (!check) return <Notice icon="bookmark" text={t('home.firstCheck')} />;

  return (
    <Section title={t('home.latest')} icon="document-text-outline">
      <CheckCard check={check} summary={changeSummary(readReport(check, history, flags, today))} />
    </Section>
  );
}
