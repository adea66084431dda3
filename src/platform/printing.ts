import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { PAGE_MARGIN } from './page';
import { removeTemporaryFiles, shareFile } from './temporaryFiles';

/** For iOS. Android takes its margins from the page's own style. */
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS rejects when she closes the print sheet.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

interface PdfSharing {
  /** Resolves to the file's URI, in which `name` is not escaped. The file stays until `removeTemporaryFiles`. */
  make: (html: string, name: string) => Promise<string>;
  /** Settles as `shareFile` does. */
  share: (uri: string) => Promise<void>;
}

/** Null where there is no share sheet. */
export const pdfSharing: PdfSharing | null = {
  async make(html, name) {
    removeTemporaryFiles();
    const file = new File((await printToFileAsync({ html, margins })).uri);
    file.rename(`${name}.pdf`);
    return file.uri;
  },
  share: (uri) => shareFile(uri, 'pdf'),
};
