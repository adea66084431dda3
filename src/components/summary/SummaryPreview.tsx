import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClinicianMap } from '@/components/bodyMap/BodyMap';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { space, useColors } from '@/theme';

import type { Summary } from './content';
import { sectionsInWords } from './summaryText';

/** Everything that she would hand over, fit to be shown on the phone itself. */
export function SummaryPreview({ summary }: { summary: Summary }): ReactElement {
  const ruled = [styles.ruled, { borderColor: useColors().border }];
  return (
    <Card gap="md" testID="summary-preview">
      <Column gap="xs">
        <AppText variant="subheading" level={2}>
          {summary.heading}
        </AppText>
        <AppText variant="secondary">{summary.dates}</AppText>
      </Column>
      {sectionsInWords(summary).map(({ title, lines, caption }, position) => (
        <Column key={title} style={ruled}>
          <AppText bold color="primary" level={3}>
            {title}
          </AppText>
          {lines.map(({ text, details, strong }, index) => (
            <Column key={index} gap="xs">
              <AppText variant="secondary" bold={strong ?? Boolean(details)}>
                {text}
              </AppText>
              {details?.map((detail, place) => (
                <AppText key={place} variant="secondary">
                  {detail}
                </AppText>
              ))}
            </Column>
          ))}
          {position === 0 && summary.maps.map((map) => <ClinicianMap key={map.side} {...map} />)}
          {caption ? (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          ) : null}
        </Column>
      ))}
      <AppText variant="caption" color="muted" style={ruled}>
        {summary.disclaimer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ ruled: { paddingTop: space.md, borderTopWidth: 1 } });
