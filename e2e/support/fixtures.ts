import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Api, type Member } from '../../testing/api';
import type { RunningServer } from '../../testing/server';
import { hostStandIn } from '../../testing/standIn';
import { Guard } from './guard';
import { doubleEveryPress } from './taps';

interface Fixtures {
  /** A stand-in of this test's own, so that no switch, member or content reaches another test. */
  server: RunningServer;
  api: Api;
  /** A verified member with a complete profile and no records. */
  member: Member;
  guard: Guard;
  /** Opens a page with storage of its own, on the same server and clock. */
  newDevice: () => Promise<Page>;
  /** Moves the server's clock and every device's to this moment, from which they run on. */
  setClock: (moment: string | Date) => Promise<void>;
  devices: { contexts: BrowserContext[]; clockOffset?: number };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await hostStandIn();
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  api: ({ server }, use) => use(new Api(server.url)),
  member: async ({ api }, use) => use(await api.createMember()),

  guard: [
    async ({ context }, use) => {
      const guard = new Guard();
      guard.watch(context);
      await doubleEveryPress(context);
      await use(guard);
      expect(guard.faults(), 'outside contacts and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  devices: async ({ context }, use) => {
    const contexts = [context];
    await use({ contexts });
    await Promise.all(contexts.slice(1).map((other) => other.close()));
  },
  newDevice: ({ browser, devices, guard }, use) =>
    use(async () => {
      const context = await browser.newContext();
      guard.watch(context);
      await doubleEveryPress(context);
      devices.contexts.push(context);
      if (devices.clockOffset !== undefined) await context.clock.setSystemTime(Date.now() + devices.clockOffset);
      return context.newPage();
    }),
  setClock: ({ api, devices }, use) =>
    use(async (moment) => {
      const now = new Date(moment);
      devices.clockOffset = now.getTime() - Date.now();
      await api.setSwitches({ now: now.toISOString() });
      await Promise.all(devices.contexts.map((context) => context.clock.setSystemTime(now)));
    }),
});
