import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { PointEntry } from '@/rules';
import { useEntryState } from '@/store/points';

import { awardInWords, entryInWords } from './entryInWords';
import { EntryStateTag, refusalInWords } from './EntryStateTag';

interface AwardLineProps {
  entry: PointEntry;
  /** No star and no emphasis. */
  quiet?: boolean;
  /** A screen reader speaks it unasked. */
  isNews?: boolean;
}

/** One award beside what earned it, with its state. One that is not paid shows its reason in place of its amount. */
export function AwardLine({ entry, quiet, isNews }: AwardLineProps): ReactElement {
  const state = useEntryState(entry);
  const refusal = refusalInWords(entry, state);
  useAnnouncement(isNews ? (refusal ?? awardInWords(entry)) : null);

  return (
    <Column gap="xs">
      <Row wrap spread>
        <Row style={styles.shrink}>
          {!quiet && !refusal && <Icon name="star" size={20} color="primary" />}
          <AppText variant="secondary" bold={!quiet} color={quiet ? 'muted' : 'text'} style={styles.shrink}>
            {refusal ? entryInWords(entry) : awardInWords(entry)}
          </AppText>
        </Row>
        <EntryStateTag state={state} />
      </Row>
      {refusal && (
        <AppText variant="secondary" color="muted">
          {refusal}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
