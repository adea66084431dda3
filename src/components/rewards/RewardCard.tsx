import type { ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import type { Reward } from '@/rules';
import { usePointBalance } from '@/store/points';
import { obstacleTo } from '@/store/redeeming';

interface RewardCardProps {
  reward: Reward;
  /** The id of the reward that is being redeemed now. */
  underWay?: string;
  onRedeem: (rewardId: string) => void;
}

export function RewardCard({ reward, underWay, onRedeem }: RewardCardProps): ReactElement {
  const { id, title, description, cost, stock, limitPerMonth, redeemedThisMonth } = reward;
  const { spendable } = usePointBalance();
  const obstacle = useOnline() ? obstacleTo(reward, spendable) : 'offline';
  const reason = obstacle ? t(`points.rewards.obstacles.${obstacle}`, { count: cost - spendable }) : undefined;

  return (
    <Card gap="md" testID="reward">
      <Column gap="xs">
        <AppText variant="subheading" level={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="muted">
            {description}
          </AppText>
        ) : null}
      </Column>
      <Row wrap gap="lg">
        <StatBlock label={t('points.rewards.cost')} value={t('points.amount', { count: cost })} />
        <StatBlock label={t('points.rewards.stock')} value={String(stock)} />
        {limitPerMonth !== null && (
          <StatBlock
            label={t('points.rewards.limit')}
            value={t('points.rewards.limitUsed', { used: redeemedThisMonth, limit: limitPerMonth })}
          />
        )}
      </Row>
      <Button
        variant="outlined"
        icon={obstacle ? undefined : 'gift-outline'}
        label={t('points.rewards.redeem')}
        detail={reason}
        spokenLabel={[t('points.rewards.redeemNamed', { title }), reason].filter(Boolean).join(', ')}
        busy={underWay === id}
        disabled={obstacle !== null || (underWay ?? id) !== id}
        onPress={() => onRedeem(id)}
      />
    </Card>
  );
}
