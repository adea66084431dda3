import type { ReactElement } from 'react';

import { FindingList } from '@/components/findings/FindingList';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { levelOf, type ConcernName } from '@/rules';
import { useConcerns } from '@/store/concerns';
import { useProfile } from '@/store/member';

import { concernName } from './concernName';
import { adviceFor } from './concernWords';

interface ConcernAdviceProps {
  concerns: readonly ConcernName[];
  /** Left out, the advice is read aloud when it appears, as it should be while she answers. */
  silent?: boolean;
}

/** What was found and what to do, in one notice, urgent first. */
export function ConcernAdvice({ concerns, silent }: ConcernAdviceProps): ReactElement | null {
  const profile = useProfile();
  const [leading = [], others = []] = (['urgent', 'book'] as const)
    .map((level) => concerns.filter(({ kind }) => levelOf(kind) === level).map((one) => concernName(one, profile)))
    .filter((names) => names.length > 0)
    .map((names) => [...new Set(names)]);
  const { title, text } = adviceFor(concerns);
  useAnnouncement(silent || concerns.length === 0 ? null : [...leading, text].join('. '));
  if (concerns.length === 0) return null;

  return (
    <Notice tone="danger" title={title} alert={!silent} testID="concern-advice">
      <FindingList lines={leading.map((name) => ({ text: name }))} />
      <AppText variant="secondary">{text}</AppText>
      {others.length > 0 && (
        <>
          <AppText variant="secondary">{t('findings.advice.alsoMention')}</AppText>
          <FindingList lines={others.map((name) => ({ text: name }))} />
        </>
      )}
    </Notice>
  );
}

/** For a screen of general reading, which must not seem to answer what still needs a clinician. */
export function StandingAdvice(): ReactElement {
  return <ConcernAdvice concerns={useConcerns().filter(({ state }) => state === 'act')} silent />;
}
