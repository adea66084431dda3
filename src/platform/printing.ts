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

/** Null where there is no share sheet. `name` goes into a URI unescaped. The file stays until `removePdfs`. */
export const sharePdf: ((html: string, name: string) => Promise<void>) | null = async (html, name) => {
  removePdfs();
  const file = new File((await printToFileAsync({ html, margins })).uri);
  file.rename(`${name}.pdf`);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
};
