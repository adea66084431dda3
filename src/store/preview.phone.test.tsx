import { screen, userEvent } from '@testing-library/react-native';

import { aHistory, withCheck } from '../../testing/builders';
import { launchApp, launchStores, phone, press, standIn } from '../../testing/phone';

/** A returning launch on a disk that gives up her records only when told to. */
async function launchSlowly(newLump: boolean, pathOf = (_checkId: string) => '/') {
  const api = await standIn();
  const member = await api.createMember({ profile: { lastPeriodStart: '2026-12-01' } });
  const { checks } = withCheck(aHistory(), '2026-12-08', { right: { newLump } });
  await api.push(member, { checks });
  await launchStores(member);

  let release: (fault?: Error) => void;
  phone.beforeReadingRecords = new Promise((resolve) => (release = resolve));
  await launchApp({ path: pathOf(checks[0].id) });
  return release;
}

test('the first frame has her warning, and a period logged on it is saved once her history is in', async () => {
  const release = await launchSlowly(true);
  await screen.findByRole('button', { name: 'Start self-check' });
  expect(screen.getByTestId('red-flag-banner')).toHaveTextContent(/Lump 1, right side/);
  expect(screen.queryByTestId('points-card')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Log period' }));
  await press('Started today');
  release();
  await screen.findByText(/^Period logged/);
  expect(screen.getByTestId('points-card')).toBeOnTheScreen();
});

test('a link to a report waits for her history, and never calls it missing', async () => {
  const release = await launchSlowly(true, (id) => `/report/${id}`);
  await screen.findByTestId('red-flag-banner', { includeHiddenElements: true });
  expect(screen.queryByRole('heading')).toBeNull();
  release();
  expect(await screen.findByRole('heading', { name: 'Report' })).toBeOnTheScreen();
});

test('records that prove damaged behind the first frame never leave a calm Home', async () => {
  const release = await launchSlowly(true);
  await screen.findByTestId('red-flag-banner');
  const stages = [];
  require('./member').useMember.subscribe(() => stages.push(require('./account').useAccount.getState().stage));
  release(new Error('database disk image is malformed'));
  await screen.findByText('Your records were restored');
  expect(stages[0]).toBe('starting');
  expect(screen.getByTestId('red-flag-banner')).toBeOnTheScreen();
});
