import type { ReactElement } from 'react';

import { UploadNotice } from '@/components/picture/UploadNotice';
import { AccountSection } from '@/components/profile/AccountSection';
import { AppInfoSection } from '@/components/profile/AppInfoSection';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { TopicCard } from '@/components/profile/TopicCard';
import { TOPICS } from '@/components/profile/topics';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title={t('shell.tabs.profile')} />
      <IdentityCard />
      <UploadNotice />
      {TOPICS.map((topic) => (
        <TopicCard key={topic} topic={topic} />
      ))}
      <AppInfoSection />
      <AccountSection />
    </Screen>
  );
}
