/** Follows each sign other than a lump, side by side. */
import { fieldOfSign, reportedSigns, type ReportedSign } from '../check/types';
import { traceOn, trailFor, type Occasion, type Trail } from './trail';

/** What the first release's steps called each yes. */
const FIRST_RELEASE_NAMES = {
  newLump: 'new_lump',
  discharge: 'discharge',
  skinChange: 'skin_change',
  hotOrFever: 'hot_or_fever',
};

export function signTrails(occasions: Occasion[]): Trail[] {
  const trails = new Map<string, Trail>();
  const present = new Map<Trail, ReportedSign>();
  for (const occasion of occasions) {
    for (const answers of occasion.findings) {
      const { side, fluid, signOutcomes } = answers;
      const signs = reportedSigns(answers).filter((sign): boolean => sign !== 'lump');

      for (const [trail, sign] of present) {
        // A check that names its signs has asked about each one that its phone knew. It says nothing of the others.
        const saysGone = answers.signs ? signOutcomes?.[sign] === 'gone' : !answers[fieldOfSign(sign)];
        if (occasion.source !== 'check' || trail.side !== side || !saysGone) continue;
        trail.gone = { date: occasion.localDate, checkId: occasion.id };
        present.delete(trail);
      }

      for (const sign of signs) {
        const trail = trailFor(trails, { kind: sign, side });
        const outcome = signOutcomes?.[sign];
        trail.traces.push({
          ...traceOn(occasion, `${sign}:${side}`, outcome === 'gone' ? undefined : outcome),
          aliases: [[`${occasion.keyId}:${FIRST_RELEASE_NAMES[fieldOfSign(sign)]}:${side}`]],
          ...(trail.gone && { wasGone: trail.gone }),
          ...(sign === 'fluid' && fluid && { fluid }),
        });
        trail.gone = null;
        present.set(trail, sign);
      }
    }
  }
  return [...trails.values()];
}
