import type { ReactElement } from 'react';

import { MissingReport } from '@/components/report/MissingReport';
import { useReport } from '@/components/report/useReport';
import { SummaryView } from '@/components/summary/SummaryView';
import { useHistory } from '@/store/member';

export default function SummaryScreen(): ReactElement {
  const report = useReport(useHistory().checks.at(-1)?.id ?? '');
  return report ? <SummaryView report={report} /> : <MissingReport />;
}
