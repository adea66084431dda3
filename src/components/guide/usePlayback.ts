import { useEffect, useReducer, useState, type Dispatch } from 'react';

import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { t } from '@/i18n';
import { speak } from '@/platform/speech';

import { advancePlayback, startPlayback, type Playback, type PlaybackEvent } from './playback';
import { useInFront } from './useInFront';
import type { Step } from './wording';

interface PlaybackControl {
  playback: Playback;
  send: Dispatch<PlaybackEvent>;
  /** Playing, and not waiting for the voice. */
  moving: boolean;
  voiceFailed: boolean;
}

export function usePlayback(steps: Step[], voiceOn: boolean): PlaybackControl {
  const reducedMotion = useReducedMotion();
  const [playback, send] = useReducer(advancePlayback, steps, (all) =>
    startPlayback(
      all.map(({ startSeconds }) => startSeconds),
      !reducedMotion,
    ),
  );
  const [voiceFailed, setVoiceFailed] = useState(false);
  const inFront = useInFront();

  useEffect(() => {
    if (reducedMotion) send({ type: 'pause' });
  }, [reducedMotion]);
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
    moving: playback.status === 'playing' && !(reading && playback.atStepEnd),
    voiceFailed: voiceOn && voiceFailed,
  };
}
