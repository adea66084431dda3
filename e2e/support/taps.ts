import type { BrowserContext, Locator, Page } from '@playwright/test';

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
      page.nextTapAfterMs = undefined;
      latest = event.timeStamp;
    };
    window.addEventListener('pointerdown', date, true);
  });
}

/** Dates the next tap this long after the last, however busy the machine is. */
export async function hurryNextTap(page: Page, ms: number): Promise<void> {
  await page.evaluate((gap) => void ((window as PacedWindow).nextTapAfterMs = gap), ms);
}

/** Taps a control, and then the same spot of the screen again, on whatever is there by then. */
export async function doubleTap(control: Locator, gapMs = 250, position?: { x: number; y: number }): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true, position });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + (position?.x ?? width / 2), y + (position?.y ?? height / 2));
  await tap();
  await page.waitForTimeout(gapMs);
  await hurryNextTap(page, gapMs);
  await tap();
}
