import type { Side } from '@/rules';

import { inSequence, type ChapterId } from './chapters';

/** Paths on the body map's figure. An area may run over the figure's edge, which trims it. */
interface FeltRegion {
  area: string;
  /** The way that her fingers take through it. */
  route: string;
}

interface CuePlan {
  seconds: number;
  /** Lit while she feels it. */
  region?: FeltRegion;
  /** The video's picture of a pose that the figure cannot take. */
  still?: ChapterId;
  /** It covers both sides, so the second side leaves it out. */
  once?: boolean;
}

const ARMPIT: FeltRegion = {
  area: 'M60,330 C70,230 130,180 210,180 C300,180 362,246 362,330 C362,430 310,520 200,540 Z',
  route: 'M160,260 C210,210 300,240 310,320 C315,370 290,420 262,440 L220,315',
};

/** Three minutes of feeling, which is our choice: no source gives a figure. */
const PLAN = {
  lookArmsDown: { seconds: 15, still: 'lookArmsDown', once: true },
  lookArmsUp: { seconds: 10, still: 'lookArmsUp', once: true },
  lieDown: { seconds: 15, still: 'lieDown' },
  fingerPads: { seconds: 10, still: 'fingerPads' },
  collarbone: {
    seconds: 20,
    region: {
      area: 'M884,90 C800,80 720,60 660,30 L480,60 C430,110 400,180 392,250 C560,236 720,250 884,276 Z',
      route: 'M840,110 L490,125 L460,210 L850,215',
    },
  },
  upperInner: {
    seconds: 25,
    region: {
      area: 'M550,244 C660,246 770,258 884,276 L884,620 L690,620 C690,543 627,480 550,480 Z',
      route: 'M610,440 L610,340 C610,270 730,270 730,340 L730,530 C730,600 845,600 845,530 L845,320',
    },
  },
  lowerInner: {
    seconds: 25,
    region: {
      area: 'M690,620 L884,620 L884,850 C790,910 670,940 550,940 L550,760 C627,760 690,697 690,620 Z',
      route: 'M845,660 L845,800 C845,870 750,880 750,810 L750,720 C750,680 690,720 660,790 L610,890',
    },
  },
  lowerOuter: {
    seconds: 25,
    region: {
      area: 'M410,620 C410,697 473,760 550,760 L550,940 C440,940 340,910 240,850 L240,620 Z',
      route: 'M505,800 L505,860 C505,920 415,910 415,850 L400,760 L335,665',
    },
  },
  centre: {
    seconds: 20,
    region: {
      area: 'M410,620 C410,543 473,480 550,480 C627,480 690,543 690,620 C690,697 627,760 550,760 C473,760 410,697 410,620 Z',
      route: 'M550,700 C594,700 630,664 630,620 C630,576 594,540 550,540 C506,540 470,576 470,620 L550,620',
    },
  },
  upperOuter: {
    seconds: 35,
    region: {
      area: 'M550,244 L550,480 C473,480 410,543 410,620 L200,620 L200,540 C290,480 310,330 392,250 Z',
      route: 'M505,440 L505,330 C505,270 420,280 415,340 L385,540 C375,600 310,590 315,530 L340,420',
    },
  },
  armpit: { seconds: 15, region: ARMPIT },
  armpitLowered: { seconds: 15, region: ARMPIT, still: 'armpit' },
  done: { seconds: 0 },
} as const satisfies Record<string, CuePlan>;

export type Cue = CuePlan & { id: keyof typeof PLAN; startSeconds: number };

export function pacedCues(side: Side): Cue[] {
  const all = (Object.keys(PLAN) as Cue['id'][]).map((id): Omit<Cue, 'startSeconds'> => ({ id, ...PLAN[id] }));
  return inSequence(all.filter(({ once }) => side === 'right' || !once));
}
