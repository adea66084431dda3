import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';

export interface FindingLine {
  text: string;
  /** When it was found, where that is not plain from the screen. */
  when?: string;
}

export function FindingList({ lines }: { lines: FindingLine[] }): ReactElement {
  return (
    <Column gap="xs" role="list">
      {lines.map(({ text, when }) => (
        <Row key={text + when} role="listitem" style={styles.item}>
          <AppText variant="secondary" aria-hidden style={styles.bullet}>
            •
          </AppText>
          <View style={styles.words}>
            <AppText variant="secondary" bold>
              {text}
            </AppText>
            {when ? <AppText variant="caption">{when}</AppText> : null}
          </View>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, bullet: { flexShrink: 0 }, words: { flex: 1 } });
