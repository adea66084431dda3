import { aHistory, aProfile } from '../../../testing/builders';
import { mayBeAfterMenopause } from '..';

test.each([
  [{ birthYear: null, lastPeriodStart: null }, true],
  [{ birthYear: 1960, lastPeriodStart: '2026-01-01' }, true],
  [{ birthYear: 1975, lastPeriodStart: '2027-02-01' }, false],
  [{ birthYear: 1975, lastPeriodStart: '2027-04-01' }, false],
  [{ birthYear: 1995, lastPeriodStart: null }, false],
  [{ birthYear: 1960, lastPeriodStart: null, periodStatus: 'paused' }, false],
] as const)('with %j, flow raises the question of menopause: %s', (fields, asked) => {
  expect(mayBeAfterMenopause('2027-03-20', aHistory({ profile: aProfile(fields) }))).toBe(asked);
});
