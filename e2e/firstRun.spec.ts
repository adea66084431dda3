import { plainPhoto } from '../testing/photos';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { button, choice } from './support/check';
import { countEffort, countUsualCheck } from './support/effort';
import { chooseFile } from './support/picture';

/** On a phone, after the field itself: the day, and OK. */
const DATE_PICKER_TAPS = 2;

test.beforeEach(({ setClock }) => setClock('2027-03-08T10:00:00Z'));

test('from install to her first report takes at most 28 taps and 800 words', async ({ page, api }) => {
  const effort = countEffort(page);
  const { tap, read, total, screens } = effort;
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  async function type(name: string, text: string) {
    if (!(await field(name).evaluate((input) => input === document.activeElement))) await tap(field(name));
    await field(name).fill(text);
  }
  async function arrive(heading: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await read(heading);
  }

  await page.goto('/');
  await arrive('Beta');
  await tap(button(page, 'Continue'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await arrive('Create an account');
  await shoot(page, 'first-sign-up');
  await type('E-mail', 'ana@example.com');
  await type('Password', 'a quiet morning walk');
  await tap(button(page, 'Sign up'));
  await expect(field('Code')).toBeVisible();
  await read('Code');
  await type('Code', await api.mailedCode('ana@example.com'));
  await tap(button(page, 'Confirm'));

  await arrive('What should we call you?');
  await shoot(page, 'setup-name');
  await type('Username', 'ana_check');
  await tap(button(page, 'Next'));
  await arrive('About you');
  await expect(page.getByRole('alert')).toBeHidden();
  await shoot(page, 'setup-about');
  await type('Birth year', '1984');
  await tap(button(page, 'Next'));
  await arrive('Cycle');
  await type('Last period start', '2027-03-01');
  await shoot(page, 'setup-cycle');
  await tap(button(page, 'Save profile'));

  await expect(page.getByText('Hello, ana_check')).toBeVisible();
  await expect(button(page, /^New quiz/)).toBeVisible();
  await expect(page.getByTestId('suggested-article')).toBeVisible();
  await read('Home');
  await countUsualCheck(page, effort);

  const { taps, words } = total();
  const counts = Object.entries(screens).map(([name, shown]) => `${name} ${shown.length}`);
  console.log(
    `First run: ${taps + DATE_PICKER_TAPS} taps and ${words} words on ${counts.length} screens: ${counts.join(', ')}`,
  );
  expect(taps + DATE_PICKER_TAPS).toBeLessThanOrEqual(28);
  expect(words).toBeLessThanOrEqual(800);
});

test('Home offers set-up until she has finished it, and then greets her by name and picture', async ({ page, api }) => {
  const member = await api.createMember({ profile: null });
  await signIn(page, member);
  await expect(button(page, 'Choose a name')).toBeVisible();
  await shoot(page, 'home-unnamed');
  await button(page, /^Finish setting up, 3 steps left/).click();
  await page.getByRole('textbox', { name: 'Username' }).fill('ana_check');
  await button(page, /^Add a picture/).click();
  await chooseFile(page, await plainPhoto('green'));
  await button(page, 'Save').click();
  await expect(button(page, 'Edit picture')).toBeVisible();
  await auditScreen(page);
  await button(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1970');
  await choice(page.getByRole('radiogroup', { name: 'Left side' }), 'Flat').click();
  await button(page, 'Next').click();
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await auditScreen(page);
  await button(page, 'Finish later').click();

  await expect(button(page, 'Your profile, ana_check').getByTestId('avatar')).toHaveAccessibleName('Your picture');
  await shoot(page, 'home-greeting');
  await page.setViewportSize({ width: 320, height: 480 });
  await button(page, /^Finish setting up, 1 step left/).click();
  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await page.getByRole('textbox', { name: 'Last period start' }).fill('2027-03-01');
  await page.getByRole('radiogroup', { name: 'When to check' }).getByRole('radio', { checked: false }).click();
  await button(page, 'Save profile').click();
  await expect(page.getByText('Hello, ana_check')).toBeVisible();
  await expect(button(page, /^Finish setting up/)).toBeHidden();
  await expect
    .poll(() => api.call('GET', '/profile', member.token))
    .toMatchObject({
      username: 'ana_check',
      avatarUri: expect.any(String),
      birthYear: 1970,
      leftSideState: 'flat',
      checkTiming: 'cycle',
    });
});
