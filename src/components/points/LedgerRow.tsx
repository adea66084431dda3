import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useLargeText } from '@/components/ui/useLargeText';
import { formatDate } from '@/i18n/dates';
import type { PointEntry } from '@/rules';
import { useMember } from '@/store/member';
import { checkBehind, useEntryState } from '@/store/points';
import { space } from '@/theme';

import { awardInWords, entryInWords, signedAmount, subjectOf } from './entryInWords';
import { EntryStateTag, refusalInWords, stateInWords } from './EntryStateTag';
import type { DatedEntry } from './ledgerItems';
import { SOURCE_ICONS } from './sourceIcons';

function originOf(entry: PointEntry): Href {
  if (entry.source === 'questionnaire') return `/edit-profile/${subjectOf(entry)}`;
  if (entry.source === 'quiz') return `/quiz/${entry.refId}`;
  if (entry.source === 'redemption') return `/redemption/${subjectOf(entry)}`;
  return `/report/${checkBehind(entry, useMember.getState().records.checks)?.id ?? entry.refId}`;
}

export function LedgerRow({ entry, date }: DatedEntry): ReactElement {
  const state = useEntryState(entry);
  const largeText = useLargeText();
  const refusal = refusalInWords(entry, state);
  const label = [awardInWords(entry), formatDate(date), stateInWords(state), refusal].filter(Boolean).join(', ');

  return (
    <Card testID="ledger-entry" style={styles.card} action={{ label, onPress: () => router.push(originOf(entry)) }}>
      {!largeText && <Icon name={SOURCE_ICONS[entry.source]} color="primary" />}
      <Column gap="xs" style={styles.words}>
        <Row wrap spread gap="xs">
          <AppText bold style={!largeText && styles.source}>
            {entryInWords(entry)}
          </AppText>
          <AppText
            bold
            color={refusal ? 'muted' : entry.amount > 0 ? 'success' : 'text'}
            style={refusal ? styles.unpaid : null}
          >
            {signedAmount(entry.amount)}
          </AppText>
        </Row>
        <Row wrap spread gap="xs">
          <AppText variant="secondary" color="muted">
            {formatDate(date, 'short')}
            {state === 'synced' && ` · ${stateInWords(state)}`}
          </AppText>
          {state !== 'synced' && <EntryStateTag state={state} />}
        </Row>
        {refusal && <AppText variant="secondary">{refusal}</AppText>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md - space.xs,
    marginTop: space.sm,
    paddingVertical: space.md - space.xs,
  },
  words: { flex: 1 },
  // Keeps most of the row, so that an amount too wide for the rest drops to a line of its own.
  source: { flexGrow: 1, flexShrink: 0, flexBasis: '75%' },
  unpaid: { textDecorationLine: 'line-through' },
});
