import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
import { radius, space, useColors } from '@/theme';

import { StatusTag } from './StatusTag';

export function Receipt({ redemption }: { redemption: Redemption }): ReactElement {
  const { title, status, claimCode, howToCollect, createdAt } = redemption;
  const colors = useColors();
  const isLive = status === 'requested';
  const [wasLive] = useState(isLive);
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
        {isLive ? (
          <>
            <Column
              testID="claim-code"
              gap="xs"
              style={[styles.ticket, { borderColor: colors.primary, backgroundColor: colors.primaryTint }]}
            >
              <AppText variant="caption" centered>
                {t('points.receipt.claimCode')}
              </AppText>
              <AppText variant="title" centered selectable>
                {claimCode}
              </AppText>
            </Column>
            <Button variant="plain" icon="copy-outline" label={t('points.receipt.copy')} onPress={copy.mutate} />
            {copy.isError && <Notice tone="danger" icon="alert-circle" text={t('points.receipt.copyFailed')} alert />}
          </>
        ) : (
          <StatBlock label={t('points.receipt.spentCode')} value={claimCode} color="muted" />
        )}
      </Card>
      {isLive ? (
        <Section title={t('points.receipt.collect')} icon="gift-outline">
          <AppText selectable>{howToCollect || t('points.receipt.usualCollection')}</AppText>
        </Section>
      ) : (
        <Notice
          alert={wasLive}
          tone={status === 'fulfilled' ? 'success' : 'primary'}
          text={t(`points.receipt.${status}`, { cost })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingVertical: space.md, borderRadius: radius.md, borderWidth: 1, borderStyle: 'dashed' },
});
