import { expect, signIn, test } from './support';

test('the clocks of the server and of every device move together', async ({ page, api, newDevice, setClock }) => {
  await setClock('2031-05-20T09:00:00Z');
  const member = await api.createMember();
  const devices = [page, await newDevice()];

  for (const device of devices) {
    await signIn(device, member);
    await expect(device.getByRole('tab', { name: 'Home' })).toBeVisible();
    expect(await device.evaluate(() => new Date().toISOString())).toMatch(/^2031-05-20T09:0/);
  }
  expect(await api.call('GET', '/profile', member.token)).toMatchObject({
    complete: true,
    createdAt: expect.stringMatching(/^2031-05-20/),
  });
});

test('the guard notices an outside address and an uncaught error', async ({ page, guard }) => {
  await page.route('https://outside.test/', (route) => route.fulfill({ body: '' }));
  await page.setContent('<img src="https://outside.test/"><script>throw new Error("on purpose")</script>');

  await expect
    .poll(() => guard.faults().sort())
    .toEqual(['Contacted https://outside.test/', expect.stringContaining('on purpose')]);
  guard.allow(/outside\.test|on purpose/);
});
