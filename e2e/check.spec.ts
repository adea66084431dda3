import type { Locator } from '@playwright/test';
import { pointAt, SIDES } from '../src/rules';
import { aCheck, aLog } from '../testing/builders';
import { auditScreen, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  checkSide,
  checkStatus,
  choice,
  completeCheck,
  expectStep,
  nextStep,
  placeMarks,
  question,
  startCheck,
  tapMap,
} from './support/check';

test('acceptance 3: with two lesions reported and one marked, 1 remains and Next is disabled', async ({
  page,
  member,
}) => {
  await signIn(page, member);
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await answerQuestions(page, { lesionsReported: 2 });
  await nextStep(page, 'right-map');
  await expect(checkStatus(page)).toHaveText('0 of 2 marked · 2 remaining');

  await tapMap(page, pointAt('right', 10, 'midway'));
  await expect(checkStatus(page)).toHaveText('1 of 2 marked · 1 remaining');
  await expect(checkStatus(page)).toHaveAttribute('aria-live', 'polite');
  await expect(button(page, 'Next')).toBeDisabled();
  await expect(page.getByText('Right side, 10 o’clock, upper outer quadrant, midway out')).toBeVisible();

  await tapMap(page, pointAt('right', 4, 'near_edge'));
  await expect(checkStatus(page)).toHaveText('2 of 2 marked · 0 remaining');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('a finished check reaches the server as she answered it', async ({ page, member, api }) => {
  await signIn(page, member);
  const mark = { ...pointAt('left', 2, 'midway'), size: '1,5 cm', firstNoticed: '2024-05-02' };
  const id = await completeCheck(page, {
    right: { tenderness: 1, textureNote: 'Ropey <b>underneath</b>' },
    left: { pain: 2, newLump: true, marks: [mark] },
  });

  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([
      {
        id,
        recommendation: 'see_clinician',
        findings: [
          { side: 'right', tenderness: 1, pain: 0, newLump: false, textureNote: 'Ropey <b>underneath</b>' },
          { side: 'left', tenderness: 0, pain: 2, newLump: true, lesionsReported: 1 },
        ],
        lesions: [
          { x: expect.closeTo(mark.x, 2), y: expect.closeTo(mark.y, 2), sizeMm: 15, firstNoticed: '2024-05-02' },
        ],
      },
    ]);
  await button(page, 'Back').click();
  await expect(button(page, 'Start self-check')).toBeVisible();
});

test('questions start blank beside her earlier answers, in words that fit the side', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-03-20T10:00:00Z');
  const member = await api.createMember({ profile: { leftSideState: 'flat' } });
  const checks = [
    aCheck('2027-01-20', { right: { tenderness: 1 } }),
    aCheck('2027-02-20', { right: { tenderness: 2 } }),
  ];
  await api.push(member, { checks });
  await signIn(page, member);
  await startCheck(page);
  await nextStep(page, 'right-questions');

  await expect(question(page, 'tenderness')).toContainText('Baseline: mild · Last time: moderate');
  await expect(page.getByText('The app does not read this note')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(checkStatus(page)).toHaveText('Still to answer: tenderness and 7 more');
  await expect(button(page, 'Next')).toBeDisabled();

  await answerQuestions(page);
  await nextStep(page, 'right-map');
  await expect(page.getByTestId('body-map')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: 'Step 4 of 8. Right side: body map' })).toBeFocused();
  await nextStep(page, 'left-video');
  await nextStep(page, 'left-questions');
  await expect(question(page, 'newLump')).toContainText('On the chest wall, along the scar');
  await expect(page.getByTestId(/^question-/).filter({ hasText: /nipple|breast/i })).toHaveCount(0);
});

test('a red-flag answer is advised on at once, and again when she first takes it back', async ({ page, member }) => {
  await signIn(page, member);
  await startCheck(page);
  await nextStep(page, 'right-questions');
  const heat = question(page, 'hotOrFever');
  await choice(heat, 'Yes').click();
  await expect(heat).toContainText('Contact a clinician today');

  await choice(heat, 'No').click();
  await expect(page.getByRole('dialog')).toContainText('Contact a clinician today');
  await shoot(page, 'check-correction');
  await auditScreen(page);
  await button(page, 'Keep my answer').click();
  await expect(choice(heat, 'Yes')).toBeChecked();

  await choice(heat, 'No').click();
  await button(page, 'Change my answer').click();
  await expect(page.getByTestId('flag-advice')).toHaveCount(0);
  await choice(heat, 'Yes').click();
  await choice(heat, 'No').click();
  await expect(choice(heat, 'No')).toBeChecked();

  const count = question(page, 'lesionsReported');
  await choice(question(page, 'newLump'), 'Yes').click();
  await choice(count, '0').click();
  await expect(count).toContainText('there is a new lump, so the count is at least 1');
  await expect(choice(count, '1')).toBeChecked();
});

