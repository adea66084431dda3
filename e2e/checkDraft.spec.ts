import type { Page } from '@playwright/test';
import { pointAt, SIDES, type CheckStep } from '../src/rules';
import { auditScreen, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  choice,
  expectStep,
  finishCheck,
  nextStep,
  placeMarks,
  question,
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
  await nextStep(page, 'right-map');
  await untilSaved(page, 'right-map');
}

test('a restart at every step resumes there, with every answer', async ({ page, member, api }) => {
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
  for (const side of SIDES) {
    await restartAt(`${side}-video`);
    await nextStep(page, `${side}-questions`);
    await answerQuestions(page, { pain: 1, textureNote: `Firm on the ${side}`, lesionsReported: 1 });
    await nextStep(page, `${side}-map`);
    await restartAt(`${side}-map`);
    await button(page, 'Back').click();
    await restartAt(`${side}-questions`);
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(8);
    await nextStep(page, `${side}-map`);
    await placeMarks(page, side, [{ ...pointAt(side, 1, 'midway'), size: '7' }]);
    await button(page, 'Next').click();
  }
  await restartAt('review');
  await finishCheck(page);

  await expect
    .poll(async () => (await api.pull(member)).checks)
    .toMatchObject([
      {
        findings: SIDES.map((side) => ({ side, pain: 1, textureNote: `Firm on the ${side}` })),
        lesions: SIDES.map((side) => ({ side, sizeMm: 7 })),
      },
    ]);
});

test('she can stay, keep the draft or discard it, and the advice is repeated', async ({ page, member }) => {
  await signIn(page, member);
  await button(page, 'Start self-check').click();
  await button(page, 'Close').click();
  await reportDischarge(page);

  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toContainText('Book an appointment');
  await shoot(page, 'check-leave');
  await auditScreen(page);
  await button(page, 'Stay').click();
  await button(page, 'Close').click();
  await button(page, 'Keep for later').click();
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();

  await button(page, 'Resume check, Right side: body map').click();
  await button(page, 'Close').click();
  await button(page, 'Discard check').click();
  await expect(button(page, 'Start self-check')).toBeVisible();
  await expect(page.getByTestId('red-flag-banner')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Start self-check')).toBeVisible();
});

test('the browser’s back asks the same, each time', async ({ page, member }) => {
  await signIn(page, member);
  await startCheck(page);
  await page.goBack();
  await button(page, 'Stay').click();
  await expect(page).toHaveURL('/self-check');
  await page.goBack();
  await button(page, 'Keep for later').click();
  await expect(button(page, 'Resume check, Right side: video')).toBeVisible();
  await expect(page).toHaveURL('/');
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
  await expect(page.getByTestId('body-map')).toBeVisible();
  await reopenAt('2027-03-10T11:00:00Z');
  await expect(page.getByText('You last worked on it on Monday 8 March')).toBeVisible();
  await shoot(page, 'check-stale');
  await auditScreen(page);
  await button(page, 'Continue this check').click();
  await button(page, 'Back').click();
  await expect(choice(question(page, 'discharge'), 'Yes')).toBeChecked();
  await untilSaved(page, 'right-questions');

  await reopenAt('2027-03-13T11:00:00Z');
  await button(page, 'Start again').click();
  await expect(page.getByRole('dialog')).toContainText('Book an appointment');
  await auditScreen(page);
  await button(page, 'Discard and start again').click();
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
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
