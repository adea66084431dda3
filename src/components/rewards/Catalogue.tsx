import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { obstacleTo, type Reward } from '@/rules';
import { usePointBalance } from '@/store/points';
import { useSavedList } from '@/store/savedLists';

interface RewardCardProps {
  reward: Reward;
  /** The id of the reward that is being redeemed now. */
  underWay?: string;
  onRedeem: (reward: Reward) => void;
}

function RewardCard({ reward, underWay, onRedeem }: RewardCardProps): ReactElement {
  const { id, title, description, cost, stock, limitPerMonth } = reward;
  const { spendable } = usePointBalance();
  const obstacle = useOnline() ? obstacleTo(reward, spendable) : 'offline';
  const reason = obstacle ? t(`points.rewards.obstacles.${obstacle}`, { count: cost - spendable }) : undefined;
  const terms = [
    stock > 0 && t('points.rewards.stock', { stock }),
    limitPerMonth !== null && t('points.rewards.limit', { limit: limitPerMonth }),
  ].filter(Boolean);

  return (
    <Card testID="reward">
      <Row wrap spread style={styles.head}>
        <AppText variant="subheading" level={2} style={styles.title}>
          {title}
        </AppText>
        <Tag tone="primary" icon="star" label={t('points.amount', { count: cost })} />
      </Row>
      {description ? (
        <AppText variant="secondary" color="muted">
          {description}
        </AppText>
      ) : null}
      <Row wrap spread>
        <View style={styles.terms}>
          {reason && (
            <AppText variant="secondary" bold>
              {reason}
            </AppText>
          )}
          {terms.length > 0 && (
            <AppText variant="caption" color="muted">
              {terms.join(' · ')}
            </AppText>
          )}
        </View>
        <Button
          variant="outlined"
          label={t('points.rewards.redeem')}
          spokenLabel={[t('points.rewards.redeemNamed', { title }), reason].filter(Boolean).join(', ')}
          busy={underWay === id}
          disabled={obstacle !== null || (underWay ?? id) !== id}
          onPress={() => onRedeem(reward)}
        />
      </Row>
    </Card>
  );
}

export function Catalogue(props: Omit<RewardCardProps, 'reward'>): ReactNode {
  const { items, download } = useSavedList('rewards');
  if (items?.length) return items.map((reward) => <RewardCard key={reward.id} reward={reward} {...props} />);
  return (
    <DownloadStatus download={download} offlineText={t('points.rewards.needsConnection')}>
      <EmptyState icon="gift-outline" text={t('points.rewards.none')} />
    </DownloadStatus>
  );
}

// The words keep most of a row, so that with large text the cost and the button drop to lines of their own.
const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  // Yoga ignores the basis of a row's only flexible child if it can both grow and shrink.
  title: { flexGrow: 1, flexShrink: 0, flexBasis: '60%' },
  terms: { flexGrow: 1, flexBasis: '55%' },
});
