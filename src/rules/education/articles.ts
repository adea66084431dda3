import type { EducationItem, EducationTopic } from '../wire';

export interface RankedArticle {
  article: EducationItem;
  /** Why it is suggested, or null when it is not. */
  topic: EducationTopic | null;
}

/** Orders articles by the first of her topics that each covers. Those that cover none come last. */
export function rankArticles(articles: EducationItem[], topics: EducationTopic[]): RankedArticle[] {
  const place = ({ topic }: RankedArticle): number => (topic ? topics.indexOf(topic) : topics.length);
  return articles
    .map((article) => ({ article, topic: topics.find((topic) => article.topics.includes(topic)) ?? null }))
    .sort((a, b) => place(a) - place(b) || a.article.topics.length - b.article.topics.length);
}
