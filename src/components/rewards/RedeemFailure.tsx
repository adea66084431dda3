import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { isRefusal } from '@/sync/redemption';

import type { useRedeem } from './useRedeem';

/** Why her latest try came to nothing. */
export function RedeemFailure({ redeem }: { redeem: ReturnType<typeof useRedeem> }): ReactElement | null {
  if (!redeem.isError) return null;
  const { error, variables: wanted } = redeem;
  if (!isRefusal(error)) return <ErrorNotice error={error} onRetry={() => redeem.mutate(wanted)} />;
  return (
    <Notice
      alert
      tone="warning"
      title={t('points.outcome.unpaid.title', { title: wanted.title })}
      text={t('points.outcome.refused', { reason: t(`errors.${error.code}`) })}
      action={{ label: t('points.outcome.dismiss'), onPress: redeem.reset }}
    />
  );
}