test('an edit from the review returns there, by way of the map if it needs a mark', async ({ page, member, api }) => {
  await signIn(page, member);
  await startCheck(page);
  for (const side of SIDES) await checkSide(page, side);

  await button(page, 'Edit Right side: questions').click();
  await choice(question(page, 'newLump'), 'Yes').click();
  await nextStep(page, 'right-map');
  await placeMarks(page, 'right', [{ ...pointAt('right', 7, 'midway'), size: '9' }]);
  await button(page, 'Back to review').click();
  await expect(page.getByTestId('review-right')).toContainText('7 o’clock, lower outer quadrant, midway out · 9 mm');
  await expect(page.getByTestId('flag-advice')).toContainText('Book an appointment');
  await shoot(page, 'check-review');
  await auditScreen(page);

  await button(page, 'Finish').dblclick();
  await expect(page).toHaveURL(/\/report\/.*fresh=1/);
  await expect.poll(async () => (await api.pull(member)).checks).toHaveLength(1);
});

test('a late period is asked about first, and logged beside what that day holds', async ({ page, api, setClock }) => {
  await setClock('2027-04-03T10:00:00Z');
  const member = await api.createMember({ profile: { lastPeriodStart: '2027-03-01' } });
  await api.push(member, { cycleLogs: [aLog('2027-04-02', { symptoms: ['cramps'], note: 'Tired' })] });
  await signIn(page, member, '/self-check');
  await expect(page.getByText('began on 1 March, 33 days ago')).toBeVisible();
  await expect(button(page, 'Begin')).toBeDisabled();

  await choice(page, 'Not yet').click();
  await expect(page.getByText('An estimate: your last known period began 33 days ago.')).toBeVisible();
  await choice(page, 'Yes, today').click();
  await expect(page.getByText('Cycle day 1 · Menstrual')).toBeVisible();
  await button(page, 'Undo').click();

  await choice(page, 'Yes, earlier').click();
  for (const [date, answer] of [
    ['2027-04-09', 'That date is in the future.'],
    ['2027-02-20', 'too close to bleeding already logged, or before it'],
    ['2027-04-02', 'Cycle day 2 · Menstrual'],
  ]) {
    await page.getByLabel('First day of bleeding').fill(date);
    await button(page, 'Log this date').click();
    await expect(page.getByText(answer)).toBeVisible();
    if (date !== '2027-02-20') continue;
    await shoot(page, 'check-period');
    await auditScreen(page);
  }

  await completeCheck(page);
  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([{ cycleDay: 2, cycleEstimated: false }]);
  expect((await api.pull(member)).cycleLogs.filter((log) => !log.deleted)).toMatchObject([
    { date: '2027-04-02', flow: 'medium', symptoms: ['cramps'], note: 'Tired' },
  ]);
});

test('a whole check by keyboard alone', async ({ page, member, api }) => {
  async function use(control: Locator, key = 'Enter') {
    await control.waitFor();
    await expect(control).toBeEnabled();
    const target = await control.elementHandle();
    for (let tabs = 0; !(await target!.evaluate((element) => element === document.activeElement)); tabs++) {
      if (tabs > 60) throw new Error(`Tab never reaches ${control}`);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await signIn(page, member);
  await use(button(page, 'Start self-check'));
  await use(button(page, 'Begin'));
  for (const side of SIDES) {
    const lump = side === 'left';
    await expectStep(page, `${side}-video`);
    await use(button(page, 'Next'));
    for (const scale of ['tenderness', 'swelling', 'pain'] as const)
      await use(choice(question(page, scale), 'None'), 'Space');
    for (const sign of ['discharge', 'skinChange', 'newLump', 'hotOrFever'] as const) {
      await use(choice(question(page, sign), lump && sign === 'newLump' ? 'Yes' : 'No'), 'Space');
    }
    if (!lump) await use(choice(question(page, 'lesionsReported'), '0'), 'Space');
    await use(button(page, 'Next'));
    await expectStep(page, `${side}-map`);
    if (lump) {
      const dialog = page.getByRole('dialog');
      await use(button(page, 'Place a mark without tapping'));
      await use(choice(dialog, 'In the armpit'), 'Space');
      await use(button(page, 'Put it here'));
      await expect(page.getByTestId('mark-card-1')).toContainText('in the armpit');
      await use(button(page, 'Move mark 1'));
      for (const name of ['On the breast', '4', 'Midway']) await use(choice(dialog, name), 'Space');
      await use(button(page, 'Put it here'));
      await use(page.getByLabel('Size of mark 1'), '8');
    }
    await use(button(page, 'Next'));
  }
  await use(button(page, 'Finish'));

  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([{ lesions: [{ side: 'left', ...pointAt('left', 4, 'midway'), sizeMm: 8 }] }]);
});

test('the introduction, video and questions are accessible', async ({ page, member }) => {
  await signIn(page, member, '/self-check');
  await expectStep(page, 'intro');
  await expect(page.getByRole('main').getByText('This app does not diagnose')).toBeVisible();
  await shoot(page, 'check-intro');
  await auditScreen(page);
  await startCheck(page);
  await shoot(page, 'check-video');
  await auditScreen(page);
  await nextStep(page, 'right-questions');
  await choice(question(page, 'tenderness'), 'Moderate').click();
  await choice(question(page, 'discharge'), 'Yes').click();
  await shoot(page, 'check-questions');
  await auditScreen(page);
});

test('the note stays above the bar when a keyboard shortens the screen', async ({ page, member }) => {
  await signIn(page, member, '/self-check');
  await startCheck(page);
  await nextStep(page, 'right-questions');
  const note = page.getByLabel('Texture note');
  await note.fill('Ropy');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('4 of 500 characters')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});
