import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { t } from '@/i18n';

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps): ReactElement {
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: FieldProps & { isNew: boolean }): ReactElement {
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}

/** No length limit, which would cut off a code pasted with spaces. */
export function CodeField(props: FieldProps): ReactElement {
  return <TextField label={t('auth.code.label')} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}
