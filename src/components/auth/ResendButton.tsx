import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { LIMITS } from '@/rules';

interface ResendButtonProps {
  /** When the latest code was asked for, in milliseconds. */
  sentAt: number;
  resend: () => Promise<unknown>;
  /** The moment to drop what was said about the old code. */
  onSent: () => void;
}

export function ResendButton({ sentAt, resend, onSent }: ResendButtonProps): ReactElement {
  const call = useMutation({
    mutationFn: resend,
    onSuccess: () => {
      showToast(t('auth.code.resent'), 'mail');
      onSent();
    },
  });
  // Read from the clock, since timers stop while she is in her mail app.
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  // Either way from the time of sending, so that a clock set back cannot hold the button off.
  const seconds = LIMITS.resendSeconds - Math.floor(Math.abs(now - sentAt) / 1000);
  return (
    <>
      <ErrorNotice error={call.error} />
      <Button
        variant="outlined"
        icon="mail-outline"
        label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
        disabled={seconds > 0}
        busy={call.isPending}
        onPress={call.mutate}
      />
    </>
  );
}
