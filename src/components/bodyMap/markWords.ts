import type { ParseKeys } from 'i18next';

import { t } from '@/i18n';
import { describeMark, type Lesion, type SideState } from '@/rules';

/** The key's `_reconstructed` or `_flat` wording where it has one, and otherwise its plain wording. */
export function wordingFor(state: SideState, key: ParseKeys): string {
  return t([`${key}_${state}` as ParseKeys, key]);
}

/** Such as "Right side, 10 o’clock, upper outer quadrant, midway out". */
export function markInWords(lesion: Pick<Lesion, 'side' | 'x' | 'y'>, state: SideState = 'natural'): string {
  const { side, hour, quadrant, distance, landmark } = describeMark(lesion);
  // At the centre of the clock there is no hour to give.
  const bearing = landmark === 'nipple' ? [] : [t('bodyMap.hour', { hour }), t(`bodyMap.quadrants.${quadrant}`)];
  return [t(`bodyMap.side.${side}`), ...bearing, wordingFor(state, `bodyMap.places.${landmark ?? distance}`)].join(
    ', ',
  );
}
