import type { Side } from '@/rules';

import { inSequence, type ChapterId } from './chapters';

/** Paths on the body map's figure. An area may run over the figure's edge, which trims it. */
export interface FeltRegion {
  area: string;
  /** The way that her fingers take through it. */
  route: string;
}

interface CuePlan {
  seconds: number;
  /** Lit while she feels it. */
  region?: FeltRegion;
  /** The video's picture of how to stand or lie. */
  still?: ChapterId;
  /** It covers both sides, so the second side leaves it out. */
  once?: boolean;
}

const ARMPIT: FeltRegion = {
  area: 'M20,330 C50,210 130,160 220,160 C320,160 392,236 392,330 C392,440 330,530 200,540 Z',
  route: 'M160,250 L300,250 L210,340 L320,350 L260,450',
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
      area: 'M920,56 L612,56 L512,72 L462,54 C410,100 380,180 372,260 L920,260 Z',
      route: 'M840,110 L490,125 L460,210 L850,215',
    },
  },
  upperInner: {
    seconds: 25,
    region: {
      area: 'M550,260 L920,260 L920,620 L660,620 C660,559 611,510 550,510 Z',
      route: 'M620,460 L620,320 L740,320 L740,560 L860,560 L860,320',
    },
  },
  lowerInner: {
    seconds: 25,
    region: {
      area: 'M660,620 L920,620 L920,960 L550,960 L550,730 C611,730 660,681 660,620 Z',
      route: 'M860,680 L860,900 L740,900 L740,690 L620,780 L620,900',
    },
  },
  lowerOuter: {
    seconds: 25,
    region: {
      area: 'M440,620 C440,681 489,730 550,730 L550,960 L240,960 L240,620 Z',
      route: 'M495,780 L495,900 L405,900 L400,730 L340,670',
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
      area: 'M550,260 L550,510 C489,510 440,559 440,620 L200,620 L200,540 C270,480 300,340 372,260 Z',
      route: 'M495,455 L495,320 L405,320 L390,560 L320,560 L335,440',
    },
  },
  armpit: { seconds: 15, region: ARMPIT },
  armpitLowered: { seconds: 15, region: ARMPIT },
  done: { seconds: 0 },
} as const satisfies Record<string, CuePlan>;

export type Cue = CuePlan & { id: keyof typeof PLAN; startSeconds: number };

export function pacedCues(side: Side): Cue[] {
  const all = (Object.keys(PLAN) as Cue['id'][]).map((id): Omit<Cue, 'startSeconds'> => ({ id, ...PLAN[id] }));
  return inSequence(all.filter(({ once }) => side === 'right' || !once));
}
