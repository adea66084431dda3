import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatBlock } from '@/components/ui/StatBlock';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { copyText } from '@/platform/clipboard';
import { localDateOf, type Redemption } from '@/rules';

import { StatusTag } from './StatusTag';

export function Receipt({ redemption }: { redemption: Redemption }): ReactElement {
  const { title, status, claimCode, howToCollect, createdAt } = redemption;
  const cost = t('points.amount', { count: redemption.cost });
  const copy = useMutation({
    mutationFn: () => copyText(claimCode),
    onSuccess: () => showToast(t('points.receipt.copied')),
  });

  return (
    <>
      <Card gap="md">
        <Column>
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
          <StatusTag status={status} />
        </Column>
        <Row wrap gap="lg">
          <StatBlock label={t('points.receipt.cost')} value={cost} />
          <StatBlock label={t('points.receipt.date')} value={formatDate(localDateOf(new Date(createdAt)))} />
        </Row>
        <StatBlock
          testID="claim-code"
          large={status === 'requested'}
          label={t('points.receipt.claimCode')}
          value={claimCode}
        />
        {status === 'requested' && (
          <Button variant="outlined" icon="copy-outline" label={t('points.receipt.copy')} onPress={copy.mutate} />
        )}
        {copy.isError && <Notice tone="danger" icon="alert-circle" text={t('points.receipt.copyFailed')} alert />}
      </Card>
      {status === 'requested' ? (
        <Section title={t('points.receipt.collect')} icon="gift-outline">
          <AppText selectable>{howToCollect}</AppText>
        </Section>
      ) : (
        <Notice tone={status === 'fulfilled' ? 'success' : 'primary'} text={t(`points.receipt.${status}`, { cost })} />
      )}
    </>
  );
}
