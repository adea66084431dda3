import type { ReactElement } from 'react';

import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function ChecksScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title={t('shell.tabs.checks')} />
    </Screen>
  );
}
