import type { Page } from '@playwright/test';
import { landmarkPoint, pointAt, type MapPoint } from '../src/rules';
import { auditScreen, doubleTap, expect, shoot, signIn, test } from './support';
import { answerQuestions, button, checkStatus, choice, markCard, nextStep, startCheck } from './support/check';
import { onMap, tapMap } from './support/map';

/** A real touch, which the browser may take for a scroll, between two points of her right side. */
async function swipe(page: Page, ...ends: [MapPoint, MapPoint]) {
  const box = (await page.getByTestId('body-map').boundingBox())!;
  const [from, to] = [await onMap(page, 'right', ends[0]), await onMap(page, 'right', ends[1])];
  const browser = await page.context().newCDPSession(page);
  for (let part = 0; part <= 8; part++) {
    const along = (axis: 'x' | 'y') => box[axis] + from[axis] + ((to[axis] - from[axis]) * part) / 8;
    const touchPoints = [{ x: along('x'), y: along('y') }];
    await browser.send('Input.dispatchTouchEvent', { type: part ? 'touchMove' : 'touchStart', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('on a small phone she places marks by tap and by keyboard, and only a drag moves one', async ({
  page,
  member,
}) => {
  const map = page.getByTestId('body-map');
  await page.setViewportSize({ width: 375, height: 667 });
  await signIn(page, member, '/self-check');
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await answerQuestions(page, { lesionsReported: 4 });
  await nextStep(page, 'right-map');
  await expect(map).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Your right side, as in a mirror')).toBeInViewport({ ratio: 1 });

  await tapMap(page, 'right', { x: 0.1, y: 0.8 });
  await expect(page.getByText('Tap on the body, on your right side')).toBeVisible();
  await expect(checkStatus(page)).toContainText('0 of 4 marked');

  const armpit = map.getByText('Armpit');
  expect((await armpit.boundingBox())!.x, 'her right arm is on the right').toBeGreaterThan(375 / 2);
  await doubleTap(armpit);
  await expect(markCard(page, 1)).toContainText(/in the armpit/i);
  await expect(checkStatus(page)).toContainText('1 of 4 marked');

  const top = async () => (await map.boundingBox())!.y;
  const before = await top();
  await swipe(page, landmarkPoint('right', 'armpit'), pointAt('right', 10, 'midway'));
  await expect(markCard(page, 1)).toContainText(/upper, toward the armpit/i);
  expect(await top()).toBe(before);

  const first = await page.getByTestId('mark-1').boundingBox();
  await map.tap({ position: await onMap(page, 'right', pointAt('right', 9, 'midway')) });
  await expect(markCard(page, 2)).toContainText(/outer, toward the arm/i);
  expect(await page.getByTestId('mark-1').boundingBox()).toEqual(first);
  await shoot(page, 'body-map');

  await swipe(page, { x: 0.8, y: 0.9 }, { x: 0.8, y: 0.3 });
  await expect.poll(top).toBeLessThan(before);
  await expect(checkStatus(page)).toContainText('2 of 4 marked');

  await button(page, 'Place a mark without tapping').press('Enter');
  await expect(button(page, 'Put it here')).toBeDisabled();
  await choice(page, 'Lower').press('Space');
  await choice(page, 'Inner').press('Space');
  await choice(page, 'Near the edge').press('Space');
  await shoot(page, 'body-map-places');
  await auditScreen(page);
  await button(page, 'Put it here').press('Enter');
  await expect(markCard(page, 3)).toContainText(/lower, toward the breastbone/i);

  await button(page, 'Remove lump 3').click();
  const toast = (await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox())!;
  const scroller = (await page.locator('[tabindex="0"]').filter({ has: map }).boundingBox())!;
  expect(toast.y, 'the toast covers nothing').toBeGreaterThanOrEqual(scroller.y + scroller.height);
});
