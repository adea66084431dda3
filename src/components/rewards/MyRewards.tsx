import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { localDateOf, type Redemption } from '@/rules';
import { useSavedList } from '@/store/savedLists';

import { StatusTag } from './StatusTag';

function RedemptionCard({ id, title, status, createdAt }: Redemption): ReactElement {
  const date = formatDate(localDateOf(new Date(createdAt)));
  const label = [title, date, t(`points.rewards.statuses.${status}`)].join(', ');
  return (
    <Card testID="my-reward" gap="xs" action={{ label, onPress: () => router.push(`/redemption/${id}`) }}>
      <AppText bold>{title}</AppText>
      <Row wrap spread>
        <AppText variant="secondary" color="muted">
          {date}
        </AppText>
        <StatusTag status={status} />
      </Row>
    </Card>
  );
}

export function MyRewards(): ReactElement | null {
  const { items } = useSavedList('redemptions');
  if (!items) return null;
  return (
    <Section title={t('points.rewards.mine')}>
      {items.length === 0 && <AppText color="muted">{t('points.rewards.noneOfMine')}</AppText>}
      {items.map((redemption) => (
        <RedemptionCard key={redemption.id} {...redemption} />
      ))}
    </Section>
  );
}
