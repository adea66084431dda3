import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { atSize, inScheme, withLargeText } from './appearance';
import { layoutFaults } from './layoutFaults';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 320, height: 568 };

async function axeFaults(page: Page): Promise<string[]> {
  // Legacy mode opens no second page, which only frames would need.
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).withTags(WCAG_AA);
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

/** Everything wrong with what the page shows now, each fault led by the conditions that showed it. */
export async function screenFaults(page: Page): Promise<string[]> {
  const found = {
    dark: await inScheme(page, 'dark', () => axeFaults(page)),
    light: await inScheme(page, 'light', () => axeFaults(page)),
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
