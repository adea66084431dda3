import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TopicForm } from '@/components/profile/TopicForm';
import { TOPICS } from '@/components/profile/topics';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';

export default function EditProfileScreen(): ReactElement {
  const params = useLocalSearchParams<{ topic: string }>();
  const topic = TOPICS.find((known) => known === params.topic);
  if (!topic) return <Redirect href="/profile" />;

  return (
    <TopicForm
      topic={topic}
      header={{ title: t(`profile.topics.${topic}`), modal: true }}
      action={{ label: t('common.save'), icon: 'checkmark' }}
      onSaved={(leave) => {
        showToast(t('profile.saved'));
        leave();
      }}
    />
  );
}
