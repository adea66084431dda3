import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { ApiError } from '@/api/client';
import { useOnline } from '@/api/connection';
import { useAvailability } from '@/components/profile/useAvailability';
import { isUnfinished, usernameFault } from '@/components/profile/usernameFault';
import { UsernameStatus } from '@/components/profile/UsernameStatus';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Layout';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { LIMITS } from '@/rules';
import { rename, useUsername } from '@/store/identity';

const isTaken = (error: unknown): boolean => error instanceof ApiError && error.code === 'name_taken';

export default function EditUsernameScreen(): ReactElement {
  const online = useOnline();
  const current = useUsername();
  const [initialValues] = useState({ username: current });
  const save = useMutation({
    mutationFn: rename,
    onSuccess: () => {
      showToast(t('profile.username.saved'));
      leave();
    },
    // Someone took it after it was checked, so the alternatives are still to be fetched.
    onError: (error): void => void (isTaken(error) && availability.refetch()),
  });
  const formik = useFormik({
    initialValues,
    validate: ({ username }) => (usernameFault(username) ? { username: 'invalid' } : {}),
    onSubmit: ({ username }): void => save.mutate(username.trim()),
  });
  const name = formik.values.username.trim();
  const fault = usernameFault(name);
  const isNew = !fault && name !== current;
  const availability = useAvailability(name, isNew);
  const leave = useUnsavedGuard(name !== initialValues.username);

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
      header={{ title: t('profile.username.edit'), modal: true }}
      footer={
        <Button
          icon="checkmark"
          label={t('common.save')}
          disabled={!online}
          busy={save.isPending}
          onPress={formik.submitForm}
        />
      }
    >
      <TextField
        label={t('profile.username.label')}
        hint={t('profile.username.rule', LIMITS.username)}
        error={error}
        value={formik.values.username}
        onChangeText={handleChange}
        onSubmitEditing={() => void (online && formik.submitForm())}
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
      {!online && <Notice tone="warning" icon="cloud-offline-outline" text={t('profile.username.offline')} />}
      {online && !taken && <ErrorNotice error={saveError} onRetry={formik.submitForm} />}
    </Screen>
  );
}
