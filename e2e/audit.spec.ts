import { expect, test } from '@playwright/test';
import { screenFaults } from './support/audit';

const screen = (body: string) => `<!doctype html><html lang="en"><title>Sample</title><body>${body}</body></html>`;

test('the screen audit passes a sound screen and leaves it as it was', async ({ page }) => {
  await page.setContent(screen('<button style="min-height: 44px; font-size: 16px">Start self-check</button>'));

  expect(await screenFaults(page)).toEqual([]);
  await expect(page.getByRole('button')).toHaveCSS('font-size', '16px');
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });
});

test('the screen audit finds each kind of fault', async ({ page }) => {
  await page.setContent(
    screen(`<style>@media (prefers-color-scheme: light) { .faint { color: #ccc } }</style>
      <p class="faint">Faint</p>
      <p style="height: 20px; overflow: hidden">Fixed height</p>
      <p style="white-space: nowrap">One line that fits until it is doubled</p>
      <button style="width: 200px; height: 40px">Small</button>`),
  );

  expect(await screenFaults(page)).toEqual([
    expect.stringMatching(/^light: color-contrast/),
    '320 pt: "Small" is a target of only 200 by 40 pt',
    '320 pt, 200% text: "Fixed height" is clipped',
    '320 pt, 200% text: "One line that fits until it is doubled" overflows sideways',
    '320 pt, 200% text: "Small" is a target of only 200 by 40 pt',
  ]);
});
