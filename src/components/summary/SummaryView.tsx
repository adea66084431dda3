import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { copyText } from '@/platform/clipboard';
import { pdfSharing, printPage } from '@/platform/printing';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import { NOTE_CHOICES, readHandover, type NoteChoice } from '@/rules/concerns/handover';
import { useConcerns } from '@/store/concerns';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { buildSummary } from './buildSummary';
import { summaryHtml } from './summaryHtml';
import { SummaryPreview } from './SummaryPreview';
import { summaryText } from './summaryText';

export function SummaryView(): ReactElement {
  const history = useHistory();
  const today = useToday();
  const concerns = useConcerns();
  const [notes, setNotes] = useState<NoteChoice>('latest');
  const handover = readHandover(history, concerns, today, notes);
  const summary = buildSummary(handover, history, today);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<'pdfFailed' | 'copyFailed' | null>(null);
  // Not sooner: Android's share sheet can return while the other app is still reading the file.
  useEffect(() => removeTemporaryFiles, []);

  const attempt = (failed: NonNullable<typeof failure>, action: () => Promise<void>) => (): void => {
    setFailure(null);
    setBusy(true);
    action()
      .catch(() => setFailure(failed))
      .finally(() => setBusy(false));
  };
  const print = attempt('pdfFailed', () => printPage(summaryHtml(summary)));
  const share = attempt('pdfFailed', async () => {
    const uri = await pdfSharing?.make(summaryHtml(summary), summary.fileName);
    setBusy(false);
    if (uri) await pdfSharing?.share(uri);
  });
  const copy = attempt('copyFailed', async () => {
    await copyText(summaryText(summary));
    showToast(t('summary.copied'));
  });

  return (
    <Screen
      header={{ title: t('summary.title') }}
      top={failure && <Notice tone="danger" icon="alert-circle" text={t(`summary.${failure}`)} alert />}
      footer={
        pdfSharing ? (
          <Button icon="share-outline" label={t('summary.share')} busy={busy} onPress={share} />
        ) : (
          <Button icon="print-outline" label={t('summary.printOrSave')} onPress={print} />
        )
      }
    >
      <AppText variant="secondary" color="muted">
        {t('summary.intro')}
      </AppText>
      <Row wrap>
        {pdfSharing && (
          <View style={styles.action}>
            <Button
              variant="outlined"
              icon="print-outline"
              label={t('summary.print')}
              disabled={busy}
              onPress={print}
            />
          </View>
        )}
        <View style={styles.action}>
          <Button variant="outlined" icon="copy-outline" label={t('summary.copy')} onPress={copy} />
        </View>
      </Row>
      {handover.hasNotes && (
        <ChoiceGroup
          label={t('summary.dayNotes.label')}
          choices={NOTE_CHOICES.map((value) => ({ value, label: t(`summary.dayNotes.${value}`) }))}
          value={notes}
          onChange={setNotes}
        />
      )}
      <SummaryPreview summary={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
