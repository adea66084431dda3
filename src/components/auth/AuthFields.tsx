import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { fonts, space, TOUCH_TARGET, typeScale } from '@/theme';

type FieldProps = Partial<TextFieldProps>;

/** Not in the style sheet, whose rules a browser ranks below the field's own padding. */
const ROOM_FOR_EYE = { paddingRight: TOUCH_TARGET + space.xs };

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
      style={ROOM_FOR_EYE}
      accessory={
        <View style={styles.eye}>
          <IconButton
            icon={visible ? 'eye-off-outline' : 'eye-outline'}
            label={t(visible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setVisible(!visible)}
          />
        </View>
      }
      {...props}
    />
  );
}

/** No length limit, which would cut off a code pasted with spaces. */
export function CodeField(props: FieldProps): ReactElement {
  return (
    <TextField
      label={t('auth.code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  eye: { position: 'absolute', right: space.xs },
  code: { fontFamily: fonts.bold, fontSize: typeScale.heading.fontSize, letterSpacing: space.xs },
});
