import type { Page } from '@playwright/test';
import type { HealthHistory } from '../../src/rules';
import type { Api, Member } from '../../testing/api';
import { button } from './check';
import { signIn } from './device';

/** A new member whose account holds this history. */
export async function memberWith(api: Api, { profile, ...records }: HealthHistory): Promise<Member> {
  const member = await api.createMember({ profile });
  await api.push(member, records);
  return member;
}

/** Opens a screen about the latest check of this history. */
export async function openLatest(page: Page, api: Api, history: HealthHistory, screen = 'report'): Promise<Member> {
  const member = await memberWith(api, history);
  await signIn(page, member, `/${screen}/${history.checks.at(-1)!.id}`);
  return member;
}

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

/** Screens that she has left stay in the page, hidden. */
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
