import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { atSize, inScheme, withLargeText } from './appearance';

const TALLEST = 5000;
const GAP = 16;

/** Runs in the page: how much taller it must be for nothing to scroll. */
function hiddenHeight(): number {
  const scrollers = [...document.querySelectorAll('*')].filter(
    (element) => /auto|scroll/.test(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((scroller) => scroller.scrollHeight - scroller.clientHeight));
}

async function wholeScreen(page: Page): Promise<Buffer> {
  const height = Math.min(TALLEST, page.viewportSize()!.height + (await page.evaluate(hiddenHeight)));
  return atSize(page, { height }, () => page.screenshot());
}

async function sideBySide(pictures: Buffer[]): Promise<Buffer> {
  return sharp(pictures, { join: { across: pictures.length, shim: GAP, background: 'grey', valign: 'top' } })
    .png()
    .toBuffer();
}

/** With SHOTS_DIR set, writes NAME-dark.png, NAME-light.png and NAME-large.png there, and all three as NAME.png. */
export async function shoot(page: Page, name: string): Promise<void> {
  const folder = process.env.SHOTS_DIR;
  if (!folder) return;
  const shots = {
    '-dark': await inScheme(page, 'dark', () => wholeScreen(page)),
    '-light': await inScheme(page, 'light', () => wholeScreen(page)),
    '-large': await inScheme(page, 'dark', () => withLargeText(page, () => wholeScreen(page))),
  };
  await mkdir(folder, { recursive: true });
  for (const [suffix, picture] of Object.entries({ ...shots, '': await sideBySide(Object.values(shots)) })) {
    await writeFile(path.join(folder, `${name}${suffix}.png`), picture);
  }
}
