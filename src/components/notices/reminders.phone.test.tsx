import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDaysTo, localDateOf, readConcerns } from '@/rules';

import { aCheck, aHistory, nextId, noonOf } from '../../../testing/builders';
import { makesSound, momentOf } from '../../../testing/phone/notifications';
import { launchApp, phone, press, setAppState, setOnline, standIn, untilGone } from '../../../testing/phone';
import { testOnBothPhones } from '../../../testing/phone/bothPhones';

const moments = (kind: string) =>
  phone.scheduled.filter(({ identifier }) => identifier.startsWith(kind)).map((request) => new Date(momentOf(request)));
const expectReminder = (day: number, hour: number, minute: number) =>
  waitFor(() => {
    const times = moments('check').map((moment) => [moment.getDate(), moment.getHours(), moment.getMinutes()]);
    expect(times.length).toBeGreaterThanOrEqual(23);
    expect(times).toEqual(times.map(() => [day, hour, minute]));
  });
const memberRemindedOn = async (reminderDay: number, reminderTime: string) =>
  (await standIn()).createMember({ profile: { reminderDay, reminderTime } });

testOnBothPhones(
  'the reminder is set once she asks for it, follows her profile, and is restored at launch',
  async () => {
    const member = await memberRemindedOn(12, '20:30');
    await launchApp({ member });
    await screen.findByText('Turn on reminders');
    expect(phone.permissions.notifications).toBe('ask');

    await press('Turn on reminders');
    await expectReminder(12, 20, 30);
    await untilGone('Turn on reminders');
    expect(phone.channels).toContain(phone.scheduled[0].trigger.channelId);
    expect(phone.scheduled.every(makesSound)).toBe(true);

    await (await standIn()).call('PUT', '/profile', member.token, { reminderDay: 28, reminderTime: '07:05' });
    setAppState('active');
    await expectReminder(28, 7, 5);

    phone.scheduled = [];
    setOnline(false);
    await launchApp();
    await expectReminder(28, 7, 5);
  },
);

test('choosing a day in Profile asks for permission and sets the reminder', async () => {
  const { router } = await launchApp({ member: await memberRemindedOn(3, '09:00') });
  await screen.findByText('Turn on reminders');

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
  await untilGone('Reminders off');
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

testOnBothPhones('a late reminder survives a launch, and the first release’s repeating one goes', async () => {
  const repeating = { type: 'monthly', day: 1, hour: 0, minute: 0 };
  const date = `${localDateOf(new Date()).slice(0, 7)}-01`;
  const late = {
    identifier: `check-${date}-00:00`,
    content: {},
    trigger: { type: 'date', date: +new Date(`${date}T00:00`) },
  };
  phone.scheduled = [{ identifier: 'monthly-reminder', content: {}, trigger: repeating }, late];
  phone.permissions.notifications = 'granted';
  await launchApp({ member: await memberRemindedOn(1, '00:00') });

  await waitFor(() => expect(phone.scheduled).toHaveLength(24));
  expect(moments('check')).toHaveLength(24);
  expect(phone.scheduled).toContain(late);
});

test('an appointment and a follow-up have discreet notices, and answering removes the follow-up’s', async () => {
  const day = (days: number) => addDaysTo(localDateOf(new Date()), days);
  const api = await standIn();
  const member = await api.createMember({ profile: { periodStatus: 'menopause', periodStatusSince: '2024-01-01' } });
  const checks = [
    aCheck(day(-30), { left: { discharge: true } }),
    aCheck(day(-1), { both: { tenderness: 2 }, recommendation: 'monitor' }),
  ];
  const flagKeys = readConcerns(aHistory({ checks }), day(0)).flatMap(({ keys }) => keys);
  const entry = () => ({ id: nextId(), date: day(0), createdAt: noonOf(day(0)) });
  await api.push(member, { checks, clinicianContacts: [{ ...entry(), flagKeys, nextDate: day(7) }] });
  phone.permissions.notifications = 'granted';
  await launchApp({ member });

  const dates = () => ['appointment', 'how_did_it_go', 'follow_up'].map((kind) => moments(kind).map(localDateOf));
  await waitFor(() => expect(dates()).toEqual([[day(6)], [day(8)], [day(13)]]));
  expect(JSON.stringify(phone.scheduled.map(({ content }) => content))).not.toMatch(
    /breast|period|lump|check|cycle|clinic|appointment|sore|settle/i,
  );

  await api.push(member, { followUps: [{ ...entry(), checkId: checks[1].id, answer: 'gone' }] });
  setAppState('active');
  await waitFor(() => expect(dates()).toEqual([[day(6)], [day(8)], []]));
});
