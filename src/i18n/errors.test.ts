import { ApiError } from '@/api/client';

import { describeError } from './errors';

test.each([
  [undefined, 'later'],
  [12, 'in a minute'],
  [841, 'in 15 minutes'],
  [21 * 3600 + 1, 'in 22 hours'],
])('a wait of %s seconds reads "%s"', (seconds, words) => {
  expect(describeError(new ApiError('rate_limited', seconds))).toBe(
    `There have been too many tries. Try again ${words}.`,
  );
});
