import { once } from 'node:events';
import { createServer } from 'node:http';

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { launchApp, standIn } from '../../testing/phone';
import { testOnBothPhones } from '../../testing/phone/bothPhones';

const NOTE = 'a ridge under the left arm';
const ADDRESS = 'planted@example.com';

let mockSdkLoads = 0;
jest.mock('@sentry/react-native', () => {
  mockSdkLoads++;
  return jest.requireActual('@sentry/react-native');
});

let mockFault: Error | null = null;
jest.mock('@/components/home/DueCard', () => ({
  DueCard: () => {
    if (mockFault) throw mockFault;
    return null;
  },
}));

/** A message whose later lines look like frames, above a real Hermes stack. */
function plantedError(): Error {
  const error = new TypeError(`Bad note "${NOTE}"\n    at ${NOTE} (${ADDRESS}:1:2)\n${ADDRESS}:3:4`);
  error.stack = `${error}\n    at saveLog (address at /data/${ADDRESS}/index.android.bundle:1:4321)`;
  return Object.assign(error, { note: NOTE, cause: new Error(ADDRESS) });
}

let received: string[];
let receiver: ReturnType<typeof createServer>;
const appHandler = ErrorUtils.getGlobalHandler();

beforeEach(async () => {
  received = [];
  receiver = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray());
    received.push(`${request.url} ${JSON.stringify(request.headers)}\n${body}`);
    response.end('{}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${receiver.address().port}/1`;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  receiver.close();
  receiver.closeAllConnections();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  delete globalThis.__SENTRY__;
  ErrorUtils.setGlobalHandler(appHandler);
  mockSdkLoads = 0;
  mockFault = null;
});

const launchMember = async () => launchApp({ member: await (await standIn()).createMember({ email: ADDRESS }) });
const eventOf = (request: string) => JSON.parse(request.split('\n').at(-1));

testOnBothPhones('an uncaught error is reported with its kind and place, and with nothing of hers', async () => {
  const passedOn = jest.fn();
  ErrorUtils.setGlobalHandler(passedOn);
  await launchMember();
  await waitFor(() => expect(mockSdkLoads).toBe(1));

  const sdk = require('@sentry/react-native');
  sdk.setUser({ email: ADDRESS });
  sdk.setExtra('note', NOTE);
  sdk.addBreadcrumb({ message: NOTE });
  sdk.captureMessage(NOTE);
  ErrorUtils.getGlobalHandler()(plantedError(), true);
  sdk.captureException({ note: NOTE, name: ADDRESS });
  sdk.captureException(NOTE);
  await waitFor(() => expect(received).toHaveLength(3));
  await sdk.flush();

  expect(received).toHaveLength(3);
  expect(received.join()).not.toMatch(/ridge|planted|example\.com|\/api\/(sync|profile)/);
  expect(received.map(eventOf)).toContainEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    platform: 'javascript',
    level: 'fatal',
    release: expect.stringMatching(/^breast-health@/),
    tags: { os: require('react-native').Platform.OS },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Message withheld',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: {
            frames: [{ filename: 'app:///index.android.bundle', function: 'saveLog', lineno: 1, colno: 4321 }],
          },
        },
      ],
    },
  });
  expect(passedOn).toHaveBeenCalledTimes(1);
});

test('a screen that fails to draw is reported', async () => {
  mockFault = plantedError();
  await launchMember();

  await screen.findByText('Something went wrong');
  await waitFor(() => expect(received).not.toEqual([]));
  expect(eventOf(received[0]).exception.values).toMatchObject([{ type: 'TypeError' }]);
  expect(received.join()).not.toMatch(/ridge|planted/);
});

test('with the receiver down, the report is dropped and the app carries on', async () => {
  await once(receiver.close(), 'close');
  mockFault = plantedError();
  await launchMember();
  await screen.findByText('Something went wrong');
  await waitFor(() => expect(mockSdkLoads).toBe(1));
  await require('@sentry/react-native').flush();

  mockFault = null;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('without a DSN the SDK is never loaded, even by an error', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await launchMember();
  await screen.findByText('Turn on reminders');

  require('./crashReports').reportCrash(plantedError());

  expect(mockSdkLoads).toBe(0);
});
