import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingReport } from '@/components/report/MissingReport';
import { ReportView } from '@/components/report/ReportView';
import { useReport } from '@/components/report/useReport';

export default function ReportScreen(): ReactElement {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const report = useReport(id);
  return report ? <ReportView report={report} fresh={fresh === '1'} /> : <MissingReport />;
}
