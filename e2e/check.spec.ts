import { pointAt } from '../src/rules';
import { expect, signIn, test } from './support';
import { answerQuestions, button, checkStatus, completeCheck, nextStep, startCheck, tapMap } from './support/check';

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
