import type { Locator, Page } from '@playwright/test';
import { SIDES, type CheckStep } from '../src/rules';
import { auditScreen, doubleTap, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  choice,
  expectStep,
  nextStep,
  question,
  signTile,
  startCheck,
  tick,
} from './support/check';

/** The app notes a draft's step beside the database only after the database holds it. */
async function untilSaved(page: Page, step: CheckStep) {
  await page.waitForFunction((name) => Object.values(localStorage).some((value) => value.includes(`"${name}"`)), step);
}

async function reportDischarge(page: Page) {
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await answerQuestions(page, { discharge: true });
  await nextStep(page, 'left-video');
  await untilSaved(page, 'left-video');
}

test('a whole check by keyboard alone, offline, with a restart at every step', async ({ page, member, api }) => {
  test.slow();
  async function use(control: Locator, key = 'Space') {
    await expect(control).toBeEnabled();
    const target = await control.elementHandle();
    for (let tabs = 0; !(await target!.evaluate((element) => element === document.activeElement)); tabs++) {
      if (tabs > 60) throw new Error(`Tab never reaches ${control}`);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  async function goAndRestart(step: CheckStep, by = 'Next') {
    await use(button(page, by), 'Enter');
    await untilSaved(page, step);
    await page.reload();
    await expectStep(page, step);
  }

  await signIn(page, member);
  await use(button(page, 'Start self-check'));
  await setReachable(page, false);
  await use(button(page, 'Begin'));
  await goAndRestart('intro', 'Back');
  await goAndRestart('right-video', 'Begin');
  for (const side of SIDES) {
    await goAndRestart(`${side}-questions`);
    for (const answer of [signTile(page, 'lump'), choice(page, '1'), tick(page, 'None of the three')])
      await use(answer);
    await use(button(page, 'Texture note'));
    await page.keyboard.insertText(`<b>Firm</b> ${side}`);
    await goAndRestart(`${side}-map`);
    await use(button(page, 'Place a mark without tapping'));
    await use(choice(page, 'In the armpit'));
    await use(button(page, 'Put it here'));
    await use(choice(page, 'Grape'));
    await goAndRestart(side === 'right' ? 'left-video' : 'review');
  }
  await expect(page.getByTestId('review-left')).toContainText('In the armpit · Like a grape');
  await use(button(page, 'Finish'));
  await expect(page).toHaveURL(/\/report\/.*fresh=1/);

  await setOffline(page, true);
  await setReachable(page, true);
  await setOffline(page, false);
  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([
      {
        recommendation: 'see_clinician',
        findings: SIDES.map((side) => ({ side, textureNote: `<b>Firm</b> ${side}`, signs: ['lump'], newLump: true })),
        lesions: SIDES.map((side) => ({ side, sizeMm: 30, sizeLike: 'grape' })),
      },
    ]);
});

test('she can stay, keep the draft or discard it, and the advice is repeated', async ({ page, member }) => {
  await signIn(page, member);
  await button(page, 'Start self-check').click();
  await button(page, 'Close').click();
  await reportDischarge(page);

  await button(page, 'Close').click();
  await expect(page.getByRole('dialog').getByTestId('concern-advice')).toContainText('Fluid from the nipple');
  await shoot(page, 'check-leave');
  await auditScreen(page);
  await button(page, 'Stay').click();
  await page.goBack();
  await button(page, 'Stay').click();
  await expect(page).toHaveURL('/self-check');
  await page.goBack();
  await button(page, 'Keep for later').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();

  await button(page, 'Resume check, Left side: guide').click();
  await button(page, 'Close').click();
  await doubleTap(button(page, 'Discard check'));
  await expect(button(page, 'Start self-check')).toBeVisible();
  await expect(page.getByTestId('red-flag-banner')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Start self-check')).toBeVisible();
});

test('after 48 hours she is offered to continue or to start again', async ({ page, api, setClock }) => {
  const reopenAt = async (moment: string) => {
    await setClock(moment);
    await page.reload();
  };
  await setClock('2027-03-08T10:00:00Z');
  await signIn(page, await api.createMember());
  await reportDischarge(page);

  await reopenAt('2027-03-10T09:00:00Z');
  await expect(button(page, 'Next')).toBeVisible();
  await reopenAt('2027-03-10T11:00:00Z');
  await expect(page.getByText('You last worked on it on Monday 8 March')).toBeVisible();
  await shoot(page, 'check-stale');
  await auditScreen(page);
  await button(page, 'Continue this check').click();
  await button(page, 'Back').click();
  await expect(signTile(page, 'fluid')).toBeChecked();
  await untilSaved(page, 'right-questions');

  await reopenAt('2027-03-13T11:00:00Z');
  await button(page, 'Start again').click();
  await expect(page.getByRole('dialog').getByTestId('concern-advice')).toContainText('Fluid from the nipple');
  await button(page, 'Discard and start again').click();
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await expect(page.locator('[aria-checked=true]')).toHaveCount(0);
});

test('an answer that cannot be saved stays, and Retry saves it', async ({ page, member }) => {
  await signIn(page, member, '/self-check');
  await startCheck(page);
  await nextStep(page, 'right-questions');
  // SQLite's worker is sent a statement that fails, as a write to a full disk does.
  const mend = await page.evaluateHandle(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data.source === 'BEGIN IMMEDIATE') message.data.source = 'FAIL';
      send.call(this, message);
    };
    return () => void (Worker.prototype.postMessage = send);
  });
  const severe = choice(question(page, 'pain'), 'Severe');
  await severe.click();
  await expect(button(page, 'Retry')).toBeVisible();
  await shoot(page, 'check-save-failure');
  await auditScreen(page);

  await mend.evaluate((restore) => restore());
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeHidden();
  await page.reload();
  await expect(severe).toBeChecked();
});
