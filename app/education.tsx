import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StandingAdvice } from '@/components/concerns/ConcernAdvice';
import { ArticleSection } from '@/components/education/ArticleSection';
import { useRankedArticles } from '@/components/education/useRankedArticles';
import { AppText } from '@/components/ui/AppText';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function EducationScreen(): ReactElement {
  const subject = useLocalSearchParams<{ topic?: string }>().topic;
  const { ranked, download } = useRankedArticles();
  const header = { title: t('education.title') };

  if (!ranked?.length) {
    return (
      <Screen header={header}>
        <DownloadStatus download={download} offlineText={t('education.notDownloaded')}>
          <EmptyState icon="reader-outline" text={t('education.none')} />
        </DownloadStatus>
      </Screen>
    );
  }

  const related = ranked.filter(({ article }) => article.topics.some((topic) => topic === subject));
  const rest = ranked.filter((entry) => !related.includes(entry));
  return (
    <Screen header={header}>
      <StandingAdvice />
      <ArticleSection icon="bookmark-outline" title={t('education.related')} articles={related} />
      <ArticleSection
        icon="person-outline"
        title={t('education.suggested')}
        articles={rest.filter(({ topic }) => topic)}
      />
      <ArticleSection
        icon="library-outline"
        title={t('education.others')}
        articles={rest.filter(({ topic }) => !topic)}
      />
      <AppText variant="caption" color="muted">
        {`${t('education.chosenHere')} ${t('common.notDiagnosis')}`}
      </AppText>
    </Screen>
  );
}
