import type { Page } from '@playwright/test';
import type { Member } from '../../testing/api';
import { storedMeta, storedSession } from '../../testing/session';

const API_CALLS = '**/api/**';

/** Stores what a phone holds after the Beta notice and, given a member, after she signs in. */
export async function seedDevice(page: Page, member?: Member): Promise<void> {
  // Any address of the server reaches the app's storage, and this one loads no app.
  await page.goto('/api/health');
  await page.evaluate(
    (entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    { ...storedMeta(), ...(member && storedSession(member)) },
  );
}

/** Opens the app past the Beta notice, signed out. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await seedDevice(page);
  await page.goto(path);
}

/** Opens the app as a member who has just signed in, so her records arrive with the first sync. */
export async function signIn(page: Page, member: Member, path = '/'): Promise<void> {
  await seedDevice(page, member);
  await page.goto(path);
}

/** Airplane mode. A page cannot reload in it: for that, use `setReachable`. */
export async function setOffline(page: Page, offline: boolean): Promise<void> {
  await page.context().setOffline(offline);
}

/** The device has a network, but no call gets through to the API. */
export async function setReachable(page: Page, reachable: boolean): Promise<void> {
  await (reachable ? page.context().unroute(API_CALLS) : page.context().route(API_CALLS, (route) => route.abort()));
}
