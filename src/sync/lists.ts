import type { ApiClient } from '@/api/client';
import type { SavedLists } from '@/db/documents';
import type { Replica } from '@/replica/replica';

/** Downloads one of the server's lists, and keeps it for use offline. */
export async function pullList<Name extends keyof SavedLists>(
  replica: Replica,
  api: ApiClient,
  name: Name,
  query = '',
): Promise<NonNullable<SavedLists[Name]>> {
  const list = await api<NonNullable<SavedLists[Name]>>(`/${name}${query}`);
  await replica.apply(({ documents }) =>
    JSON.stringify(documents[name]) === JSON.stringify(list) ? {} : { documents: { [name]: list } },
  );
  return list;
}
