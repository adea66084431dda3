import { queryClient } from '@/api/connection';
import { holdMediaOffline } from '@/platform/offlineMedia';

import { BUNDLED_MEDIA } from './bundledMedia';
import { PUBLISHED_VIDEOS } from './usePublishedVideo';

/** Learns which videos to play before she gets to them, and readies the bundled ones for use without a connection. */
export function prepareGuide(): void {
  void queryClient.prefetchQuery(PUBLISHED_VIDEOS);
  void holdMediaOffline(Object.values(BUNDLED_MEDIA).flatMap((side) => Object.values(side)));
}
