import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Receipt } from '@/components/rewards/Receipt';
import { Button } from '@/components/ui/Button';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { acknowledge, refreshRewards, useOpenRedemptions } from '@/store/redeeming';
import { useSavedList } from '@/store/savedLists';

export default function ReceiptScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { items, download } = useSavedList('redemptions');
  const redemption = items?.find((item) => item.id === id);
  const unseen = useOpenRedemptions().find((open) => redemption && open.redemptionId === id);

  useEffect(() => {
    if (!unseen) return;
    void acknowledge(unseen);
    refreshRewards();
  }, [unseen]);

  return (
    <Screen header={{ title: t('points.receipt.title') }} footer={<Button label={t('common.done')} onPress={goBack} />}>
      {redemption ? (
        <Receipt redemption={redemption} />
      ) : (
        <DownloadStatus download={download} offlineText={t('points.receipt.needsConnection')}>
          <EmptyState icon="receipt-outline" text={t('points.receipt.missing')} />
        </DownloadStatus>
      )}
    </Screen>
  );
}
