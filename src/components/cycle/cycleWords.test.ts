import { aHistory, noonOf } from '../../../testing/builders';
import { periodsFrom, withChecks } from '../../../testing/stories';
import { cycleSinceThen } from './cycleWords';

test.each([
  [1, 'gone', ['3 April: your soreness had gone.']],
  [2, 'usual', ['3 April: your soreness had settled back to your usual.']],
  [1, 'still_there', ['3 April: still there. Your soreness had not settled.']],
  // Its concern says so.
  [2, 'still_there', []],
])('"Since then", after tenderness of %i and the answer %s', (tenderness, answer, lines) => {
  const history = withChecks(aHistory(), { '2027-03-08': {}, '2027-03-24': { both: { tenderness } } });
  const [date, check] = ['2027-04-03', history.checks[1]];
  const followUps = [
    { id: 'answer', date, createdAt: noonOf(date), checkId: check.id, symptoms: ['soreness'], answer },
  ];
  expect(cycleSinceThen(check, { ...history, followUps }, date)).toEqual(lines);
});

test('"Since then" names the pattern that her answer decided', () => {
  const history = withChecks(aHistory({ cycleLogs: periodsFrom('2027-03-29', 1) }), {
    '2027-03-24': { both: { tenderness: 1 } },
  });
  const [date, check] = ['2027-04-03', history.checks[0]];
  const followUps = [
    { id: 'answer', date, createdAt: noonOf(date), checkId: check.id, symptoms: ['soreness'], answer: 'still_there' },
  ];
  expect(cycleSinceThen(check, { ...history, followUps }, date).at(-1)).toBe(
    'Your soreness has not been only before periods.',
  );
});
