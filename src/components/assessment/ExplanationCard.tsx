import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import type { Reading } from '@/rules/education/assessment';

import { FurtherReading } from './FurtherReading';

export interface ExplanationWords {
  title: string;
  /** The answer of hers that it follows from. */
  because?: string;
  /** What she should take away if she reads no further. */
  gist: string;
  details?: readonly string[];
}

interface ExplanationCardProps extends Reading, ExplanationWords {
  level?: 2 | 3;
  children?: ReactNode;
}

export function ExplanationCard(props: ExplanationCardProps): ReactElement {
  const { title, because, gist, details, level = 3, sources, topic, children } = props;
  return (
    <Card testID="explanation">
      <Row wrap spread>
        <AppText bold level={level}>
          {title}
        </AppText>
        {because ? <Tag tone="primary" label={because} /> : null}
      </Row>
      <AppText>{gist}</AppText>
      {details?.map((paragraph) => (
        <AppText key={paragraph} variant="secondary" color="muted">
          {paragraph}
        </AppText>
      ))}
      {children}
      <FurtherReading subject={title} sources={sources} topic={topic} />
    </Card>
  );
}
