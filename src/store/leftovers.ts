import { useAccount } from './account';
import { eraseMember } from './memberLifecycle';
import { accountsOnPhone } from './outbox';

/** Erases what every account has left on this phone. For when nobody is signed in. */
export async function eraseLeftovers(): Promise<void> {
  for (const userId of await accountsOnPhone()) await eraseMember(userId);
  // It may say that her records are kept.
  useAccount.setState({ notice: null });
}
