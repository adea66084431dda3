/** Keeps a guide's picture, its caption and the voice on the same step. */
export interface Playback {
  /** When each step starts, in seconds. */
  starts: number[];
  step: number;
  /** Whole seconds from the start. */
  seconds: number;
  status: 'playing' | 'paused' | 'finished';
  /** The step's sentence is to be read now, was cut short by a pause, or needs no more reading. */
  sentence: 'due' | 'interrupted' | 'done';
  /** The guide has reached the end of the step, and waits there while the sentence is due. */
  atStepEnd: boolean;
  /** Where the guide was last sent. Each jump is counted, even one to the same place. */
  jump: { seconds: number; count: number };
}

type Steps = { startSeconds: number }[];

export type PlaybackEvent =
  | { type: 'play' | 'pause' | 'ended' | 'sentenceEnded' }
  | { type: 'restart'; steps: Steps }
  | { type: 'goTo'; step: number }
  | { type: 'reached'; seconds: number; voiceOn: boolean };

// A browser reports the position four times a second, so the wait has to begin a little early.
const WAIT_AHEAD_SECONDS = 0.4;

export function startPlayback(steps: Steps, playing: boolean): Playback {
  const paused: Playback = {
    starts: steps.map(({ startSeconds }) => startSeconds),
    step: 0,
    seconds: 0,
    status: 'paused',
    sentence: 'interrupted',
    atStepEnd: false,
    jump: { seconds: 0, count: 0 },
  };
  return playing ? advancePlayback(paused, { type: 'play' }) : paused;
}

function goTo(playback: Playback, step: number): Playback {
  const seconds = playback.starts[step];
  if (seconds === undefined) return playback;
  const status = playback.status === 'finished' ? 'paused' : playback.status;
  const jump = { seconds, count: playback.jump.count + 1 };
  return { ...playback, step, seconds, status, sentence: 'due', atStepEnd: false, jump };
}

function reached(playback: Playback, seconds: number, voiceOn: boolean): Playback {
  const nextStart = playback.starts[playback.step + 1];
  if (playback.status !== 'playing' || nextStart === undefined) return playback;
  if (voiceOn && playback.sentence === 'due') {
    return !playback.atStepEnd && seconds >= nextStart - WAIT_AHEAD_SECONDS
      ? { ...playback, atStepEnd: true }
      : playback;
  }
  if (seconds < nextStart) return playback;
  const step = playback.starts.filter((start) => start <= seconds).length - 1;
  return { ...playback, step, sentence: 'due', atStepEnd: false };
}

export function advancePlayback(playback: Playback, event: PlaybackEvent): Playback {
  const { status, sentence } = playback;
  switch (event.type) {
    case 'play':
      if (status === 'finished') return { ...goTo(playback, 0), status: 'playing' };
      return { ...playback, status: 'playing', sentence: sentence === 'done' ? 'done' : 'due' };
    case 'pause':
      return {
        ...playback,
        status: status === 'finished' ? status : 'paused',
        sentence: sentence === 'done' ? 'done' : 'interrupted',
      };
    case 'goTo':
      return goTo(playback, event.step);
    case 'restart':
      return startPlayback(event.steps, status === 'playing');
    case 'reached': {
      const seconds = Math.floor(event.seconds);
      return reached(seconds === playback.seconds ? playback : { ...playback, seconds }, event.seconds, event.voiceOn);
    }
    case 'ended':
      return status === 'playing' ? { ...playback, status: 'finished' } : playback;
    case 'sentenceEnded':
      return { ...playback, sentence: 'done' };
  }
}
