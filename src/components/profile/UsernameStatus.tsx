import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { LIMITS } from '@/rules';

interface UsernameStatusProps {
  name: string;
  status: 'checking' | 'available' | null;
}

/** The line under a field with no error: whether the name is free, and how long it is. */
export function UsernameStatus({ name, status }: UsernameStatusProps): ReactElement {
  const available = status === 'available';
  const words = status && t(`profile.username.${status}`);
  useAnnouncement(available ? words : null);
  return (
    <Row wrap spread>
      <Row gap="xs" aria-live="polite">
        {available && <Icon name="checkmark-circle" size={18} color="success" />}
        <AppText variant="secondary" color={available ? 'success' : 'muted'}>
          {words}
        </AppText>
      </Row>
      <AppText variant="secondary" color="muted">
        {t('profile.username.count', { length: name.length, max: LIMITS.username.max })}
      </AppText>
    </Row>
  );
}
