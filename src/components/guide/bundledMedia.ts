import type { Side } from '@/rules/types';
import type { ChapterId } from './chapters';

/** The files that `npm run media` draws. The bundler needs each path written out. */
export const BUNDLED_MEDIA: Record<Side, Record<ChapterId | 'video', number>> = {
  right: {
    video: require('../../../assets/videos/right.mp4'),
    lookArmsDown: require('../../../assets/steps/right/lookArmsDown.png'),
    lookArmsUp: require('../../../assets/steps/right/lookArmsUp.png'),
    lieDown: require('../../../assets/steps/right/lieDown.png'),
    fingerPads: require('../../../assets/steps/right/fingerPads.png'),
    pressure: require('../../../assets/steps/right/pressure.png'),
    pattern: require('../../../assets/steps/right/pattern.png'),
    wholeArea: require('../../../assets/steps/right/wholeArea.png'),
    armpit: require('../../../assets/steps/right/armpit.png'),
    nipple: require('../../../assets/steps/right/nipple.png'),
    upright: require('../../../assets/steps/right/upright.png'),
  },
  left: {
    video: require('../../../assets/videos/left.mp4'),
    lookArmsDown: require('../../../assets/steps/left/lookArmsDown.png'),
    lookArmsUp: require('../../../assets/steps/left/lookArmsUp.png'),
    lieDown: require('../../../assets/steps/left/lieDown.png'),
    fingerPads: require('../../../assets/steps/left/fingerPads.png'),
    pressure: require('../../../assets/steps/left/pressure.png'),
    pattern: require('../../../assets/steps/left/pattern.png'),
    wholeArea: require('../../../assets/steps/left/wholeArea.png'),
    armpit: require('../../../assets/steps/left/armpit.png'),
    nipple: require('../../../assets/steps/left/nipple.png'),
    upright: require('../../../assets/steps/left/upright.png'),
  },
};
