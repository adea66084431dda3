import { removeTemporaryFiles } from './temporaryFiles';

/** expo-print would print the app's own page. The frame outlasts the call, as some browsers print after it returns. */
export async function printPage(html: string): Promise<void> {
  removeTemporaryFiles();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser saves a PDF from its print dialog. */
export const pdfSharing = null;
