import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';

import type { FindingLine } from './findingWords';

export function FindingList({ lines }: { lines: FindingLine[] }): ReactElement {
  return (
    <Column gap="xs" role="list">
      {lines.map(({ text, when }) => (
        <Row key={text} role="listitem" style={styles.item}>
          <AppText variant="secondary" aria-hidden style={styles.bullet}>
            •
          </AppText>
          <AppText variant="secondary" bold>
            {text}
            {when ? <AppText variant="secondary">{` (${when})`}</AppText> : null}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, bullet: { flexShrink: 0 } });
