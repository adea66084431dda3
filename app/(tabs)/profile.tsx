import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UploadNotice } from '@/components/picture/UploadNotice';
import { AccountSection } from '@/components/profile/AccountSection';
import { AppInfoSection } from '@/components/profile/AppInfoSection';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { TopicCard } from '@/components/profile/TopicCard';
import { TOPICS } from '@/components/profile/topics';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title={t('shell.tabs.profile')} />
      <IdentityCard />
      <UploadNotice />
      <Card>
        <ListRow icon="star-outline" title={t('profile.points')} onPress={() => router.push('/points')} />
      </Card>
      {TOPICS.map((topic) => (
        <TopicCard key={topic} topic={topic} />
      ))}
      <AppInfoSection />
      <AccountSection />
    </Screen>
  );
}
