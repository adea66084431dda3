import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SavedLists } from '@/db/documents';
import { timeZone } from '@/platform/stamps';
import { pullList } from '@/sync/lists';

import { memberLink, useMember } from './member';

type ListName = keyof SavedLists;

export async function downloadList<Name extends ListName>(name: Name): Promise<NonNullable<SavedLists[Name]>> {
  const { api, replica } = memberLink();
  // A reward's monthly limit runs by her own calendar.
  return pullList(replica, api, name, name === 'rewards' ? `?timeZone=${encodeURIComponent(timeZone())}` : '');
}

export interface SavedList<Name extends ListName> {
  /** Null until the first download. */
  items: SavedLists[Name];
  download: UseQueryResult<unknown>;
}

/** One of the server's lists: shown from the phone's copy, and refreshed when it can be. Its query key is `[name]`. */
export function useSavedList<Name extends ListName>(name: Name): SavedList<Name> {
  const items = useMember((snapshot): SavedLists[Name] => snapshot.documents[name]);
  return { items, download: useQuery({ queryKey: [name], queryFn: () => downloadList(name) }) };
}
