import { queryOptions, useQuery } from '@tanstack/react-query';

import { useOnline } from '@/api/connection';
import type { Side, Video } from '@/rules';
import { memberLink } from '@/store/member';

const FRESH_FOR_MS = 15 * 60_000;

export const PUBLISHED_VIDEOS = queryOptions({
  queryKey: ['videos'],
  queryFn: () => memberLink().api<Video[]>('/videos'),
  staleTime: FRESH_FOR_MS,
});

/** The video that the server publishes for this side, while the server can be reached. */
export function usePublishedVideo(side: Side): Video | undefined {
  const online = useOnline();
  const { data } = useQuery(PUBLISHED_VIDEOS);
  return online ? data?.find((video) => video.side === side) : undefined;
}
