import { nextDueDate, plannedReminders } from '..';
import { aCheck, aHistory, aProfile, logsFrom } from '../../../testing/builders';

const byCycle = { checkTiming: 'cycle' };
const period = (day, days = 5) => logsFrom(`2027-${day}`, days, { flow: 'medium' });

test.each([
  ['now, for a first check', {}, [], [], '03-20', '03-20'],
  ['on her day of the next month', {}, ['03-02'], [], '03-20', '04-15'],
  ['still, after a whole month is skipped', {}, ['03-02'], [], '06-01', '04-15'],
  ['whatever a check dated ahead says', {}, ['03-02', '12-02'], [], '03-20', '04-15'],
  ['on day 7 from the expected start', byCycle, ['03-08'], [], '03-20', '04-04'],
  ['on day 7 from the real one', byCycle, ['03-08'], period('03-31'), '04-04', '04-06'],
  ['still, once that day has passed', byCycle, ['03-08'], period('03-31'), '06-20', '04-06'],
  ['after flow on days 6 and 7', byCycle, ['03-08'], period('03-29', 7), '04-04', '04-05'],
  ['14 days or more after her latest', byCycle, ['03-24'], [], '03-25', '04-07'],
  ['on the 28th, not in a later month', byCycle, ['03-28'], [], '03-28', '04-28'],
  ['not today, while her period is late', byCycle, ['03-08'], [], '04-04', '04-05'],
  ['on the 28th, when no period has come', byCycle, ['03-08'], [], '04-15', '04-28'],
  ['on her day, with no start known', { ...byCycle, lastPeriodStart: null }, ['03-08'], [], '03-20', '04-15'],
  [
    'on her day, in a pause',
    { ...byCycle, periodStatus: 'paused', periodStatusSince: '2027-03-10' },
    ['03-08'],
    [],
    '03-20',
    '04-15',
  ],
])('the next check is due %s', (_, fields, checked, cycleLogs, today, due) => {
  const checks = checked.map((day) => aCheck(`2027-${day}`));
  const history = aHistory({ profile: aProfile({ reminderDay: 15, ...fields }), checks, cycleLogs });
  expect(nextDueDate(history, `2027-${today}`)).toBe(`2027-${due}`);
});

test.each([
  ['the expected day, and the last in case no period is logged', [], '03-20', ['04-04', '04-28']],
  ['one day once it is logged', period('03-31'), '04-01', ['04-06']],
  ['only the last while it is awaited', [], '04-05', ['04-28']],
])('by her cycle, April’s reminders are for %s', (_, cycleLogs, today, days) => {
  const history = aHistory({ profile: aProfile(byCycle), checks: [aCheck('2027-03-08')], cycleLogs });
  const dates = plannedReminders(history, `2027-${today}`).map(({ date }) => date.slice(5));
  expect(dates.slice(0, days.length + 1)).toEqual([...days, expect.stringMatching(/^05/)]);
});

test('a late period does not set the follow-up’s notification a second time', () => {
  const history = aHistory({ checks: [aCheck('2027-03-22', { both: { tenderness: 1 } })] });
  const noticeOn = (today) => plannedReminders(history, today).find(({ kind }) => kind === 'follow_up')?.date;
  expect([noticeOn('2027-03-22'), noticeOn('2027-04-03')]).toEqual(['2027-04-03', undefined]);
});
