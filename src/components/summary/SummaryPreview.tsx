import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';

import type { Summary } from './content';
import { filledSections, sectionLines } from './summaryText';

/** Every word that she would hand over. */
export function SummaryPreview({ summary }: { summary: Summary }): ReactElement {
  return (
    <Card gap="md" testID="summary-preview">
      <Column gap="xs">
        <AppText variant="subheading" level={2}>
          {summary.heading}
        </AppText>
        <AppText variant="secondary">{summary.dates}</AppText>
      </Column>
      {filledSections(summary).map((section) => (
        <Column key={section.title} gap="xs">
          <AppText bold color="primary" level={3}>
            {section.title}
          </AppText>
          {sectionLines(section).map(({ text, aside, strong }, index) => (
            <AppText key={index} variant="secondary" bold={strong}>
              {text}
              {aside ? <AppText variant="secondary">{` (${aside})`}</AppText> : null}
            </AppText>
          ))}
          {section.caption ? (
            <AppText variant="caption" color="muted">
              {section.caption}
            </AppText>
          ) : null}
        </Column>
      ))}
      <AppText variant="caption" color="muted">
        {summary.disclaimer}
      </AppText>
    </Card>
  );
}
