import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartCheckButton } from '@/components/check/StartCheckButton';
import { CheckCard } from '@/components/history/CheckCard';
import { Trends } from '@/components/history/Trends';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { listPadding, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';
import { useMember } from '@/store/member';
import { space } from '@/theme';

/** The chart leaves room for no more, but the list would draw a screenful before showing any. */
const FIRST_FRAME_CARDS = 2;

function PastConcerns(): ReactElement | null {
  const count = useConcerns().filter(({ state }) => state === 'closed').length;
  if (count === 0) return null;
  return (
    <Card>
      <ListRow
        icon="archive-outline"
        title={t('concerns.past.title')}
        detail={t('concerns.past.count', { count })}
        onPress={() => router.push('/past-concerns')}
      />
    </Card>
  );
}

export default function ChecksScreen(): ReactElement {
  const checks = useMember((snapshot) => snapshot.history.checks);
  const shown = useDeferredValue(Infinity, FIRST_FRAME_CARDS);
  const title = <PageTitle title={t('history.title')} subtitle={t('history.subtitle')} />;

  if (checks.length === 0) {
    return (
      <Screen>
        {title}
        <EmptyState icon="hand-left-outline" text={t('history.empty')}>
          <StartCheckButton />
        </EmptyState>
        <PastConcerns />
      </Screen>
    );
  }

  return (
    <Screen list>
      <FlashList
        data={checks.slice(-shown).reverse()}
        keyExtractor={(check) => check.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CheckCard check={item} />
          </View>
        )}
        // A new check belongs at the top, in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        ListHeaderComponent={
          <Column gap="md">
            {title}
            <StartCheckButton />
            <Trends />
            <PastConcerns />
            <Section title={t('history.pastChecks')} icon="time-outline" />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: space.sm } });
