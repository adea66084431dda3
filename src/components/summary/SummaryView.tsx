import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { copyText } from '@/platform/clipboard';
import { printPage, removePdfs, sharePdf } from '@/platform/printing';
import type { Report } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { buildSummary } from './buildSummary';
import { summaryHtml } from './summaryHtml';
import { SummaryPreview } from './SummaryPreview';
import { summaryText } from './summaryText';

export function SummaryView({ report }: { report: Report }): ReactElement {
  const history = useHistory();
  const today = useToday();
  const summary = useMemo(() => buildSummary(report, history, today), [report, history, today]);

  const send = useMutation({
    mutationFn: (deliver: NonNullable<typeof sharePdf>) => deliver(summaryHtml(summary), summary.fileName),
  });
  const copy = useMutation({
    mutationFn: () => copyText(summaryText(summary)),
    onSuccess: () => showToast(t('summary.copied')),
  });
  // Not sooner: Android's share sheet can return while the other app is still reading the file.
  useEffect(() => removePdfs, []);

  const share = sharePdf;
  const print = { icon: 'print-outline', onPress: () => send.mutate(printPage) } as const;
  return (
    <Screen
      header={{ title: t('summary.title') }}
      footer={
        share ? (
          <Button
            icon="share-outline"
            label={t('summary.share')}
            busy={send.isPending}
            onPress={() => send.mutate(share)}
          />
        ) : (
          <Button {...print} label={t('summary.printOrSave')} />
        )
      }
      top={
        (send.isError || copy.isError) && (
          <Notice
            tone="danger"
            icon="alert-circle"
            text={t(send.isError ? 'summary.pdfFailed' : 'summary.copyFailed')}
            alert
          />
        )
      }
    >
      <AppText variant="secondary" color="muted">
        {t('summary.intro')}
      </AppText>
      <Row wrap>
        {share && (
          <View style={styles.action}>
            <Button {...print} variant="outlined" label={t('summary.print')} disabled={send.isPending} />
          </View>
        )}
        <View style={styles.action}>
          <Button variant="outlined" icon="copy-outline" label={t('summary.copy')} onPress={() => copy.mutate()} />
        </View>
      </Row>
      <SummaryPreview summary={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
