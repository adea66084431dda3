import type { ReactElement } from 'react';

import { UsernameForm } from '@/components/profile/UsernameForm';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';

export default function EditUsernameScreen(): ReactElement {
  return (
    <UsernameForm
      header={{ title: t('profile.username.edit'), modal: true }}
      action={{ label: t('common.save'), icon: 'checkmark' }}
      onSaved={(leave) => {
        showToast(t('profile.username.saved'));
        leave();
      }}
    />
  );
}
