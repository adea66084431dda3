import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Column } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { Reading } from '@/rules/assessment';
import { SOURCES } from '@/rules/sources';

interface ExplanationCardProps extends Reading {
  title: string;
  /** The answer of hers that it follows from. */
  because?: string;
  text: string;
  level?: 2 | 3;
  children?: ReactNode;
}

export function ExplanationCard(props: ExplanationCardProps): ReactElement {
  const { title, because, text, level = 3, sources, topic, children } = props;
  return (
    <Card testID="explanation">
      <AppText bold level={level}>
        {title}
      </AppText>
      {because ? <Tag label={because} /> : null}
      {text.split('\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {children}
      <Column gap="xs">
        <AppText variant="caption" color="muted" bold>
          {t('assessment.sources', { count: sources.length })}
        </AppText>
        {sources.map((name) => {
          const { url, ...source } = SOURCES[name];
          return <ExternalLink key={name} title={t('assessment.source', source)} url={url} />;
        })}
      </Column>
      {topic && (
        <Button
          variant="outlined"
          icon="reader-outline"
          label={t('assessment.related')}
          spokenLabel={t('assessment.relatedTo', { title })}
          onPress={() => router.push({ pathname: '/education', params: { topic } })}
        />
      )}
    </Card>
  );
}
