import type { Page } from '@playwright/test';

/** Waits until React has drawn the last change and every transition has ended. */
async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const ending = document.getAnimations().filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });
}

export async function inScheme<Result>(
  page: Page,
  colorScheme: 'dark' | 'light',
  look: () => Promise<Result>,
): Promise<Result> {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme });
  await settle(page);
  try {
    return await look();
  } finally {
    await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  }
}

export async function atSize<Result>(
  page: Page,
  size: { width?: number; height?: number },
  look: () => Promise<Result>,
): Promise<Result> {
  const before = page.viewportSize()!;
  await page.setViewportSize({ ...before, ...size });
  await settle(page);
  try {
    return await look();
  } finally {
    await page.setViewportSize(before);
    await settle(page);
  }
}

/** Runs in the page. As on a phone, icons and text inside drawings keep their size. */
function doubleText(): void {
  const rules = new Set<string>();
  for (const element of document.body.querySelectorAll<HTMLElement>(':not(svg, svg *)')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const holdsText = [...element.childNodes].some((node) => node instanceof Text);
    if (/ionicons/i.test(fontFamily) || !(holdsText || element.matches('input, textarea, [dir=auto]'))) continue;
    const height = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * 2}px`;
    const declarations = `font-size:${parseFloat(fontSize) * 2}px!important;line-height:${height}!important`;
    element.dataset.largeText = declarations;
    rules.add(`[data-large-text="${declarations}"]{${declarations}}`);
  }
  const sheet = new CSSStyleSheet();
  sheet.replaceSync([...rules].join('\n'));
  document.adoptedStyleSheets = [sheet];
}

/** A browser's `fontScale` is always 1, so 200% text is imitated by doubling each text's size and line height. */
export async function withLargeText<Result>(page: Page, look: () => Promise<Result>): Promise<Result> {
  await page.evaluate(doubleText);
  await settle(page);
  try {
    return await look();
  } finally {
    await page.evaluate(() => void (document.adoptedStyleSheets = []));
  }
}
