import type { ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { t } from '@/i18n';

import { ChangeFailure } from './ChangeFailure';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  call: { isPending: boolean; error: unknown };
  changesAccount?: boolean;
}

/** Sends a form to the server: off with a reason while offline, and under the last failure with its Retry. */
export function SubmitButton({ call, changesAccount, ...button }: SubmitButtonProps): ReactElement {
  const online = useOnline();
  const Failure = changesAccount ? ChangeFailure : ErrorNotice;
  return (
    <>
      <Failure error={call.error} onRetry={button.onPress} />
      <Button
        {...button}
        busy={call.isPending}
        disabled={!online}
        detail={online ? undefined : t('auth.needsConnection')}
      />
    </>
  );
}
