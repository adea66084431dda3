import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type * as Axe from 'axe-core';
import { atSize, inScheme, withLargeText } from './appearance';
import { layoutFaults } from './layoutFaults';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 320, height: 568 };

/** Only colours differ between the two schemes. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

declare const axe: typeof Axe;

async function axeFaults(page: Page, runOnly: string[]): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(`${AXE};undefined`);
  const violations = await page.evaluate(
    async (rules) => (await axe.run({ runOnly: rules, resultTypes: ['violations'], iframes: false })).violations,
    runOnly,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

/** Everything wrong with what the page shows now, each fault led by the conditions that showed it. */
export async function screenFaults(page: Page): Promise<string[]> {
  const found = {
    dark: await inScheme(page, 'dark', () => axeFaults(page, WCAG_AA)),
    light: await inScheme(page, 'light', () => axeFaults(page, COLOUR_RULES)),
    ...(await atSize(page, SMALL_PHONE, async () => ({
      '320 pt': await page.evaluate(layoutFaults),
      '320 pt, 200% text': await withLargeText(page, () => page.evaluate(layoutFaults)),
    }))),
  };
  return Object.entries(found).flatMap(([conditions, faults]) => faults.map((fault) => `${conditions}: ${fault}`));
}

/** Fails the test, at its end, unless the screen is accessible in dark, in light and with large text on a small phone. */
export async function auditScreen(page: Page): Promise<void> {
  expect.soft(await screenFaults(page), `accessibility of ${new URL(page.url()).pathname}`).toEqual([]);
}
