import type { Locator, Page } from '@playwright/test';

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
