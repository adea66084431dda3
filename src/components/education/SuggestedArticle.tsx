import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/i18n';
import type { EducationTopic } from '@/rules';

import { useRankedArticles } from './useRankedArticles';

/** The article that heads her list, or the first on a topic. The card leads to it. */
export function SuggestedArticle({ topic }: { topic?: EducationTopic }): ReactElement | null {
  const first = useRankedArticles().ranked?.find(({ article }) => !topic || article.topics.includes(topic));
  if (!first) return null;

  return (
    <Card testID="suggested-article">
      <ListRow
        icon="reader-outline"
        title={first.article.title}
        detail={topic && t(`education.reasons.${topic}`)}
        onPress={() => router.push({ pathname: '/education', params: topic && { topic } })}
      />
    </Card>
  );
}
