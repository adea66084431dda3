import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { everythingAtOnce } from '../testing/stories';
import { aLumpOverAYear, fiveConcerns, noticedBeforeAnyCheck } from '../testing/visits';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { memberWith, press, shown } from './support/report';

test.beforeEach(async ({ page, setClock }) => {
  await setClock('2027-08-10T09:00:00Z');
  await page.addInitScript(() => {
    if (window !== top) addEventListener('beforeprint', () => console.log('beforeprint'));
  });
});

/** Presses Print, and returns the frame that asked the browser to print. */
async function print(page: Page) {
  const printing = page.waitForEvent('console', (message) => message.text() === 'beforeprint');
  await press(page, 'Print or save as PDF');
  await printing;
  return page.frames()[1]!;
}

async function sheetsOfPaper(page: Page, html: string, name: string) {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const sheets = [];
  for (const format of ['A4', 'Letter']) {
    const pdf = await paper.pdf({ format });
    if (process.env.SHOTS_DIR) await writeFile(`${process.env.SHOTS_DIR}/${name}-${format}.pdf`, pdf);
    sheets.push(pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length);
  }
  return sheets;
}

test('a lump’s year prints on one page, and copies as text', async ({ page, api, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const member = await memberWith(api, aLumpOverAYear());
  await signIn(page, member, '/summary');
  await expect(shown(page, 'summary-preview')).toContainText('First noticed 8 Aug 2026');
  expect(page.frames()).toHaveLength(1);
  await auditScreen(page);
  await shoot(page, 'summary');

  const frame = await print(page);
  // The server's content policy lets the frame's styles through.
  await expect(frame.locator('.lead')).toHaveCSS('border-top-style', 'solid');
  await expect(frame.locator('figure')).toHaveCount(1);
  expect(await sheetsOfPaper(page, await frame.content(), 'one lump')).toEqual([1, 1]);

  await press(page, 'Copy text');
  await expect(page.getByText('Summary copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const text of [copied, await frame.locator('body').innerText()]) {
    expect(text).toContain('Lump 1: Right side, 10 o’clock, upper outer quadrant, midway out');
    expect(text).toContain('30 mm on 8 Aug 2027');
    expect(text).toContain('does not diagnose');
    expect(text).not.toContain(member.email);
    expect(text).not.toMatch(/\bpoints\b/i);
  }

  await press(page, 'Back');
  await expect(page.locator('iframe')).toHaveCount(0);
});

for (const [name, history, most] of [
  ['no check', noticedBeforeAnyCheck, 1],
  ['five concerns', fiveConcerns, 1],
  ['every answer at its worst', everythingAtOnce, 5],
] as const) {
  test(`a summary with ${name} prints on at most ${most} of A4 or Letter`, async ({ page, api }) => {
    await signIn(page, await memberWith(api, history()), '/summary');
    const frame = await print(page);
    expect(Math.max(...(await sheetsOfPaper(page, await frame.content(), name)))).toBeLessThanOrEqual(most);
  });
}
