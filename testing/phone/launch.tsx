import { act, cleanupAsync, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Api, type Member } from '../api';
import type { RunningServer } from '../server';
import { storedMeta, storedSession } from '../session';
import { hostStandIn } from '../standIn';
import { phoneFetch } from './network';
import { phone, system } from './state';
import { clearTimers } from './timers';

interface Launch {
  /** Signs her in first. */
  member?: Member;
  path?: string;
  /** Leaves the Beta notice unread. */
  firstRun?: boolean;
}

const realFetch = fetch;
let root: ReactElement;
let server: Promise<RunningServer> | undefined;

/** This test's own stand-in server, started at the first call. */
export async function standIn(): Promise<Api> {
  return new Api((await (server ??= hostStandIn())).url, realFetch);
}

async function closeApp(): Promise<void> {
  await cleanupAsync();
  system.emit('close');
  system.removeAllListeners();
  clearTimers();
  globalThis.fetch = realFetch;
}

async function restart({ member, firstRun }: Launch): Promise<void> {
  process.env.EXPO_PUBLIC_API_URL = (await standIn()).url;
  await closeApp();
  const store = (into: Map<string, string>, entries: object) =>
    Object.entries(entries).forEach(([key, value]) => into.set(key, value));
  if (!firstRun && phone.storage.size === 0) store(phone.storage, storedMeta());
  if (member) store(phone.keychain, storedSession(member));

  jest.resetModules();
  globalThis.fetch = phoneFetch(realFetch);
}

/** As `launchApp` with no screen, which is several times quicker. Resolves once the start-up gate has settled. */
export async function launchStores(member?: Member) {
  await restart({ member });
  const stores = {
    ...(require('@/store/account') as typeof import('@/store/account')),
    ...(require('@/store/draft') as typeof import('@/store/draft')),
    ...(require('@/store/member') as typeof import('@/store/member')),
    ...(require('@/store/passwords') as typeof import('@/store/passwords')),
    ...(require('@/store/signingIn') as typeof import('@/store/signingIn')),
    ...(require('@/store/syncing') as typeof import('@/store/syncing')),
  };
  await stores.startApp();
  return stores;
}

/** Starts the real routes against the stand-in. A second call is a restart: only what the phone stored is left. */
export async function launchApp({ path = '/', ...launch }: Launch = {}) {
  await restart(launch);
  // The app updates as its database and server answer, which no `act` can wrap.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  require('@/store/launch');
  // This is expo-router's `renderRouter` without its fake timers, under which no real call would return.
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  const { ExpoRoot, router } = require('expo-router') as typeof import('expo-router');
  root = <ExpoRoot context={getMockContext('app')} location={path} />;
  render(root);
  await act(async () => {});
  return { router, native: require('react-native') as typeof import('react-native') };
}

/** Android makes a new window and mounts the screens again, while the app's modules live on. */
export async function recreateActivity(): Promise<void> {
  await cleanupAsync();
  phone.secureWindow = false;
  render(root);
  await act(async () => {});
}

afterEach(async () => {
  await closeApp();
  await (await server)?.stop();
  server = undefined;
});
