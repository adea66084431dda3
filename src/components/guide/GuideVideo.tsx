import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { t } from '@/i18n';
import { mediaSource } from '@/platform/offlineMedia';
import type { Side, SideState, Video } from '@/rules';

import { BUNDLED_MEDIA } from './bundledMedia';
import { GuidePlayer } from './GuidePlayer';
import { StepPicture } from './StepPicture';
import { usePlayback } from './usePlayback';
import { usePublishedVideo } from './usePublishedVideo';
import { VideoSurface } from './VideoSurface';
import { guideSteps, publishedSteps } from './wording';

const AFTER_FIRST_PAINT_MS = 120;

interface GuideVideoProps {
  side: Side;
  state: SideState;
  /** Not even the bundled video will play. */
  onFailure: () => void;
}

/** Plays the bundled video at once. The server's takes over if it is ready within the first step, until it stalls. */
export function GuideVideo({ side, state, onFailure }: GuideVideoProps): ReactElement {
  const offered = usePublishedVideo(side);
  const [published, setPublished] = useState<Video | null>(null);
  const [bundledOnly, setBundledOnly] = useState(false);
  // The first source stays: a copy that arrives later must not restart the video.
  const [bundled, setBundled] = useState<ReturnType<typeof mediaSource> | null>(null);

  const steps = published ? publishedSteps(published) : guideSteps(side, state);
  const player = usePlayback(steps, !useReducedMotion());
  const { playback, send, moving, reach } = player;
  const pause = useCallback(() => send({ type: 'pause' }), [send]);

  if (!published && !bundledOnly && playback.step > 0) setBundledOnly(true);

  // A player is slow to create, and the step must show at once.
  useEffect(() => {
    const timer = setTimeout(() => setBundled(mediaSource(BUNDLED_MEDIA[side].video)), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [side]);

  function takeOver(video: Video): void {
    setPublished(video);
    send({ type: 'restart', steps: publishedSteps(video) });
  }

  const fallBack = useCallback(() => {
    setBundledOnly(true);
    setPublished(null);
    if (published) send({ type: 'restart', steps: guideSteps(side, state) });
  }, [published, send, side, state]);

  const candidate = bundledOnly ? undefined : (published ?? offered);
  const controls = {
    moving,
    jump: playback.jump,
    onPosition: reach,
    onEnd: () => send({ type: 'ended' }),
    onRefused: pause,
  };
  return (
    <GuidePlayer
      player={player}
      steps={steps}
      label={t('guide.videoLabel', { side: t(`guide.sides.${side}`) })}
      mirrored={!published}
      stage={() => (
        <>
          {!published && <StepPicture side={side} chapter="lookArmsDown" />}
          {!published && bundled && <VideoSurface source={bundled} onFailure={onFailure} {...controls} />}
          {candidate && bundled && (
            <VideoSurface
              key={candidate.id}
              source={{ uri: candidate.url }}
              standingBy={!published}
              onReady={() => takeOver(candidate)}
              onFailure={fallBack}
              onStall={fallBack}
              {...controls}
            />
          )}
        </>
      )}
    />
  );
}
