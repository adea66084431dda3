import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SavedLists } from '@/db/documents';

import { memberLink, useMember } from './member';

type ListName = keyof SavedLists;

export async function downloadList<Name extends ListName>(name: Name): Promise<NonNullable<SavedLists[Name]>> {
  const { api, replica } = memberLink();
  const list = await api<NonNullable<SavedLists[Name]>>(`/${name}`);
  await replica.apply(({ documents }) =>
    JSON.stringify(documents[name]) === JSON.stringify(list) ? {} : { documents: { [name]: list } },
  );
  return list;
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
