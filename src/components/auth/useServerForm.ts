import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useFormik, type FormikProps } from 'formik';
import { useCallback } from 'react';
import type { Schema } from 'yup';

export interface ServerForm<Values> {
  form: FormikProps<Values>;
  call: UseMutationResult<unknown, Error, Values>;
}

/** A form of text fields that goes to the server, cleaned by its schema, one call at a time. */
export function useServerForm<Values extends Record<string, string>>(
  schema: Schema<Values>,
  initialValues: NoInfer<Values>,
  send: (values: Values) => Promise<unknown>,
): ServerForm<Values> {
  const call = useMutation({ mutationFn: (values: Values) => send(values) });
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => void (call.isPending || call.mutate(schema.cast(values))),
  });
  // A refusal is out of date once she has been elsewhere, such as to reset her password.
  const { reset } = call;
  useFocusEffect(useCallback(() => reset, [reset]));
  return { form, call };
}
