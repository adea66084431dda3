import { expect, type Locator, type Page } from '@playwright/test';
import { SIDES, type CheckStep } from '../../src/rules';
import { button, expectStep, tick } from './check';

/** Runs in the page: the words of the dialog or screen in front, scrolled or not, without initials and the guide's captions. */
function wordsShown(): string[] {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const behind = [...root.querySelectorAll('[aria-hidden=true]:has([role=main])')];
  const texts: string[] = [];
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    const aside = element.closest('[data-testid=guide-caption]') || behind.some((screen) => screen.contains(element));
    if (!aside && element.checkVisibility()) texts.push(walker.currentNode.textContent ?? '');
  }
  return texts
    .join(' ')
    .split(/\s+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word) && !/^[B-HJ-Z]$/.test(word));
}

/** Counts her taps, and every word of each screen as she arrives on it. */
export function countEffort(page: Page) {
  const screens: Record<string, string[]> = {};
  let taps = 0;
  return {
    screens,
    async tap(control: Pick<Locator, 'click'>) {
      await control.click();
      taps++;
    },
    async read(screen: string) {
      screens[screen] = await page.evaluate(wordsShown);
    },
    total: () => ({ taps, words: Object.values(screens).flat().length }),
  };
}

/** Counts a check with nothing to report, from Home to its report. `look` runs as she arrives on each step. */
export async function countUsualCheck(
  page: Page,
  { tap, read }: ReturnType<typeof countEffort>,
  look?: (step: CheckStep) => Promise<void>,
) {
  async function pass(step: CheckStep, ...controls: Locator[]) {
    await expectStep(page, step);
    await read(step);
    await look?.(step);
    for (const control of controls) await tap(control);
  }
  await tap(button(page, 'Start self-check'));
  await pass('intro', button(page, 'Begin'));
  for (const side of SIDES) {
    await pass(`${side}-video`, button(page, 'Next'));
    await pass(`${side}-questions`, tick(page, 'None of these'), tick(page, 'None of the three'), button(page, 'Next'));
  }
  await pass('review', button(page, 'Finish'));
  await expect(page.getByTestId('earned-points')).toContainText('+50');
  await read('report');
}
