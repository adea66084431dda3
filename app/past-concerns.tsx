import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConcernRow } from '@/components/concerns/ConcernRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { listPadding, Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';
import { space } from '@/theme';

export default function PastConcernsScreen(): ReactElement {
  return (
    <Screen list header={{ title: t('concerns.past.title') }}>
      <FlashList
        data={useConcerns().filter(({ state }) => state === 'closed')}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card style={styles.item}>
            <ConcernRow concern={item} />
          </Card>
        )}
        contentContainerStyle={listPadding}
        ListEmptyComponent={<EmptyState icon="archive-outline" text={t('concerns.past.none')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: space.sm } });
