import { setImmediate } from 'node:timers/promises';

import { together } from './together';

test('keys asked for in one turn share a look-up, up to its size', async () => {
  const find = together(2, async (keys) => [keys.join('+')]);
  expect((await Promise.all(['a', 'b', 'c'].map(find))).flat()).toEqual(['a+b', 'a+b', 'c']);
});

test('a key never joins a look-up that has begun, nor waits for it', async () => {
  const find = together(9, (keys) => (keys.includes('slow') ? new Promise(() => {}) : Promise.resolve(keys)));
  void find('slow');
  await setImmediate();
  expect(await find('later')).toEqual(['later']);
});

test('a failure reaches those who shared the look-up, and no one after', async () => {
  const find = together(9, (keys) =>
    keys.includes('bad') ? Promise.reject(new Error('lost')) : Promise.resolve(keys),
  );
  expect(await Promise.allSettled([find('bad'), find('a')])).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);
  expect(await find('a')).toEqual(['a']);
});
