import { useQuery } from '@tanstack/react-query';

import { useOnline } from '@/api/connection';
import type { Side, Video } from '@/rules';
import { memberLink } from '@/store/member';

/** The video that the server publishes for this side, while the server can be reached. */
export function usePublishedVideo(side: Side): Video | undefined {
  const online = useOnline();
  const { data } = useQuery({ queryKey: ['videos'], queryFn: () => memberLink().api<Video[]>('/videos') });
  return online ? data?.find((video) => video.side === side) : undefined;
}
