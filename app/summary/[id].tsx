import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingReport } from '@/components/report/MissingReport';
import { useReport } from '@/components/report/useReport';
import { SummaryView } from '@/components/summary/SummaryView';

export default function SummaryScreen(): ReactElement {
  const report = useReport(useLocalSearchParams<{ id: string }>().id);
  return report ? <SummaryView report={report} /> : <MissingReport />;
}
