import type { BrowserContext, Locator } from '@playwright/test';

type PacedWindow = Window & { nextTapAfterMs?: number };

/** A test taps faster than a hand, which the app would take for double taps. This dates its taps a second apart. */
export async function paceTaps(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const realTime = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp')!.get!;
    const page: PacedWindow = window;
    let [ahead, latest] = [0, 0];
    Object.defineProperty(UIEvent.prototype, 'timeStamp', {
      get() {
        return realTime.call(this) + ahead;
      },
    });
    const date = (event: Event) => {
      ahead = page.nextTapAfterMs ? latest + page.nextTapAfterMs - realTime.call(event) : ahead + 1000;
      delete page.nextTapAfterMs;
      latest = event.timeStamp;
    };
    for (const start of ['pointerdown', 'keydown']) window.addEventListener(start, date, true);
  });
}

/** The controls that take every quick tap. */
const REPEATABLE = /^((Previous|Next) month|(Earlier|Later) checks|(Previous|Following) step|Zoom |Move photo )/;

/**
 * Makes a double tap of every press in every test, at no cost in time. The second half lands on whatever is at that
 * spot 200 ms later, or just before the test's next move if that comes first.
 */
export async function doubleEveryPress(context: BrowserContext): Promise<void> {
  await context.addInitScript((repeatable) => {
    const CONTROL = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
    let first: MouseEvent | undefined;
    const tapAgain = () => {
      if (!first) return;
      const { clientX, clientY } = first;
      const second = new MouseEvent('click', { bubbles: true, clientX, clientY });
      Object.defineProperty(second, 'timeStamp', { value: first.timeStamp + 200 });
      first = undefined;
      document.elementFromPoint(clientX, clientY)?.closest(CONTROL)?.dispatchEvent(second);
    };
    for (const move of ['pointerdown', 'keydown', 'click']) window.addEventListener(move, tapAgain, true);
    let isSecondHalf = false;
    window.addEventListener('pointerdown', () => (isSecondHalf = 'nextTapAfterMs' in window), true);
    const note = (event: MouseEvent) => {
      const name = (event.target as Element).closest(CONTROL)?.ariaLabel;
      if (isSecondHalf || event.detail === 0 || !name || new RegExp(repeatable).test(name)) return;
      first = event;
      setTimeout(() => first === event && tapAgain(), 200);
    };
    // Playwright stops its trial clicks at the window.
    document.addEventListener('click', note, true);
  }, REPEATABLE.source);
  await paceTaps(context);
}

/** Two real touches: on a control, and then on the same spot of the screen again, on whatever is there by then. */
export async function doubleTap(control: Locator, gapMs = 250): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await tap();
  await page.waitForTimeout(gapMs);
  // The second is dated from the first, however busy the machine is.
  await page.evaluate((gap) => void ((window as PacedWindow).nextTapAfterMs = gap), gapMs);
  await tap();
}

/** Enter on a control, and again 200 ms later wherever the focus is by then. The second is then held down. */
export async function doubleEnter(control: Locator): Promise<void> {
  const page = control.page();
  await control.press('Enter');
  await page.evaluate(() => void ((window as PacedWindow).nextTapAfterMs = 200));
  await page.keyboard.down('Enter');
  await page.keyboard.press('Enter');
}
