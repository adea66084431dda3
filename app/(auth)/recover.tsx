import { useState, type ReactElement } from 'react';

import { AddressStep } from '@/components/recovery/AddressStep';
import { PasswordStep } from '@/components/recovery/PasswordStep';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { Recovery } from '@/store/recovery';

export default function RecoverScreen(): ReactElement {
  const [recovery, setRecovery] = useState<Recovery | null>(null);
  return (
    <Screen header={{ title: t('recovery.title') }}>
      {recovery ? <PasswordStep recovery={recovery} onChange={setRecovery} /> : <AddressStep onSent={setRecovery} />}
    </Screen>
  );
}
