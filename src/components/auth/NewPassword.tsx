import type { ReactElement } from 'react';

import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';

import { PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';
import type { ServerForm } from './useServerForm';

/** The end of a form that replaces her password. */
export function NewPassword<Values extends { password: string }>({ form, call }: ServerForm<Values>): ReactElement {
  return (
    <>
      <PasswordField
        {...textFieldProps(form, 'password')}
        isNew
        label={t('recovery.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        call={call}
        changesAccount
        icon="key-outline"
        label={t('auth.change.title')}
        onPress={form.submitForm}
      />
    </>
  );
}
