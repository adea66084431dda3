import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmErasing } from '@/components/ui/confirmErasing';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { deleteAccount, signOut } from '@/store/account';
import { sendPicture } from '@/store/identity';
import { useMember } from '@/store/member';
import { syncNow } from '@/store/syncing';
import { unsentWork, type UnsentKind } from '@/sync/synchronize';

function unsentInWords(): string[] {
  const counts = Object.entries(unsentWork(useMember.getState())) as [UnsentKind, number][];
  return counts.map(([kind, count]) => t(`profile.signOut.unsent.${kind}`, { count }));
}

async function syncThenSignOut(): Promise<void> {
  // What a failed round leaves behind is put to her below.
  await syncNow().then(sendPicture, () => undefined);
  const unsent = unsentInWords();
  const confirmed =
    unsent.length === 0 ||
    (await ask({
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      children: (
        <Column>
          {unsent.map((line) => (
            <AppText key={line} bold centered>
              {line}
            </AppText>
          ))}
        </Column>
      ),
      answers: [{ value: 'signOut', label: t('profile.signOut.confirm') }],
      cancelLabel: t('profile.signOut.stay'),
    }));
  if (confirmed) await signOut();
}

export function AccountSection(): ReactElement {
  const online = useOnline();
  const leaving = useMutation({ mutationFn: syncThenSignOut });
  const deleting = useMutation({ mutationFn: deleteAccount });

  const handleDelete = async (): Promise<void> => {
    if (await confirmErasing(t('profile.deletion', { returnObjects: true }))) deleting.mutate();
  };

  return (
    <Section title={t('profile.account')} icon="key-outline">
      <Card>
        <Button
          variant="outlined"
          icon="log-out-outline"
          label={t('profile.signOut.action')}
          busy={leaving.isPending}
          disabled={deleting.isPending}
          onPress={leaving.mutate}
        />
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('profile.deletion.action')}
          busy={deleting.isPending}
          disabled={!online || leaving.isPending}
          onPress={handleDelete}
        />
        {!online && (
          <AppText variant="secondary" color="muted" centered>
            {t('profile.deletion.offline')}
          </AppText>
        )}
        <ErrorNotice error={leaving.error} />
        <ErrorNotice error={deleting.error} onRetry={handleDelete} />
      </Card>
    </Section>
  );
}
