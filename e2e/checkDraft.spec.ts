import type { Page } from '@playwright/test';
import { pointAt, SIDES, type CheckStep } from '../src/rules';
import { auditScreen, doubleTap, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  choice,
  expectStep,
  nextStep,
  placeMarks,
  question,
  signTile,
  startCheck,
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

test('a restart at every step resumes there, with every answer', async ({ page, member, api }) => {
  test.slow();
  async function restartAt(step: CheckStep) {
    await untilSaved(page, step);
    await page.reload();
    await expectStep(page, step);
  }

  await signIn(page, member);
  await startCheck(page);
  await button(page, 'Back').click();
  await restartAt('intro');
  await button(page, 'Begin').click();
  const fluid = { colour: 'clear', byItself: true } as const;
  for (const side of SIDES) {
    await restartAt(`${side}-video`);
    await nextStep(page, `${side}-questions`);
    await answerQuestions(page, { pain: 1, textureNote: `<b>Firm</b> ${side}`, signs: ['lump', 'fluid'], fluid });
    await nextStep(page, `${side}-map`);
    await restartAt(`${side}-map`);
    await button(page, 'Back').click();
    await restartAt(`${side}-questions`);
    await nextStep(page, `${side}-map`);
    await placeMarks(page, side, [{ ...pointAt(side, 1, 'midway'), size: '1,5 cm', firstNoticed: '2024-05-02' }]);
    await button(page, 'Next').click();
  }
  await restartAt('review');
  await doubleTap(button(page, 'Finish'));
  await expect(page).toHaveURL(/\/report\/.*fresh=1/);

  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([
      {
        recommendation: 'see_clinician',
        findings: SIDES.map((side) => ({
          side,
          pain: 1,
          textureNote: `<b>Firm</b> ${side}`,
          signs: ['lump', 'fluid'],
          fluid,
          newLump: true,
          discharge: true,
          skinChange: false,
        })),
        lesions: SIDES.map((side) => ({
          side,
          x: expect.closeTo(pointAt(side, 1, 'midway').x, 1),
          sizeMm: 15,
          firstNoticed: '2024-05-02',
        })),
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
