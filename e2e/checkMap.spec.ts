import type { Page } from '@playwright/test';
import { landmarkPoint, pointAt } from '../src/rules';
import { aCheck, aLesion } from '../testing/builders';
import { auditScreen, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  checkSide,
  checkStatus,
  choice,
  finishCheck,
  nextStep,
  placeMarks,
  question,
  startCheck,
  tapMap,
} from './support/check';

const card = (page: Page, number: number) => page.getByTestId(`mark-card-${number}`);

async function openMap(page: Page, lesionsReported: number) {
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await answerQuestions(page, { lesionsReported });
  await nextStep(page, 'right-map');
}

/** A real touch, which the browser may take for a scroll, between two points of the figure. */
async function swipe(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  const box = (await page.getByTestId('body-map').boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  for (let part = 0; part <= 8; part++) {
    const along = (axis: 'x' | 'y') => box[axis] + (from[axis] + ((to[axis] - from[axis]) * part) / 8) * box.width;
    const touchPoints = [{ x: along('x'), y: along('y') }];
    await browser.send('Input.dispatchTouchEvent', { type: part ? 'touchMove' : 'touchStart', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a mark is moved by a drag or by two taps, and a swipe elsewhere only scrolls', async ({ page, member }) => {
  const top = async () => (await page.getByTestId('body-map').boundingBox())!.y;
  await signIn(page, member);
  await openMap(page, 2);
  await tapMap(page, pointAt('right', 6, 'near_edge'));
  await expect(card(page, 1)).toContainText('6 o’clock');

  const before = await top();
  await swipe(page, pointAt('right', 6, 'near_edge'), landmarkPoint('right', 'armpit'));
  await expect(card(page, 1)).toContainText('in the armpit');
  expect(await top()).toBe(before);

  await page.getByTestId('mark-1').click();
  await expect(page.getByText('Mark 1 is selected')).toBeVisible();
  await tapMap(page, pointAt('right', 2, 'midway'));
  await expect(card(page, 1)).toContainText('2 o’clock, upper inner quadrant');

  await swipe(page, { x: 0.15, y: 0.9 }, { x: 0.15, y: 0.4 });
  await expect.poll(top).toBeLessThan(before);
  await expect(checkStatus(page)).toHaveText('1 of 2 marked · 1 remaining');

  await button(page, 'Remove mark 1').click();
  await expect(checkStatus(page)).toHaveText('0 of 2 marked · 2 remaining');
  await button(page, 'Place a mark without tapping').click();
  await expect(button(page, 'Put it here')).toBeDisabled();
  await shoot(page, 'check-position');
  await auditScreen(page);
});

test('an extra mark needs a higher count, and a lower count asks which mark goes', async ({ page, member }) => {
  await signIn(page, member);
  await openMap(page, 1);
  await placeMarks(page, 'right', [pointAt('right', 10, 'midway')]);

  await tapMap(page, pointAt('right', 4, 'midway'));
  await expect(page.getByRole('dialog')).toContainText('You counted 1 on this side, and it is marked.');
  await shoot(page, 'check-extra');
  await auditScreen(page);
  await button(page, 'Cancel').click();
  await expect(card(page, 2)).toHaveCount(0);
  // Her finger is where the dialog's buttons come up, and must not press one.
  const figure = (await page.getByTestId('body-map').boundingBox())!;
  await page.touchscreen.tap(figure.x + figure.width * 0.7, figure.y + figure.width * 0.85);
  await button(page, 'Raise the count to 2').click();
  await expect(checkStatus(page)).toHaveText('2 of 2 marked · 0 remaining');

  const dialog = page.getByRole('dialog');
  await choice(question(page, 'lesionsReported'), '0').click();
  await expect(dialog).toContainText('Book an appointment');
  await shoot(page, 'check-lower');
  await auditScreen(page);
  await button(dialog, /^Remove mark 2/).click();
  await button(dialog, 'Cancel').click();
  await expect(checkStatus(page)).toHaveText('2 of 2 marked · 0 remaining');

  await choice(question(page, 'lesionsReported'), '1').click();
  await button(dialog, /^Remove mark 1/).click();
  await expect(checkStatus(page)).toHaveText('1 of 1 marked · 0 remaining');
  await expect(card(page, 1)).toContainText('5 o’clock');
});

test('a size or date that cannot be read says why and holds Next', async ({ page, member }) => {
  await signIn(page, member);
  await openMap(page, 1);
  await placeMarks(page, 'right');
  const size = page.getByLabel('Size of mark 1');
  for (const [typed, error] of [
    ['a pea', 'Write one number and its unit'],
    ['1.5', 'Is that mm or cm?'],
    ['20 cm', 'from 1 to 150 mm'],
  ]) {
    await size.fill(typed);
    await size.blur();
    await expect(card(page, 1)).toContainText(error);
    await expect(button(page, 'Next')).toBeDisabled();
  }
  await expect(checkStatus(page)).toHaveText('Correct or clear the size of mark 1.');
  await shoot(page, 'check-map');
  await auditScreen(page);
  await size.fill('1,5 cm');
  await size.blur();
  await expect(size).toHaveValue('15 mm');

  await page.getByLabel('Mark 1 first noticed').fill('2999-01-01');
  await expect(card(page, 1)).toContainText('That date is in the future.');
  await expect(button(page, 'Next')).toBeDisabled();
  await page.getByLabel('Mark 1 first noticed').fill('');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('each earlier mark is reviewed, and one that remains keeps its history', async ({ page, api, setClock }) => {
  await setClock('2027-03-20T10:00:00Z');
  const member = await api.createMember();
  const first = aLesion('right', { ...pointAt('right', 10, 'midway'), sizeMm: 8, firstNoticed: '2027-01-05' });
  const grown = aLesion('right', {
    ...pointAt('right', 10, 'midway'),
    sizeMm: 12,
    continues: first.id,
    outcome: 'changed',
  });
  const other = aLesion('right', pointAt('right', 5, 'near_edge'));
  await api.push(member, {
    checks: [
      aCheck('2027-01-20', { right: { lesionsReported: 1 }, lesions: [first] }),
      aCheck('2027-02-20', { right: { lesionsReported: 2 }, lesions: [grown, other] }),
    ],
  });
  await signIn(page, member);
  await startCheck(page);
  await nextStep(page, 'right-questions');

  const earlier = question(page, 'earlierMarks');
  await expect(earlier).toContainText('First noticed 5 January 2027');
  await expect(earlier).toContainText('8 mm on 20 Jan 2027, 12 mm on 20 Feb 2027');
  await answerQuestions(page, {}, 'gone');
  await choice(earlier.getByRole('radiogroup', { name: 'Earlier mark 1' }), 'Changed').click();
  await choice(question(page, 'lesionsReported'), '0').click();
  await expect(question(page, 'lesionsReported')).toContainText('An earlier mark is still there');
  await shoot(page, 'check-earlier');
  await auditScreen(page);

  await nextStep(page, 'right-map');
  await expect(checkStatus(page)).toHaveText('1 of 1 marked · 0 remaining');
  await page.getByLabel('Size of mark 1').fill('14');
  await shoot(page, 'check-carried');
  await nextStep(page, 'left-video');
  await checkSide(page, 'left');
  await expect(page.getByTestId('review-right')).toContainText('Gone: Right side, 5 o’clock');
  const id = await finishCheck(page);

  await expect
    .poll(async () => (await api.pull(member)).checks.find((check) => check.id === id))
    .toMatchObject({
      recommendation: 'see_clinician',
      goneLesionIds: [other.id],
      lesions: [{ continues: grown.id, outcome: 'changed', sizeMm: 14, firstNoticed: '2027-01-05' }],
    });
});
