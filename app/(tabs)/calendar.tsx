import type { ReactElement } from 'react';

import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title={t('shell.tabs.calendar')} />
    </Screen>
  );
}
