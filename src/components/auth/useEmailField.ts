import { useFocusEffect } from 'expo-router';
import type { FormikProps } from 'formik';
import { useCallback } from 'react';

import { textFieldProps } from '@/components/ui/form';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useAccount } from '@/store/account';

/** The props of a form's `email` field, whose text follows her between Sign in, Sign up and Forgot password. */
export function useEmailField<Values extends { email: string }>(form: FormikProps<Values>): Partial<TextFieldProps> {
  const { setFieldValue } = form;
  useFocusEffect(useCallback(() => void setFieldValue('email', useAccount.getState().email), [setFieldValue]));
  return {
    ...textFieldProps(form, 'email'),
    onChangeText: (email) => {
      useAccount.setState({ email });
      void setFieldValue('email', email);
    },
  };
}
