import type { ParseKeys } from 'i18next';

import { t } from '@/i18n';
import { describeMark, type Landmark, type Lesion, type SideState } from '@/rules';

type Place = Pick<Lesion, 'side' | 'x' | 'y'>;

/** The key's `_reconstructed` or `_flat` wording where it has one, and otherwise its plain wording. */
export function wordingFor(state: SideState, key: ParseKeys): string {
  return t([`${key}_${state}` as ParseKeys, key]);
}

/** Such as "Upper, toward the armpit". */
export function placeInWords(mark: Place, state: SideState = 'natural'): string {
  const { landmark, quadrant } = describeMark(mark);
  return wordingFor(state, `bodyMap.places.${landmark ?? quadrant}`);
}

/** These run along the breast's edge, so an hour says where in them. */
const BY_THE_CLOCK: Landmark[] = ['upper_chest', 'below_breast'];

/** Such as "Right side, 10 o’clock, upper outer quadrant, midway out". Only the breast itself has quadrants. */
export function markForClinician(mark: Place, state: SideState = 'natural'): string {
  const { side, hour, quadrant, distance, landmark } = describeMark(mark);
  return [
    t(`bodyMap.side.${side}`),
    (!landmark || BY_THE_CLOCK.includes(landmark)) && t('bodyMap.clinical.hour', { hour }),
    !landmark && t(`bodyMap.clinical.${quadrant}`),
    wordingFor(state, `bodyMap.clinical.${landmark ?? distance}`),
  ]
    .filter(Boolean)
    .join(', ');
}
