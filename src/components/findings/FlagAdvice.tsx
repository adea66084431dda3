import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { RedFlag } from '@/rules';

import { FindingList } from './FindingList';
import { findingLines, type Finding } from './findingWords';

interface FlagAdviceProps {
  flags: readonly { level: RedFlag['level']; finding: Finding }[];
  /** Left out, the advice is read aloud when it appears, as it should be while she answers. */
  silent?: boolean;
}

/** What was found and what to do, in one notice, urgent first. */
export function FlagAdvice({ flags, silent }: FlagAdviceProps): ReactElement | null {
  const level = flags.some((flag) => flag.level === 'urgent') ? 'urgent' : 'book';
  const leading = findingLines(flags.filter((flag) => flag.level === level).map((flag) => flag.finding));
  const others = findingLines(flags.filter((flag) => flag.level !== level).map((flag) => flag.finding));
  const advice = t(`findings.advice.${level}.text`);
  useAnnouncement(silent || flags.length === 0 ? null : [...leading.map((line) => line.text), advice].join('. '));
  if (flags.length === 0) return null;

  return (
    <Notice tone="danger" title={t(`findings.advice.${level}.title`)} alert={!silent} testID="flag-advice">
      <FindingList lines={leading} />
      <AppText variant="secondary">{advice}</AppText>
      {others.length > 0 && (
        <>
          <AppText variant="secondary">{t('findings.advice.alsoMention')}</AppText>
          <FindingList lines={others} />
        </>
      )}
    </Notice>
  );
}
