import { t } from '@/i18n';
import { describeMark, type Lesion, type SideState } from '@/rules';

/** Such as "Right side, 10 o’clock, upper outer quadrant, midway out". */
export function markInWords(lesion: Pick<Lesion, 'side' | 'x' | 'y'>, state: SideState = 'natural'): string {
  const { side, hour, quadrant, distance, landmark } = describeMark(lesion);
  // At the centre of the clock there is no hour to give.
  const bearing = landmark === 'nipple' ? [] : [t('bodyMap.hour', { hour }), t(`bodyMap.quadrants.${quadrant}`)];
  const place = landmark ?? distance;
  const nameless = state === 'flat' && (place === 'nipple' || place === 'near_nipple');
  return [
    t(`bodyMap.side.${side}`),
    ...bearing,
    t(`bodyMap.places.${nameless ? (`${place}_flat` as const) : place}`),
  ].join(', ');
}
