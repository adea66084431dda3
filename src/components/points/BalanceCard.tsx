import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import { usePointBalance } from '@/store/points';

import { signedAmount } from './entryInWords';

export function BalanceCard({ children }: { children?: ReactNode }): ReactElement {
  const { spendable, pending } = usePointBalance();
  return (
    <Card gap="md">
      <Row wrap gap="xl">
        <StatBlock large testID="balance" label={t('points.spendable')} value={String(spendable)} color="primary" />
        {pending > 0 && (
          <StatBlock
            large
            testID="pending-points"
            label={t('common.pending')}
            value={signedAmount(pending)}
            color="warning"
          />
        )}
      </Row>
      {pending > 0 && (
        <AppText variant="secondary" color="muted">
          {t('points.pendingNote')}
        </AppText>
      )}
      {children}
    </Card>
  );
}
