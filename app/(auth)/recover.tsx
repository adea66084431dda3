import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AddressStep } from '@/components/recovery/AddressStep';
import { PasswordStep } from '@/components/recovery/PasswordStep';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useAccount } from '@/store/account';

export default function RecoverScreen(): ReactElement {
  // She may have gone back and typed another address.
  const underWay = useAccount(({ recovery, email }) => (recovery?.email === email ? recovery : null));
  return (
    <Screen header={{ title: t('recovery.title'), onLeave: () => router.dismissTo('/sign-in') }}>
      {underWay ? <PasswordStep recovery={underWay} /> : <AddressStep />}
    </Screen>
  );
}
