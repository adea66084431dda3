import { pointAt } from '../src/rules';
import { aCheck } from '../testing/builders';
import { auditScreen, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  checkStatus,
  choice,
  markCard,
  nextStep,
  question,
  signTile,
  startCheck,
  tick,
} from './support/check';
import { seedDevice } from './support/device';
import { countEffort, countUsualCheck } from './support/effort';
import { tapMap } from './support/map';

test('acceptance 3: with two lesions reported and one marked, 1 remains and Next is disabled', async ({
  page,
  member,
}) => {
  await signIn(page, member);
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await answerQuestions(page, { lesionsReported: 2 });
  await nextStep(page, 'right-map');
  await expect(page.getByRole('group', { name: 'Step 4 of 8. Right side: body map' })).toBeFocused();
  await expect(checkStatus(page)).toHaveText('0 of 2 marked · 2 remaining');
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(page.getByTestId('body-map')).toBeInViewport({ ratio: 1 });

  await tapMap(page, 'right', pointAt('right', 10, 'midway'));
  await expect(checkStatus(page)).toHaveText('1 of 2 marked · 1 remaining');
  await expect(checkStatus(page)).toHaveAttribute('aria-live', 'polite');
  await expect(button(page, 'Next')).toBeDisabled();
  await expect(markCard(page, 1)).toContainText('Upper, toward the armpit');

  await tapMap(page, 'right', pointAt('right', 4, 'near_edge'));
  await expect(checkStatus(page)).toHaveText('2 of 2 marked · 0 remaining');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('with nothing to report, Home to the report takes at most 12 taps and 350 words', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-03-08T10:00:00Z');
  const member = await api.createMember();
  await api.push(member, { checks: [aCheck('2027-01-08'), aCheck('2027-02-08')] });
  await seedDevice(page, member);
  // Her first check asked about the voice.
  await page.evaluate(() => localStorage.setItem('guide-choices', '{"voiceOn":false}'));
  await page.goto('/');
  const effort = countEffort(page);
  const { read, total, screens } = effort;

  // These arrive after Home's first frame.
  for (const late of [/^New quiz/, 'Reminders off', 'Counting your cycle']) await page.getByText(late).waitFor();
  await read('home');
  await countUsualCheck(page, effort, async (step) => {
    await shoot(page, `check-${step}`);
    if (step === 'intro') await auditScreen(page);
    if (step.endsWith('questions')) await expect(button(page, 'Texture note')).toBeInViewport({ ratio: 1 });
  });

  const counts = Object.entries(screens).map(([name, words]) => `${name} ${words.length}`);
  console.log(`${total().taps} taps and ${total().words} words: ${counts.join(', ')}`);
  expect(total().taps).toBeLessThanOrEqual(12);
  expect(total().words).toBeLessThanOrEqual(350);
  for (const name of ['intro', 'report']) expect(screens[name].join(' ')).toContain('does not diagnose');
});

test('questions start blank, advise at once, and ask for details only after a yes', async ({ page, api, setClock }) => {
  await setClock('2027-03-20T10:00:00Z');
  const member = await api.createMember({ profile: { leftSideState: 'flat' } });
  const checks = [
    aCheck('2027-01-20', { right: { tenderness: 1 } }),
    aCheck('2027-02-20', { right: { tenderness: 2 } }),
  ];
  await api.push(member, { checks });
  await signIn(page, member, '/self-check');
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await expect(question(page, 'tenderness')).toContainText('Baseline: mild · Last time: moderate');
  await expect(page.locator('[aria-checked=true]')).toHaveCount(0);
  await expect(question(page, 'fluid').or(question(page, 'newLumps'))).toHaveCount(0);
  await expect(checkStatus(page)).toHaveText('Unanswered: changes, symptoms');
  await expect(button(page, 'Next')).toBeDisabled();

  await signTile(page, 'heat').click();
  await expect(page.getByTestId('concern-advice').getByText('Contact a clinician today')).toBeInViewport();
  await tick(page, 'None of these').click();
  await expect(page.getByRole('dialog')).toContainText('Contact a clinician today');
  await button(page, 'Keep my answer').click();
  await expect(signTile(page, 'heat')).toBeChecked();
  await tick(page, 'None of these').click();
  await button(page, 'Change my answer').click();
  await expect(page.getByTestId('concern-advice')).toHaveCount(0);
  await signTile(page, 'heat').click();
  await signTile(page, 'heat').click();
  await expect(page.locator('[aria-checked=true]')).toHaveCount(0);

  await signTile(page, 'fluid').click();
  for (const detail of ['Clear', 'Came by itself']) await choice(question(page, 'fluid'), detail).click();
  await expect(question(page, 'fluid').getByRole('radio', { checked: true })).toHaveCount(2);
  await signTile(page, 'lump').click();
  await choice(question(page, 'tenderness'), 'Moderate').click();
  await choice(question(page, 'pain'), 'Mild').click();
  await expect(checkStatus(page)).toHaveText('Unanswered: how many lumps, swelling');
  await button(page, 'Texture note').click();
  await page.keyboard.type('Ropy 🙁');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByLabel('Texture note')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('6 of 500 characters')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
  await shoot(page, 'check-questions');
  await auditScreen(page);

  await signTile(page, 'lump').click();
  await button(page, 'Change my answer').click();
  await tick(page, 'None of the three').click();
  await nextStep(page, 'left-video');
  await nextStep(page, 'left-questions');
  await signTile(page, 'fluid').click();
  await button(page, 'What counts').click();
  await expect(page.getByRole('dialog')).toContainText('On the chest wall, along the scar');
  await expect(
    page
      .getByRole('dialog')
      .or(question(page, 'signs'))
      .filter({ hasText: /nipple|breast/i }),
  ).toHaveCount(0);
  await shoot(page, 'check-counts');
  await auditScreen(page);
});
