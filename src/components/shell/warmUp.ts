import { queryClient } from '@/api/connection';
import { BUNDLED_MEDIA } from '@/components/guide/bundledMedia';
import { PUBLISHED_VIDEOS } from '@/components/guide/usePublishedVideo';
import { holdMediaOffline } from '@/platform/offlineMedia';
/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate these at launch. */

/** Learns which videos to play before she gets to them, and readies the bundled ones for use without a connection. */
function prepareGuide(): void {
  void queryClient.prefetchQuery(PUBLISHED_VIDEOS);
  void holdMediaOffline(Object.values(BUNDLED_MEDIA).flatMap((side) => Object.values(side)));
}

/** In the order in which she is likely to need them. */
const CHORES = [
  () => require('react-native-gesture-handler'),
  () => require('@/components/check/StepContent'),
  () => require('@shopify/flash-list'),
  () => require('@/components/history/Trends'),
  () => require('@/components/report/ReportView'),
  prepareGuide,
];
/** Leaves room for a tap between any two. */
const PAUSE_MS = 50;

/** Readies the check, her history and a report while she looks at Home. Returns the way to cancel. */
export function warmUp(): () => void {
  const timers = CHORES.map((chore, index) => setTimeout(chore, index * PAUSE_MS));
  return () => timers.forEach(clearTimeout);
}
