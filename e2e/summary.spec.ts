import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { aLumpSinceJuly, everythingAtOnce } from '../testing/stories';
import { auditScreen, expect, shoot, test } from './support';
import { openLatest, press, shown } from './support/report';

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

test('a usual summary prints on one page, and copies as text', async ({ page, api, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const member = await openLatest(page, api, aLumpSinceJuly());
  await press(page, 'Summary for a clinician');
  await expect(shown(page, 'summary-preview')).toContainText('First noticed 8 Jul 2027');
  expect(page.frames()).toHaveLength(1);
  await auditScreen(page);
  await shoot(page, 'summary');

  const frame = await print(page);
  // The server's content policy lets the frame's styles through.
  await expect(frame.locator('.lead')).toHaveCSS('border-top-style', 'solid');
  await expect(frame.locator('svg .mark')).toHaveCount(1);
  expect(await sheetsOfPaper(page, await frame.content(), 'usual')).toEqual([1, 1]);

  await press(page, 'Copy text');
  await expect(page.getByText('Summary copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const text of [copied, await frame.locator('body').innerText()]) {
    expect(text).toContain('1. Right side, 10 o’clock, upper outer quadrant, midway out');
    expect(text).toContain('Size: 9 mm on 8 Jul 2027, 12 mm on 9 Aug 2027');
    expect(text).toContain('Family breast or ovarian cancer: Yes');
    expect(text).toContain('does not diagnose');
    expect(text).not.toContain(member.email);
    expect(text).not.toMatch(/\bpoints\b/i);
  }

  await press(page, 'Back');
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a note holding HTML stays text', async ({ page, api }) => {
  const note = `</li><h1 id="planted">&amp; $& {{date}}</h1><img src="/planted.png"><script>document.title = 'x'</script>`;
  await openLatest(page, api, aLumpSinceJuly(note), 'summary');
  await expect(shown(page, 'summary-preview')).toContainText(note);
  const frame = await print(page);
  await expect(frame.locator('body')).toContainText(note);
  await expect(frame.locator('#planted, img, script')).toHaveCount(0);
});

test('the longest possible check is still readable, on screen and on paper', async ({ page, api }) => {
  await openLatest(page, api, everythingAtOnce());
  await expect(shown(page, 'side-left')).toContainText('5. Left side');
  await expect(shown(page, 'flag-advice')).toContainText('Contact a clinician today');
  await auditScreen(page);
  await shoot(page, 'report-worst');

  await press(page, 'Summary for a clinician');
  const frame = await print(page);
  await expect(frame.locator('svg .mark')).toHaveCount(10);
  expect(Math.max(...(await sheetsOfPaper(page, await frame.content(), 'worst')))).toBeLessThanOrEqual(3);
});
