import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { localDateOf, type Redemption } from '@/rules';
import { useSavedList } from '@/store/savedLists';

import { StatusTag } from './StatusTag';

function RedemptionCard({ id, title, status, createdAt }: Redemption): ReactElement {
  const date = formatDate(localDateOf(new Date(createdAt)));
  const label = [title, date, t(`points.rewards.statuses.${status}`)].join(', ');
  return (
    <Card testID="my-reward" action={{ label, onPress: () => router.push(`/redemption/${id}`) }}>
      <Row spread>
        <AppText bold>{title}</AppText>
        <Icon name="chevron-forward" size={20} color="muted" />
      </Row>
      <Row wrap spread>
        <AppText variant="secondary" color="muted">
          {date}
        </AppText>
        <StatusTag status={status} />
      </Row>
    </Card>
  );
}

export function MyRewards(): ReactNode {
  const { items, download } = useSavedList('redemptions');
  if (items?.length) return items.map((redemption) => <RedemptionCard key={redemption.id} {...redemption} />);
  return (
    <DownloadStatus download={download} offlineText={t('points.rewards.needsConnection')}>
      <EmptyState icon="receipt-outline" text={t('points.rewards.noneOfMine')} />
    </DownloadStatus>
  );
}
