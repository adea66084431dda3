/** What accounts that are not signed in have left on this phone: tokens to revoke, and records. */
import { callAuth, wasDeleted } from '@/api/auth';
import { hasFailed } from '@/api/client';
import { queryClient } from '@/api/connection';

import { memberLink } from './member';
import { eraseMember, readClosedMember } from './memberLifecycle';
import { accountsOnPhone } from './outbox';
import { endedTokens, storedSession } from './session';

export const LEFTOVERS_QUERY = { queryKey: ['accountsOnPhone'], queryFn: accountsOnPhone };

let lastEdit: Promise<unknown> = Promise.resolve();

function editEndedTokens(edit: (tokens: string[]) => string[]): Promise<void> {
  const edited = lastEdit.then(async () => {
    const tokens = edit((await endedTokens.read()) ?? []);
    await endedTokens.write(tokens.length > 0 ? tokens : null);
  });
  lastEdit = edited.catch(() => undefined);
  return edited;
}

async function revoke(token: string): Promise<void> {
  await callAuth('signout', undefined, token).catch((error) => {
    if (!hasFailed(error, 'unauthorized')) throw error;
  });
  await editEndedTokens((tokens) => tokens.filter((other) => other !== token));
}

/** A keychain that cannot note it must not keep her signed in, so the token then gets one try. */
export const revokeLater = (token: string): Promise<void> =>
  editEndedTokens((tokens) => [...tokens, token]).catch(() => void revoke(token).catch(() => undefined));

export async function revokeEndedTokens(): Promise<void> {
  await Promise.all(((await endedTokens.read()) ?? []).map(revoke));
}

async function closedAccounts(): Promise<string[]> {
  const [userIds, session] = await Promise.all([accountsOnPhone(), storedSession.read()]);
  return userIds.filter((userId) => userId !== session?.userId);
}

export async function eraseClosedAccounts(): Promise<void> {
  for (const userId of await closedAccounts()) await eraseMember(userId);
}

export async function eraseDeletedAccounts(onErased: () => void): Promise<void> {
  for (const userId of await closedAccounts()) {
    if (!(await wasDeleted(userId))) continue;
    await eraseMember(userId);
    onErased();
    void queryClient.invalidateQueries(LEFTOVERS_QUERY);
  }
}

/** An address has one account, so another that had the open account's address is one that the server has lost. */
export async function findLostAccount(): Promise<string | null> {
  const email = memberLink().replica.snapshot().documents.member?.email;
  for (const userId of await closedAccounts()) {
    const earlier = await readClosedMember(userId).catch(() => null);
    if (email && earlier?.documents.member?.email === email && !(await wasDeleted(userId))) return userId;
  }
  return null;
}
