import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { useOpenFlags } from '@/store/flags';

import { ContactButton } from './ContactButton';
import { FindingList } from './FindingList';
import { flagLines } from './findingWords';

const LINES_SHOWN = 3;

export function RedFlagBanner(): ReactElement | null {
  const flags = useOpenFlags();
  const [foremost] = flags;
  if (!foremost) return null;

  const lines = flagLines(flags);
  const hidden = lines.length - LINES_SHOWN;
  const checkId = flags.find((flag) => flag.checkId && !flag.inDraft)?.checkId;
  const words = foremost.level === 'urgent' ? 'findings.advice.urgent' : 'findings.banner';

  return (
    <Notice tone="danger" title={t(`${words}.title`)} testID="red-flag-banner">
      <FindingList lines={lines.slice(0, LINES_SHOWN)} />
      {hidden > 0 && <AppText variant="secondary">{t('findings.more', { count: hidden })}</AppText>}
      <AppText variant="secondary">{t(`${words}.text`)}</AppText>
      <ContactButton />
      {checkId ? (
        <Button
          variant="plain"
          tone="danger"
          label={t('findings.banner.openReport')}
          onPress={() => router.push(`/report/${checkId}`)}
        />
      ) : null}
    </Notice>
  );
}
