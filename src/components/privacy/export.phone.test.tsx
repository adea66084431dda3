import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { launchApp, phone, press, standIn } from '../../../testing/phone';

test('her export goes to the share sheet, and its file goes when she leaves Profile', async () => {
  const member = await (await standIn()).createMember();
  await launchApp({ member, path: '/profile' });
  await press('Export my data');
  await press('Everything (JSON)');
  await waitFor(() => expect(phone.shared).toMatchObject([{ mimeType: 'application/json' }]));
  expect(JSON.parse(phone.shared[0].content).profile.email).toBe(member.email);
  expect(phone.files.size).toBe(1);

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await waitFor(() => expect(phone.files.size).toBe(0));
});
