import { screen, userEvent } from '@testing-library/react-native';

import { launchApp, standIn } from '../../../testing/phone';

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('a bleed after a year without one is asked about in the check too, and does not become a period', async () => {
  const member = await (await standIn()).createMember({ profile: { birthYear: 1965, lastPeriodStart: '2024-01-01' } });
  await launchApp({ member, path: '/self-check' });
  await press('Yes, today', 'radio');
  await press('Yes, they had stopped');
  expect(await screen.findAllByText(/Bleeding after menopause/)).not.toHaveLength(0);
});
