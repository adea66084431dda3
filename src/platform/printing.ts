import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN } from './page';

/** For iOS. Android takes its margins from the page's own style. */
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** Removes every PDF that expo-print has written, since they are not encrypted. */
export function removePdfs(): void {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS rejects when she closes the print sheet.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

interface PdfSharing {
  /** Resolves to the file's URI, in which `name` is not escaped. The file stays until `removePdfs`. */
  make: (html: string, name: string) => Promise<string>;
  /** On iOS this never settles if she picks an app and then cancels in it, so nothing may wait for it. */
  share: (uri: string) => Promise<void>;
}

/** Null where there is no share sheet. */
export const pdfSharing: PdfSharing | null = {
  async make(html, name) {
    removePdfs();
    const file = new File((await printToFileAsync({ html, margins })).uri);
    file.rename(`${name}.pdf`);
    return file.uri;
  },
  share: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
