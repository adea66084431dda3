import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { usePointBalance, useStreak } from '@/store/points';

export function HabitCards(): ReactElement {
  const streak = useStreak();
  const { spendable, pending } = usePointBalance();
  const pendingWords = pending > 0 ? t('home.pendingPoints', { count: pending }) : null;
  const spoken = [t('home.points'), String(spendable), pendingWords].filter(Boolean).join(', ');

  return (
    <Row wrap gap="md" style={styles.row}>
      <Card testID="streak-card" style={styles.card}>
        <StatBlock label={t('home.streak')} value={t('home.months', { count: streak })} />
      </Card>
      <Card testID="points-card" style={styles.card} action={{ label: spoken, onPress: () => router.push('/points') }}>
        <Row spread>
          <StatBlock label={t('home.points')} value={String(spendable)} />
          <Icon name="chevron-forward" size={20} color="muted" />
        </Row>
        {pendingWords && <Tag icon="cloud-upload-outline" label={pendingWords} />}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
