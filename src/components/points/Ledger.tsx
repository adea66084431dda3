import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { listPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { awardKey, POINT_SOURCES, POINTS, type PointSource } from '@/rules';
import { useEarningChecks, useEntries } from '@/store/points';
import { space } from '@/theme';

import { ledgerItems, type LedgerItem } from './ledgerItems';
import { LedgerRow } from './LedgerRow';
import { SourceFilter } from './SourceFilter';

const keyOf = (item: LedgerItem): string => (typeof item === 'string' ? item : awardKey(item.entry));
const typeOf = (item: LedgerItem): string => typeof item;

function renderItem({ item }: { item: LedgerItem }): ReactElement {
  if (typeof item !== 'string') return <LedgerRow {...item} />;
  return (
    <AppText testID="ledger-month" bold color="muted" level={3} style={styles.month}>
      {formatMonth(item)}
    </AppText>
  );
}

/** The whole screen's list. Children scroll with it, above the history. */
export function Ledger({ children }: { children: ReactNode }): ReactElement {
  const [chosen, setChosen] = useState<PointSource | null>(null);
  const entries = useEntries();
  const checks = useEarningChecks();
  const sources = POINT_SOURCES.filter((source) => entries.some((entry) => entry.source === source));
  // A sync can withdraw a source's only pending entry.
  const filter = sources.find((source) => source === chosen) ?? null;
  const items = useMemo(
    () => ledgerItems(filter ? entries.filter(({ source }) => source === filter) : entries, checks),
    [entries, checks, filter],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      contentContainerStyle={listPadding}
      // Otherwise the list follows an old row when the filter changes, and the chips move from under her thumb.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <Section title={t('points.ledger.title')}>
            {sources.length > 1 && <SourceFilter sources={sources} value={filter} onChange={setChosen} />}
          </Section>
        </Column>
      }
      ListEmptyComponent={<EmptyState icon="star-outline" text={t('points.ledger.empty', { points: POINTS.exam })} />}
    />
  );
}

const styles = StyleSheet.create({ month: { marginTop: space.md } });
