import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { launchApp, phone, pickDate, press, standIn } from '../../../testing/phone';

test('the system pickers set her last period and her reminder time', async () => {
  const api = await standIn();
  const member = await api.createMember();
  await launchApp({ member, path: '/profile' });

  await press(/^Edit Cycle/);
  await press(/^Last period start/);
  expect(screen.getByTestId('date-picker').props.maximumDate.toDateString()).toBe(new Date().toDateString());
  act(() => pickDate(new Date(2024, 9, 27, 23, 30)));
  await press('Save');
  await press(/^A correction/);
  expect(await screen.findByRole('button', { name: /Last period start: 27 Oct 2024/ })).toBeOnTheScreen();

  await press(/^Edit Reminder/);
  await press(/^Time/);
  act(() => pickDate(new Date(2024, 9, 27, 19, 5)));
  await press('Save');
  await waitFor(async () =>
    expect(await api.call('GET', '/profile', member.token)).toMatchObject({
      lastPeriodStart: '2024-10-27',
      reminderTime: '19:05',
    }),
  );
});

test('a save that fails on a full disk says so and keeps what she typed', async () => {
  await launchApp({ member: await (await standIn()).createMember({ profile: null }), path: '/profile-setup?whole=1' });
  await userEvent.type(await screen.findByLabelText('Birth year'), '1984');
  phone.diskFull = true;
  await press('Next');
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1984');

  phone.diskFull = false;
  await press('Next');
  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});
