import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BalanceCard } from '@/components/points/BalanceCard';
import { EarnMore } from '@/components/points/EarnMore';
import { Ledger } from '@/components/points/Ledger';
import { NextReward } from '@/components/points/NextReward';
import { RedemptionNotices } from '@/components/rewards/RedemptionNotices';
import { SyncNotice } from '@/components/shell/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function PointsScreen(): ReactElement {
  return (
    <Screen header={{ title: t('points.title') }} list>
      <Ledger>
        <SyncNotice />
        <RedemptionNotices />
        <BalanceCard>
          <NextReward />
          <Button icon="gift-outline" label={t('points.rewards.open')} onPress={() => router.push('/rewards')} />
        </BalanceCard>
        <EarnMore />
      </Ledger>
    </Screen>
  );
}
