import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDaysTo, localDateOf } from '@/rules';

import { aHistory, aLog, aProfile, logsFrom, nextId } from '../../../testing/builders';
import { launchApp, pickDate, press, setAppState, standIn } from '../../../testing/phone';
import { periodStarts, withChecks } from '../../../testing/stories';

const day = (days: number) => addDaysTo(localDateOf(new Date()), days);
const history = () => require('@/store/member').useMember.getState().history;

async function open(path: string, profile: object, records: object = {}) {
  const api = await standIn();
  const member = await api.createMember({ profile });
  await api.push(member, records);
  return { api, member, ...(await launchApp({ member, path })) };
}

test('a bleed after a year without one is asked about in the check too, and removing it repeats the advice', async () => {
  const { router } = await open('/self-check', { birthYear: 1965, lastPeriodStart: '2024-01-01' });
  await press('Yes, today', 'radio');
  await press('Yes, they had stopped');
  await screen.findByText(/Bleeding after menopause/);
  await press('Done');

  act(() => router.push(`/day/${day(0)}`));
  await press('None', 'radio');
  await press('Save');
  await screen.findByText(/Bleeding after menopause/);
  await press('Cancel');

  act(() => router.push('/edit-profile/cycle'));
  await press('I have periods', 'radio');
  await press('Save');
  await press('It was set by mistake');
  await screen.findByText(/Bleeding after menopause/);
  await press('Cancel');
  expect(history()).toMatchObject({ profile: { periodStatus: 'menopause' }, cycleLogs: [{ flow: 'medium' }] });
});

test('"Not yet" is still her answer after Back', async () => {
  await open('/self-check', { lastPeriodStart: day(-30) });
  await press('Not yet', 'radio');
  await press('Begin');
  await press('Back');
  expect(await screen.findByRole('radio', { name: 'Not yet' })).toBeChecked();
});

test('the next check asks what she did not answer after her period, and her answer is about those days', async () => {
  const profile = aProfile({ lastPeriodStart: day(-50) });
  const cycleLogs = logsFrom(day(-22), 5, { flow: 'medium' });
  const { checks } = withChecks(aHistory({ profile, cycleLogs }), {
    [day(-43)]: {},
    [day(-26)]: { both: { tenderness: 2 } },
  });
  await open('/self-check', profile, { checks, cycleLogs });
  await screen.findByText(/Answer for the days just after your period/);
  await press('Gone', 'radio');
  await waitFor(() => expect(history().followUps).toMatchObject([{ checkId: checks[1].id, date: day(-17) }]));
});

test.each([
  [/^A new period/, [-30, -2]],
  [/^A correction/, [-2]],
])('changing her last period start asks what it means: %s', async (answer, starts) => {
  await open('/edit-profile/cycle', { lastPeriodStart: day(-30) });
  await press(/^Last period start/);
  await pickDate(new Date(`${day(-2)}T12:00`));
  await press('Save');
  await press(answer);
  await waitFor(() => expect(periodStarts(history().profile, [])).toEqual(starts.map(day)));
});

test('the Assessment does not ask for a period that she has logged', async () => {
  await open('/assessment', { lastPeriodStart: null }, { cycleLogs: [aLog(day(-3), { flow: 'medium' })] });
  expect(await screen.findAllByTestId('explanation')).not.toHaveLength(0);
});

test('a log that another phone has just changed is kept, and she is told so', async () => {
  const log = aLog(day(0), { note: 'Morning', revision: nextId() });
  const { api, member } = await open(`/day/${day(0)}`, {}, { cycleLogs: [log] });
  await screen.findByDisplayValue('Morning');
  await api.push(member, { cycleLogs: [{ ...log, note: 'Evening', revision: nextId(), editedFrom: [log.revision] }] });
  setAppState('active');
  await waitFor(() => expect(history().cycleLogs).toMatchObject([{ note: 'Evening' }]));

  await press('Delete log');
  await screen.findByText('Delete this day’s log?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete log' }).at(-1));
  await press('Show the day');
  await screen.findByDisplayValue('Evening');
  expect(screen.queryByText('Day log deleted')).toBeNull();
});
