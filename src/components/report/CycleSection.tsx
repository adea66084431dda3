import type { ReactElement } from 'react';

import { CycleCard } from '@/components/cycle/CycleCard';
import type { Report } from '@/rules';

export const CycleSection = ({ report }: { report: Report }): ReactElement => <CycleCard check={report.check} />;
