import { readReport } from '@/rules';

import { aHistory } from '../../../testing/builders';
import { withChecks } from '../../../testing/stories';
import { changeSummary } from './changeSummary';

test.each([
  [{}, 'Tenderness, swelling and pain: at or below baseline.'],
  [
    { pain: 1 },
    'Since your baseline: pain up from none to mild, both sides; tenderness down from mild to none, both sides.',
  ],
])('scales that only fell take one sentence, which never hides a rise: %j', (both, words) => {
  const history = withChecks(aHistory(), { '2027-03-24': { both: { tenderness: 1 } }, '2027-04-08': { both } });
  expect(changeSummary(readReport(history.checks[1], history, []), history.profile)).toBe(words);
});
