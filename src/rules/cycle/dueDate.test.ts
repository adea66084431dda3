import { nextDueDate } from '..';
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
