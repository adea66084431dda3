import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { PasswordField } from '@/components/auth/AuthFields';
import { NewPassword } from '@/components/auth/NewPassword';
import { useServerForm } from '@/components/auth/useServerForm';
import { AppText } from '@/components/ui/AppText';
import { textFieldProps } from '@/components/ui/form';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { passwordChangeSchema } from '@/rules/schemas';
import { changePassword } from '@/store/passwords';

export default function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { form, call } = useServerForm(passwordChangeSchema, { currentPassword: '', password: '' }, async (values) => {
    await changePassword(values);
    showToast(t('auth.change.done'));
    if (navigation.isFocused()) goBack();
  });

  return (
    <Screen header={{ title: t('auth.change.title'), modal: true }}>
      <AppText color="muted">{t('auth.change.otherPhones')}</AppText>
      <PasswordField
        {...textFieldProps(form, 'currentPassword')}
        isNew={false}
        label={t('auth.change.current')}
        hint={t('auth.change.forgotten')}
      />
      <NewPassword form={form} call={call} />
    </Screen>
  );
}
