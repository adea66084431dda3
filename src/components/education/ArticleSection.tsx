import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { RankedArticle } from '@/rules/education/articles';
import { space } from '@/theme';

const siteOf = (url: string): string => url.replace(/^\w+:\/\/(www\.)?([^/?#]+).*/, '$2');

interface ArticleSectionProps {
  title: string;
  icon: IconName;
  articles: RankedArticle[];
}

export function ArticleSection({ articles, ...heading }: ArticleSectionProps): ReactElement | null {
  if (articles.length === 0) return null;
  return (
    <>
      <Section {...heading} />
      {articles.map(({ article, topic }) => (
        <Card key={article.id} testID="article" style={styles.card}>
          <AppText bold level={3}>
            {article.title}
          </AppText>
          {topic && <Tag tone="primary" label={t(`education.reasons.${topic}`)} />}
          <AppText variant="secondary">{article.summary}</AppText>
          <ExternalLink title={t('education.readAt', { site: siteOf(article.url) })} url={article.url} />
        </Card>
      ))}
    </>
  );
}

// The link's own height spaces it from the card's edge.
const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
