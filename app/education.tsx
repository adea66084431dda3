import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleSection } from '@/components/education/ArticleSection';
import { useRankedArticles } from '@/components/education/useRankedArticles';
import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { t } from '@/i18n';
import { useOpenFlags } from '@/store/flags';

export default function EducationScreen(): ReactElement {
  const subject = useLocalSearchParams<{ topic?: string }>().topic;
  const { ranked, download } = useRankedArticles();
  const flags = useOpenFlags();
  const header = { title: t('education.title') };

  if (!ranked?.length) {
    return (
      <Screen header={header}>
        {download.isFetching ? (
          <Spinner />
        ) : (
          <EmptyState icon="reader-outline" text={t(ranked ? 'education.none' : 'education.notDownloaded')}>
            <ErrorNotice error={download.error} onRetry={download.refetch} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const related = ranked.filter(({ article }) => article.topics.some((topic) => topic === subject));
  const rest = ranked.filter((entry) => !related.includes(entry));
  return (
    <Screen header={header}>
      <FlagAdvice flags={flags} silent />
      <ArticleSection title={t('education.related')} articles={related} />
      <ArticleSection title={t('education.suggested')} articles={rest.filter(({ topic }) => topic)} />
      <ArticleSection title={t('education.others')} articles={rest.filter(({ topic }) => !topic)} />
      <AppText variant="caption" color="muted">
        {`${t('education.chosenHere')} ${t('common.notDiagnosis')}`}
      </AppText>
    </Screen>
  );
}
