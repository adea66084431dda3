import type { Page } from '@playwright/test';
import type { Member } from '../../testing/api';
import { storedMeta, storedSession } from '../../testing/session';

const API_CALLS = '**/api/**';

/** Opens an address with what a phone holds after the Beta notice and, given a member, after she signs in. */
export async function openApp(page: Page, path = '/', member?: Member): Promise<void> {
  const seeding = await page.addInitScript(
    (entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    { ...storedMeta(), ...(member && storedSession(member)) },
  );
  await page.goto(path);
  await seeding.dispose();
}

/** Opens the app as a member who has just signed in, so her records arrive with the first sync. */
export const signIn = (page: Page, member: Member, path = '/'): Promise<void> => openApp(page, path, member);

/** Signs her in without a launch: any address of the server reaches the app's storage, and this one loads no app. */
export const seedDevice = (page: Page, member: Member): Promise<void> => openApp(page, '/api/health', member);

/** Airplane mode. A page cannot reload in it: for that, use `setReachable`. */
export async function setOffline(page: Page, offline: boolean): Promise<void> {
  await page.context().setOffline(offline);
}

/** The device has a network, but no call gets through to the API. */
export async function setReachable(page: Page, reachable: boolean): Promise<void> {
  await (reachable ? page.context().unroute(API_CALLS) : page.context().route(API_CALLS, (route) => route.abort()));
}
