import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { launchApp, pickDate, press, pressBack, setOnline, standIn } from '../../../testing/phone';
import { testOnBothPhones } from '../../../testing/phone/bothPhones';

const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new install opens on creating an account, and on Sign in once she has been signed in', async () => {
  const member = await (await standIn()).createMember();
  await launchApp({ firstRun: true });
  await press('Continue');
  await screen.findByRole('button', { name: 'Sign up' });
  await press('Sign in');
  await screen.findByRole('button', { name: /Forgot password/ });
  await type('E-mail', member.email);
  await type('Password', member.password);
  await press('Sign in');
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await press('Sign out');
  expect(await screen.findByRole('button', { name: /Forgot password/ })).toBeOnTheScreen();
});

testOnBothPhones(
  'set-up works offline but for the name, Back loses nothing, and each section is paid once',
  async () => {
    const api = await standIn();
    const member = await api.createMember({ profile: null });
    const { native } = await launchApp({ member, path: '/profile-setup' });
    await screen.findByLabelText('Username');
    setOnline(false);
    await press('Skip this step');
    await type('Birth year', ' 1 984 ');
    await press('Next');
    await type('Cycle length', '30 days');
    await press('Back');
    await type('Birth year', '1985');
    await press('Next');
    expect(await screen.findByLabelText('Cycle length')).toHaveDisplayValue('30 days');
    if (native.Platform.OS === 'android') {
      act(() => void pressBack());
      expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('1985');
      await press('Next');
    }
    await press(/^Last period start/);
    act(() => pickDate(new Date()));
    await press('Save profile');

    await userEvent.press(await screen.findByRole('tab', { name: 'Assessment' }));
    await press('Complete profile');
    for (const question of ['Family history', 'Prior breast diagnosis']) {
      await userEvent.press(within(await screen.findByLabelText(question)).getByRole('radio', { name: 'No' }));
    }
    await press('Save profile');
    setOnline(true);
    await waitFor(async () =>
      expect(await api.call('GET', '/profile', member.token)).toMatchObject({
        birthYear: 1985,
        cycleLength: 30,
        complete: true,
      }),
    );
    expect(await api.call('GET', '/points', member.token)).toMatchObject({ balance: 30 });
  },
);
