import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/i18n';

import { useRankedArticles } from './useRankedArticles';

/** The article that heads her list, which is where the card leads. */
export function SuggestedArticle(): ReactElement | null {
  const [first] = useRankedArticles().ranked ?? [];
  if (!first) return null;

  return (
    <Card testID="suggested-article">
      <ListRow
        icon="reader-outline"
        title={first.article.title}
        detail={t(`education.reasons.${first.topic ?? 'everyone'}`)}
        onPress={() => router.push('/education')}
      />
    </Card>
  );
}
