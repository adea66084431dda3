import { useEffect, useRef, type ReactElement } from 'react';

import { FramedFigure, useOtherSideState } from '@/components/bodyMap/BodyMap';
import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { t } from '@/i18n';
import { vibrate } from '@/platform/vibration';
import type { Side, SideState } from '@/rules';

import { FingerPads } from './FingerPads';
import { GuidePlayer } from './GuidePlayer';
import { pacedCues } from './pacedCues';
import { pacedDrawing } from './pacedDrawing';
import { StepPicture } from './StepPicture';
import { usePlayback } from './usePlayback';
import { pacedSteps } from './wording';

interface PacedGuideProps {
  side: Side;
  state: SideState;
}

interface PacedFigureProps extends PacedGuideProps {
  step: number;
  moving: boolean;
  size: number;
}

function PacedFigure({ side, state, step, moving, size }: PacedFigureProps): ReactElement {
  const otherState = useOtherSideState(side);
  const reducedMotion = useReducedMotion();
  const cuesSoFar = pacedCues(side).slice(0, step + 1);
  const cue = cuesSoFar[step];

  // The video's woman has two breasts, so a flat side keeps its own figure throughout.
  if (cue?.still && state !== 'flat') return <StepPicture side={side} chapter={cue.still} />;
  return (
    <>
      <FramedFigure drawing={pacedDrawing(side, state, otherState, cuesSoFar)} />
      {cue?.region && !reducedMotion && (
        <FingerPads side={side} route={cue.region.route} seconds={cue.seconds} moving={moving} stageSize={size} />
      )}
    </>
  );
}

/** Takes her over one side region by region, at the pace of a real check, with no need to touch the phone. */
export function PacedGuide({ side, state }: PacedGuideProps): ReactElement {
  const steps = pacedSteps(side, state);
  const player = usePlayback(steps, true);
  const { playback, send, moving, reach } = player;
  const { step, seconds, status, jump } = playback;
  const length = steps.at(-1)?.startSeconds ?? 0;

  useEffect(() => {
    if (!moving) return undefined;
    if (seconds >= length && step === steps.length - 1) return send({ type: 'ended' });
    const tick = setTimeout(() => reach(seconds + 1), 1000);
    return () => clearTimeout(tick);
  }, [moving, seconds, step, steps.length, length, reach, send]);

  const feltStep = useRef(step);
  useEffect(() => {
    if (step !== feltStep.current && status === 'playing') vibrate();
    feltStep.current = step;
  }, [step, status]);

  return (
    <GuidePlayer
      player={player}
      steps={steps}
      length={length}
      label={t(`bodyMap.views.mirror.${side}`)}
      mirrored
      stage={(size) => (
        <PacedFigure key={`${step} ${jump.count}`} side={side} state={state} step={step} moving={moving} size={size} />
      )}
    />
  );
}
