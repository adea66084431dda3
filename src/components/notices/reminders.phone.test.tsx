import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { launchApp, phone, setAppState, setOnline, standIn } from '../../../testing/phone';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));
const expectReminder = (day: number, hour: number, minute: number) =>
  waitFor(() => expect(phone.scheduled).toMatchObject([{ trigger: { type: 'monthly', day, hour, minute } }]));
const memberRemindedOn = async (reminderDay: number, reminderTime: string) =>
  (await standIn()).createMember({ profile: { reminderDay, reminderTime } });

test('the reminder is set once she asks for it, follows her profile, and is restored at launch', async () => {
  const member = await memberRemindedOn(12, '20:30');
  await launchApp({ member });
  await screen.findByText('Get a monthly reminder');
  expect(phone.permissions.notifications).toBe('ask');

  await press('Turn on reminders');
  await expectReminder(12, 20, 30);
  await waitFor(() => expect(screen.queryByText('Get a monthly reminder')).toBeNull());
  expect(phone.channels).toContain(phone.scheduled[0].trigger.channelId);
  expect(JSON.stringify(phone.scheduled)).not.toMatch(/breast|period|lump|check|cycle/i);

  await (await standIn()).call('PUT', '/profile', member.token, { reminderDay: 28, reminderTime: '07:05' });
  setAppState('active');
  await expectReminder(28, 7, 5);

  phone.scheduled = [];
  setOnline(false);
  await launchApp();
  await expectReminder(28, 7, 5);
});

test('choosing a day in Profile asks for permission and sets the reminder', async () => {
  const { router } = await launchApp({ member: await memberRemindedOn(3, '09:00') });
  await screen.findByText('Get a monthly reminder');

  router.push('/edit-profile/reminder');
  const day = await screen.findByLabelText('Day of the month');
  await userEvent.clear(day);
  await userEvent.type(day, '17');
  await press('Save');

  await expectReminder(17, 9, 0);
});

test('a refusal shows Reminders off, which opens the settings and goes when she has allowed them', async () => {
  phone.answer = 'denied';
  const { native } = await launchApp({ member: await memberRemindedOn(5, '08:00') });
  await press('Turn on reminders');
  await screen.findByText('Reminders off');
  expect(phone.scheduled).toEqual([]);

  await press('Open settings');
  expect(native.Linking.openSettings).toHaveBeenCalled();

  setAppState('background');
  phone.permissions.notifications = 'granted';
  setAppState('active');
  await expectReminder(5, 8, 0);
  await waitFor(() => expect(screen.queryByText('Reminders off')).toBeNull());
});

test('her reminder goes when she signs out, and the next member’s when her account is deleted', async () => {
  phone.permissions.notifications = 'granted';
  await launchApp({ member: await memberRemindedOn(5, '08:00') });
  await expectReminder(5, 8, 0);
  await require('@/store/account').signOut();
  await waitFor(() => expect(phone.scheduled).toEqual([]));

  await launchApp({ member: await memberRemindedOn(20, '18:15') });
  await expectReminder(20, 18, 15);
  await require('@/store/account').deleteAccount();
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});
