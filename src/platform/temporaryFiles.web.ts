import type { FileType } from './temporaryFiles';

const downloads: string[] = [];

/** A page writes no file, but it holds what was downloaded, and what was printed in a frame. */
export function removeTemporaryFiles(): void {
  downloads.splice(0).forEach((address) => URL.revokeObjectURL(address));
  document.querySelector('iframe[srcdoc]')?.remove();
}

/** A browser has no share sheet, so it saves the file. */
export async function shareText(name: string, type: FileType, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text]));
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: `${name}.${type}` }).click();
}
