import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { ChangeFailure } from '@/components/auth/ChangeFailure';
import { ExportRow } from '@/components/privacy/ExportRow';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmErasing } from '@/components/ui/confirmErasing';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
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

async function confirmAndSignOut(): Promise<void> {
  const unsent = unsentInWords();
  // It may get through while she reads the question, but nothing waits for the network.
  if (unsent.length > 0)
    syncNow()
      .then(sendPicture)
      .catch(() => undefined);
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
  const leaving = useMutation({ mutationFn: confirmAndSignOut });
  const deleting = useMutation({ mutationFn: deleteAccount });

  const handleDelete = async (): Promise<void> => {
    if (await confirmErasing(t('profile.deletion', { returnObjects: true }))) deleting.mutate();
  };

  return (
    <Section title={t('profile.account')} icon="key-outline">
      <Card>
        <ListRow
          icon="lock-closed-outline"
          title={t('auth.change.title')}
          onPress={() => router.push('/change-password')}
        />
        <ExportRow />
        <Button
          variant="outlined"
          icon="log-out-outline"
          label={t('profile.signOut.action')}
          busy={leaving.isPending}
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
        <ChangeFailure error={deleting.error} onRetry={handleDelete} />
      </Card>
    </Section>
  );
}
