import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { RankedArticle } from '@/rules/articles';

const siteOf = (url: string): string => url.replace(/^\w+:\/\/(www\.)?([^/?#]+).*/, '$2');

export function ArticleSection({ title, articles }: { title: string; articles: RankedArticle[] }): ReactElement | null {
  if (articles.length === 0) return null;
  return (
    <>
      <Section title={title} />
      {articles.map(({ article, topic }) => (
        <Card key={article.id} testID="article">
          <AppText bold level={3}>
            {article.title}
          </AppText>
          {topic && <Tag tone="primary" label={t(`education.reasons.${topic}`)} />}
          <AppText>{article.summary}</AppText>
          <ExternalLink title={t('education.readAt', { site: siteOf(article.url) })} url={article.url} />
        </Card>
      ))}
    </>
  );
}
