import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';

import { hasFailed } from '@/api/client';
import { useOnline } from '@/api/connection';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Layout';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { LIMITS } from '@/rules';
import { isGeneratedUsername } from '@/rules/setup';
import { rename, useUsername } from '@/store/identity';

import type { FormFrame } from './TopicForm';
import { useAvailability } from './useAvailability';
import { isUnfinished, usernameFault } from './usernameFault';
import { UsernameStatus } from './UsernameStatus';

interface UsernameFormProps extends FormFrame {
  /** Given the name as she has typed it so far. */
  heading?: (name: string) => ReactNode;
}

const isTaken = (error: unknown): boolean => hasFailed(error, 'name_taken');

/** A screen that sets her username, for set-up and for Profile alike. */
export function UsernameForm({ action, onSaved, heading, aside, ...frame }: UsernameFormProps): ReactElement {
  const online = useOnline();
  const current = useUsername();
  const [initialValues] = useState({ username: isGeneratedUsername(current) ? '' : current });
  const save = useMutation({
    mutationFn: rename,
    onSuccess: () => onSaved(leave),
    // Someone took it after it was checked, so the alternatives are still to be fetched.
    onError: (error): void => void (isTaken(error) && availability.refetch()),
  });
  const formik = useFormik({
    initialValues,
    validate: ({ username }) => (usernameFault(username) ? { username: 'invalid' } : {}),
    onSubmit: ({ username }): void => (username.trim() === current ? onSaved(leave) : save.mutate(username.trim())),
  });
  const name = formik.values.username.trim();
  const fault = usernameFault(name);
  const isNew = !fault && name !== current;
  const availability = useAvailability(name, isNew);
  const leave = useUnsavedGuard({ ...formik, dirty: name !== initialValues.username });
  const canSave = online || name === current;

  const handleChange = (username: string): void => void formik.setValues({ username });

  // She may have typed on while the answer was on its way.
  const saveError = save.variables === name ? save.error : null;
  const taken = isTaken(saveError) || (isNew && availability.data?.available === false);
  const suggestions = (taken && availability.data?.suggestions) || [];
  const asking = isNew && online && !taken && !availability.isError;
  // A name that is only short so far is no mistake until she tries to save it.
  const stillTyping = isUnfinished(name) && formik.submitCount === 0;
  const error = taken ? t('errors.name_taken') : stillTyping ? undefined : fault;

  return (
    <Screen
      {...frame}
      footer={<Button {...action} disabled={!canSave} busy={save.isPending} onPress={formik.submitForm} />}
    >
      {heading?.(name)}
      <TextField
        label={t('profile.username.label')}
        hint={t('profile.username.rule', LIMITS.username)}
        error={error}
        value={formik.values.username}
        onChangeText={handleChange}
        onSubmitEditing={() => void (canSave && !save.isPending && formik.submitForm())}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
      >
        {!error && (
          <UsernameStatus name={name} status={asking ? (availability.data ? 'available' : 'checking') : null} />
        )}
      </TextField>
      {suggestions.length > 0 && (
        <FieldFrame label={t('profile.username.alternatives')}>
          <Row wrap>
            {suggestions.map((suggestion) => (
              <Button
                key={suggestion}
                variant="outlined"
                label={suggestion}
                spokenLabel={t('profile.username.use', { name: suggestion })}
                onPress={() => handleChange(suggestion)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      {!canSave && <Notice tone="warning" icon="cloud-offline-outline" text={t('profile.username.offline')} />}
      {online && !taken && <ErrorNotice error={saveError} onRetry={formik.submitForm} />}
      {aside}
    </Screen>
  );
}
