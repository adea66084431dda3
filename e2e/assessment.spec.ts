import { aCheck } from '../testing/builders';
import { auditScreen, expect, setReachable, shoot, signIn, test } from './support';

const today = () => new Date().toISOString().slice(0, 10);

test('acceptance 8: with no birth year, the Assessment is a guide that lists it', async ({ page, api }) => {
  await signIn(page, await api.createMember({ profile: { birthYear: null } }));
  await page.getByRole('tab', { name: 'Assessment' }).click();

  await expect(page.getByRole('listitem')).toHaveText([/Birth year$/]);
  await expect(page.getByTestId('explanation')).toHaveCount(0);
  await auditScreen(page);
  await shoot(page, 'assessment-guide');

  await page.getByRole('button', { name: 'Complete profile' }).click();
  await expect(page.getByRole('textbox', { name: 'Birth year' })).toBeVisible();
});

test('acceptance 9: each explanation links a source, also offline', async ({ page, api }) => {
  const profile = { birthYear: new Date().getFullYear() - 45, familyHistory: true, priorBreastCondition: true };
  await signIn(page, await api.createMember({ profile }));
  await expect(page.getByTestId('suggested-article')).toBeVisible();
  await setReachable(page, false);
  await page.reload();
  await page.getByRole('tab', { name: 'Assessment' }).click();

  const explanations = page.getByTestId('explanation');
  await expect(explanations.first()).toContainText('most never get breast cancer');
  await expect(explanations.getByRole('heading')).toContainText([
    'Age',
    'Family history',
    'An earlier breast condition',
    'United States',
    'England',
  ]);
  await expect(page.getByTestId('ten-year-chance')).toHaveText([/40.*1 in 65 \(1.5%\)/, /50.*1 in 42 \(2.4%\)/]);
  for (const explanation of await explanations.all()) {
    await expect(explanation.getByRole('link').first()).toHaveAttribute('href', /^https:\/\//);
  }
  await auditScreen(page);
  await shoot(page, 'assessment');

  await page.getByRole('button', { name: 'Related articles: Family history' }).click();
  await expect(page.getByTestId('article').first()).toContainText('Breast cancer in the family');
});

test('beside an open concern the Assessment gives no comfort, and her articles follow the finding', async ({
  page,
  api,
  member,
}) => {
  await api.push(member, { checks: [aCheck(today(), { left: { discharge: true } })] });
  await signIn(page, member, '/assessment');

  await expect(page.getByTestId('concern-advice')).toContainText('Fluid from the nipple');
  await expect(page.getByText(/Nothing on this page explains what you recorded/)).toBeVisible();
  await expect(page.getByText(/most never|7 in 8|From age/)).toHaveCount(0);
  await shoot(page, 'assessment-flagged');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('suggested-article').getByRole('button', { name: 'Fluid from a nipple' }).click();
  const articles = page.getByTestId('article');
  await expect(articles.first()).toContainText('Because you recorded discharge');
  await expect(articles.filter({ hasText: 'After menopause' })).not.toContainText('Because');
  await auditScreen(page);
  await shoot(page, 'education');
});

test('articles that fail to download say so, and come with Retry', async ({ page, member }) => {
  // The app also asks again by itself, so the server mends only at her press.
  await page.addInitScript(() => addEventListener('pointerdown', () => sessionStorage.setItem('pressed', 'yes'), true));
  await page.route('**/api/education', async (route) =>
    (await page.evaluate(() => sessionStorage.getItem('pressed')).catch(() => null))
      ? route.fallback()
      : route.fulfill({ status: 500, json: { error: 'server_error' } }),
  );
  await signIn(page, member, '/education');
  await expect(page.getByText('The server had a problem')).toBeVisible();
  await shoot(page, 'education-failed');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('article').first()).toBeVisible();
});
