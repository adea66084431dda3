import { Asset } from 'expo-asset';

const copies = new Map<number, string>();

async function hold(file: number): Promise<void> {
  const response = await fetch(Asset.fromModule(file).uri, { priority: 'low' });
  if (response.ok) copies.set(file, URL.createObjectURL(await response.blob()));
}

/** Copies bundled files into the page's memory one by one, so that they still show once the connection is gone. */
export async function holdMediaOffline(files: number[]): Promise<void> {
  // A file that cannot be fetched now is asked of the server when it is shown.
  for (const file of files) if (!copies.has(file)) await hold(file).catch(() => undefined);
}

export const mediaSource = (file: number): number | { uri: string } => ({
  uri: copies.get(file) ?? Asset.fromModule(file).uri,
});
