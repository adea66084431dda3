import { startServer } from '../testing/server';
import { expect, test as base } from './support';
import { button, completeCheck } from './support/check';
import { enterCredentials } from './support/credentials';

// The real server on a SQLite file, as `npm start` runs it.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use, testInfo) => {
    const server = await startServer('main', { DATA_DIR: testInfo.outputPath('data') });
    await use(server);
    await server.stop();
  },
});

test('a newcomer signs up and does a check, which outlasts a restart of app and server', async ({
  page,
  server,
  newDevice,
}, testInfo) => {
  const account = { email: 'newcomer@example.com', password: 'a quiet morning walk' };
  const printedCode = () => /newcomer@example\.com.*(\d{6})$/m.exec(server.output())?.[1];
  await page.goto('/');
  await button(page, 'Continue').click();
  await enterCredentials(page, account, 'Sign up');
  await expect.poll(printedCode).toBeTruthy();
  await page.getByRole('textbox', { name: 'Code' }).fill(printedCode()!);
  await button(page, 'Confirm').click();
  await button(page, 'Finish later').click();

  const id = await completeCheck(page, { left: { tenderness: 1, textureNote: 'soft and even' } });
  await expect(page.getByText('soft and even')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('points-card')).toHaveAccessibleName('Points, 50');

  await server.stop();
  const restarted = await startServer('main', {
    DATA_DIR: testInfo.outputPath('data'),
    PORT: new URL(server.url).port,
  });
  try {
    await page.goto(`/report/${id}`);
    await expect(page.getByText('soft and even')).toBeVisible();

    const second = await newDevice();
    await second.goto('/');
    await button(second, 'Continue').click();
    await button(second, 'Sign in').click();
    await enterCredentials(second, account);
    await second.getByTestId('check-card').click();
    await expect(second.getByText('soft and even')).toBeVisible();
  } finally {
    await restarted.stop();
  }
});
