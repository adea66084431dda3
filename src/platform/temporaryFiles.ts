import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED = 'Shared';
/** Where this app, expo-print and the picture libraries put files, none of them encrypted. */
const FOLDERS = [SHARED, 'Print', 'ImagePicker', 'ImageManipulator'];

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};
export type FileType = keyof typeof TYPES;

/**
 * For when she leaves the screen that shared them, since Android's share sheet can return while the other app still
 * reads. It also runs at every launch, for an app that was killed first.
 */
export function removeTemporaryFiles(): void {
  for (const name of FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch {
      // This must not keep her from starting or signing out, and the next launch tries again.
    }
  }
}

/** On iOS this never settles if she picks an app and then cancels in it, so nothing may wait for it. */
export const shareFile = (uri: string, type: FileType): Promise<void> => shareAsync(uri, TYPES[type]);

/** Offers `text` as the file `name.type`, and settles as `shareFile` does. */
export async function shareText(name: string, type: FileType, text: string): Promise<void> {
  const file = new File(Paths.cache, SHARED, `${name}.${type}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareFile(file.uri, type);
}
