import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import type { PointEntry } from '@/rules';
import { useEntryState } from '@/store/points';

import { awardInWords } from './entryInWords';
import { EntryStateTag, refusalInWords } from './EntryStateTag';

/** One award beside what earned it, with its state. */
export function AwardLine({ entry }: { entry: PointEntry }): ReactElement {
  const state = useEntryState(entry);
  const refusal = refusalInWords(entry, state);
  return (
    <Row wrap spread>
      <AppText bold>{awardInWords(entry)}</AppText>
      <EntryStateTag state={state} />
      {refusal && <AppText variant="secondary">{refusal}</AppText>}
    </Row>
  );
}
