import type { Page } from '@playwright/test';

/** On the picture screen: opens the browser's file chooser and gives it this file, or none. */
export async function chooseFile(page: Page, buffer: Buffer | null, name = 'photo.jpg'): Promise<void> {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) photo/ }).click();
  const chooser = await opening;
  if (buffer) await chooser.setFiles({ name, mimeType: '', buffer });
  else await chooser.element().dispatchEvent('cancel');
}

/** Keeps the bytes of each picture as it leaves the page. Call it before the app loads. */
export async function watchUploads(page: Page): Promise<Buffer[]> {
  const uploads: Buffer[] = [];
  // Chromium does not tell a test what a form's file holds.
  await page.exposeFunction('noteUpload', (bytes: number[]) => void uploads.push(Buffer.from(bytes)));
  await page.addInitScript(`{
    const send = fetch;
    fetch = async (address, request) => {
      const file = request?.body instanceof FormData && request.body.get('file');
      if (file) await noteUpload([...new Uint8Array(await file.arrayBuffer())]);
      return send(address, request);
    };
  }`);
  return uploads;
}
