import { useState, type ReactElement } from 'react';

import { Column } from '@/components/ui/Layout';
import type { SelfCheck } from '@/rules';
import { useEntriesOfCheck } from '@/store/points';

import { AwardLine } from './AwardLine';

/** A report opened again later is not news. */
const JUST_EARNED_MS = 60_000;

interface EarnedPointsProps {
  check: Pick<SelfCheck, 'id' | 'completedAt' | 'corrects'>;
  /** For a report that advises a clinician. */
  quiet?: boolean;
}

export function EarnedPoints({ check, quiet }: EarnedPointsProps): ReactElement | null {
  const entries = useEntriesOfCheck(check.id);
  const [isNews] = useState(() => !check.corrects && Date.now() - Date.parse(check.completedAt) < JUST_EARNED_MS);
  if (entries.length === 0) return null;

  return (
    <Column testID="earned-points">
      {entries.map((entry) => (
        <AwardLine key={entry.refId} entry={entry} quiet={quiet} isNews={isNews} />
      ))}
    </Column>
  );
}
