import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { space, useColors } from '@/theme';

import type { Summary, Table } from './content';
import { filledSections, rowsInWords } from './summaryText';

function TableRows({ table }: { table: Table }): ReactElement {
  return (
    <Column>
      {rowsInWords(table).map(({ name, cells }, index) => (
        <Row key={index} accessible wrap gap="xs" style={styles.row}>
          <AppText variant="secondary" color="muted" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="secondary" style={styles.cells}>
            {cells.join('\n')}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

/** Every word that she would hand over. */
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
      {filledSections(summary).map((section) => (
        <Column key={section.title} style={ruled}>
          <AppText bold color="primary" level={3}>
            {section.title}
          </AppText>
          {section.table && <TableRows table={section.table} />}
          {section.lines?.map(({ text, aside, strong }, index) => (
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
      <AppText variant="caption" color="muted" style={ruled}>
        {summary.disclaimer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingTop: space.md, borderTopWidth: 1 },
  row: { alignItems: 'flex-start' },
  name: { minWidth: 96 },
  cells: { flexGrow: 1, flexBasis: 210 },
});
