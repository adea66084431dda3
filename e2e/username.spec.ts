import type { Page, Route } from '@playwright/test';
import type { MemberProfile } from '../src/rules';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';
import { button } from './support/check';

const field = (page: Page) => page.getByRole('textbox', { name: 'Username' });
const save = (page: Page) => button(page, 'Save');

async function typeName(page: Page, name: string) {
  await button(page, 'Edit username').click();
  await field(page).fill(name);
}

test('acceptance 11: the username "ana_check" is saved and shown on Profile', async ({
  page,
  api,
  member,
  newDevice,
}) => {
  await signIn(page, member, '/profile');
  await expect(page.getByTestId('username')).toHaveText(/^member_\d+$/);
  await typeName(page, ' ana_check ');
  await expect(field(page)).toHaveAttribute('autocapitalize', 'none');
  await expect(field(page)).toHaveAttribute('autocorrect', 'off');
  await expect(page.getByText('9 of 20')).toBeVisible();
  await expect(page.getByText('Available')).toBeVisible();
  await shoot(page, 'username');
  await save(page).click();

  await expect(page.getByTestId('username')).toHaveText('ana_check');
  await expect(page.getByRole('img', { name: 'Your initials, AC' })).toBeVisible();
  expect((await api.call<MemberProfile>('GET', '/profile', member.token)).username).toBe('ana_check');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('ana_check').filter({ visible: true }).first()).toBeVisible();

  const second = await newDevice();
  await signIn(second, member, '/profile');
  await expect(second.getByTestId('username')).toHaveText('ana_check');
});

test('a name that is taken, before or after it was checked, stays typed and offers free ones', async ({
  page,
  api,
  member,
}) => {
  await api.call('PUT', '/username', (await api.createMember()).token, { username: 'ana_check' });
  await signIn(page, member, '/profile');
  await typeName(page, 'Ana_Check');
  await expect(page.getByRole('alert')).toContainText('Name taken');
  await save(page).click();
  await expect(save(page)).toBeEnabled();
  await expect(field(page)).toHaveValue('Ana_Check');

  const alternatives = page.getByRole('button', { name: /^Use Ana_Check\d+$/ });
  await expect(alternatives).toHaveCount(3);
  await auditScreen(page);
  await shoot(page, 'username-taken');
  await alternatives.first().click();
  await expect(page.getByText('Available')).toBeVisible();
  const chosen = await field(page).inputValue();
  await field(page).press('Enter');
  await expect(page.getByTestId('username')).toHaveText(chosen);

  await typeName(page, 'quick_one');
  await expect(page.getByText('Available')).toBeVisible();
  await api.call('PUT', '/username', (await api.createMember()).token, { username: 'QUICK_ONE' });
  await save(page).click();
  await expect(page.getByRole('alert')).toContainText('Name taken');
  await expect(page.getByText('Available')).toBeHidden();
  await expect(page.getByRole('button', { name: /^Use quick_one/ })).toHaveCount(3);
});

test('a slow answer is not taken for the name typed since, and closes no other screen', async ({ page, member }) => {
  async function saveAndHold() {
    const held = new Promise<Route>((resolve) => void page.route('**/api/username', resolve, { times: 1 }));
    await save(page).click();
    return held;
  }
  await signIn(page, member, '/profile');
  await typeName(page, 'first_try');
  const refused = await saveAndHold();
  await field(page).fill('second_try');
  await refused.fulfill({ status: 409, json: { error: 'name_taken' } });
  await expect(save(page)).toBeEnabled();
  await expect(page.getByText('Available')).toBeVisible();

  const accepted = await saveAndHold();
  for (const name of ['Close', 'Discard changes', 'Privacy']) await button(page, name).click();
  await accepted.continue();
  await expect(page.getByText('Username saved')).toBeVisible();
  await expect(page).toHaveURL('/privacy');
});

test('a refused character, a wrong length and a lost connection are each named', async ({ page, member }) => {
  await signIn(page, member, '/profile');
  await typeName(page, 'an');
  await expect(page.getByText('2 of 20')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await save(page).click();
  await expect(page.getByRole('alert')).toContainText('Use 3 to 20 characters.');

  for (const [name, fault] of [
    ['ana.check', 'cannot contain “.”'],
    ['ana check', 'cannot contain a space'],
    ['rene\u0301e', 'cannot contain “é”'],
    ['ana🌸', 'cannot contain “🌸”'],
    ['ana\u200bcheck', 'cannot contain a hidden character'],
    ['a'.repeat(21), 'Use 3 to 20 characters.'],
  ]) {
    await field(page).fill(name!);
    await expect(page.getByRole('alert')).toContainText(fault!);
  }

  await field(page).fill('later_on');
  await setOffline(page, true);
  await expect(page.getByText('Changing your username needs a connection.')).toBeVisible();
  await expect(save(page)).toBeDisabled();
  await shoot(page, 'username-offline');
  await setOffline(page, false);
  await save(page).click();
  await expect(page.getByTestId('username')).toHaveText('later_on');
});
