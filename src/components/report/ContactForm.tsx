import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { FindingList } from '@/components/findings/FindingList';
import { flagLines } from '@/components/findings/findingWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { flagsClosedOn, isLocalDate, type LocalDate, type RedFlag } from '@/rules';
import { useOpenFlags } from '@/store/flags';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';
import { recordContact } from '@/replica/edits';

function dateError(date: string | null, flags: RedFlag[], today: LocalDate): string | undefined {
  if (!isLocalDate(date)) return t('report.contact.errors.missing');
  if (date > today) return t('report.contact.errors.future');
  if (flagsClosedOn(date, flags, today).length > 0) return undefined;
  const earliest = flags.reduce((first, flag) => (flag.date < first ? flag.date : first), today);
  return t('report.contact.errors.early', { date: formatDate(earliest) });
}

export function ContactForm(): ReactElement {
  const today = useToday();
  // Fixed on opening, so that a flag arriving from her other phone is not closed unseen.
  const [flags] = useState(useOpenFlags());
  const [date, setDate] = useState<string | null>(today);
  const [submitted, setSubmitted] = useState(false);
  const header = { title: t('report.contact.title'), modal: true };

  const error = dateError(date, flags, today);
  const closing = date && !error ? flagsClosedOn(date, flags, today) : flags;
  const staying = flags.filter((flag) => !closing.includes(flag));
  const save = useMutation({
    mutationFn: (day: LocalDate) =>
      saveEdit(
        recordContact(
          day,
          closing.map((flag) => flag.key),
        ),
      ),
    onSuccess: () => {
      showToast(t('report.contact.saved'));
      goBack();
    },
  });
  const submit = (): void => {
    setSubmitted(true);
    if (date && !error) save.mutate(date);
  };

  if (flags.length === 0) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState icon="flag-outline" text={t('report.contact.nothingOpen')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button icon="checkmark" label={t('common.save')} busy={save.isPending || save.isSuccess} onPress={submit} />
      }
    >
      <ErrorNotice error={save.error} onRetry={submit} />
      <AppText>{t('report.contact.intro')}</AppText>
      <DateField
        label={t('report.contact.date')}
        value={date}
        latest={today}
        error={submitted ? error : undefined}
        onChange={setDate}
      />
      <Card testID="closing-flags">
        <AppText bold level={2}>
          {t('report.contact.closes')}
        </AppText>
        <FindingList lines={flagLines(closing)} />
        <AppText variant="secondary" color="muted">
          {t('report.contact.afterwards')}
        </AppText>
      </Card>
      {staying.length > 0 && (
        <Notice tone="danger" icon="flag" title={t('report.contact.staysOpen')} testID="staying-flags">
          <FindingList lines={flagLines(staying)} />
        </Notice>
      )}
    </Screen>
  );
}
