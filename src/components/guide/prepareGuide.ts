import { holdMediaOffline } from '@/platform/offlineMedia';
import { loadGuideChoices } from '@/store/guideChoices';

import { BUNDLED_MEDIA } from './bundledMedia';

/** The first screen has the network to itself for this long. */
const AFTER_LAUNCH_MS = 1500;

/** Recalls her choices and readies the guide for use without a connection. Returns the way to cancel. */
export function prepareGuide(): () => void {
  void loadGuideChoices();
  const files = Object.values(BUNDLED_MEDIA).flatMap((side) => Object.values(side));
  const timer = setTimeout(() => holdMediaOffline(files), AFTER_LAUNCH_MS);
  return () => clearTimeout(timer);
}
