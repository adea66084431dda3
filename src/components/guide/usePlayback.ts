import { useCallback, useEffect, useReducer, useState, type Dispatch } from 'react';

import { t } from '@/i18n';
import { speak } from '@/platform/speech';
import { useGuideChoices } from '@/store/guideChoices';

import { advancePlayback, startPlayback, type Playback, type PlaybackEvent } from './playback';
import { useInFront } from './useInFront';
import type { Step } from './wording';

export interface Player {
  playback: Playback;
  send: Dispatch<PlaybackEvent>;
  /** For the video, or the clock, to say how far it has come. */
  reach: (seconds: number) => void;
  /** Playing, and not waiting for the voice. */
  moving: boolean;
  voiceOn: boolean;
  voiceFailed: boolean;
}

export function usePlayback(steps: Step[], playsByItself: boolean): Player {
  const voiceOn = useGuideChoices((choices) => choices.voiceOn === true);
  const [playback, send] = useReducer(advancePlayback, steps, (all) => startPlayback(all, playsByItself));
  const reach = useCallback((seconds: number) => send({ type: 'reached', seconds, voiceOn }), [voiceOn]);
  const [voiceFailed, setVoiceFailed] = useState(false);
  const inFront = useInFront();

  useEffect(() => {
    if (!playsByItself) send({ type: 'pause' });
  }, [playsByItself]);
  useEffect(() => {
    if (!inFront) send({ type: 'pause' });
  }, [inFront]);

  const { title = '', caption = '' } = steps[playback.step] ?? {};
  const reading = voiceOn && playback.sentence === 'due';
  // Each jump starts the sentence afresh, also when Repeat keeps her on the same step.
  useEffect(() => {
    if (!reading) return undefined;
    return speak(t('guide.spoken', { title, caption }), t('guide.voiceLanguage'), (wasRead) => {
      setVoiceFailed(!wasRead);
      send({ type: 'sentenceEnded' });
    });
  }, [reading, title, caption, playback.step, playback.jump]);

  return {
    playback,
    send,
    reach,
    voiceOn,
    moving: playback.status === 'playing' && !(reading && playback.atStepEnd),
    voiceFailed: voiceOn && voiceFailed,
  };
}
