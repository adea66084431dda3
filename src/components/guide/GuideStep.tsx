import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { keepScreenAwake } from '@/platform/keepAwake';
import type { Side } from '@/rules';
import { chooseGuide, closeVoiceQuestion, useGuideChoices, type GuideChoices } from '@/store/guideChoices';
import { useProfile } from '@/store/member';

import { GuideVideo } from './GuideVideo';
import { IllustratedSteps } from './IllustratedSteps';
import { PacedGuide } from './PacedGuide';
import { useInFront } from './useInFront';
import { guideNotes } from './wording';

const FORMATS = ['paced', 'video', 'text'] as const;

/** Teaches the check of one side. It goes inside a scrolling screen, and never holds her back from going on. */
export function GuideStep({ side }: { side: Side }): ReactElement {
  const profile = useProfile();
  const chosenFormat = useGuideChoices((choices) => choices.format);
  const [videoFailed, setVideoFailed] = useState(false);
  const showText = useCallback(() => setVideoFailed(true), []);
  const inFront = useInFront();

  // A browser drops the lock when its tab is hidden, so it is taken again on each return.
  useEffect(() => (inFront ? keepScreenAwake() : undefined), [inFront]);
  useEffect(() => closeVoiceQuestion, []);

  function chooseFormat(next: GuideChoices['format']): void {
    setVideoFailed(false);
    chooseGuide({ format: next });
  }

  const state = profile[`${side}SideState`];
  const format = videoFailed ? 'text' : chosenFormat;
  const notes = guideNotes(profile, state).map((note) => <Notice key={note} text={note} />);

  return (
    <Column gap="md">
      {format === 'paced' && <PacedGuide key={side} side={side} state={state} />}
      {format === 'video' && <GuideVideo key={side} side={side} state={state} onFailure={showText} />}
      <ChoiceChips
        label={t('guide.format.label')}
        choices={FORMATS.map((value) => ({ value, label: t(`guide.format.${value}`) }))}
        value={format}
        onChange={chooseFormat}
      />
      {videoFailed && <Notice alert tone="warning" text={t('guide.videoFailed')} />}
      {notes}
      {format === 'text' && <IllustratedSteps side={side} state={state} />}
    </Column>
  );
}
