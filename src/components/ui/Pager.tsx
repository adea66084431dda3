import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Layout';

interface Turn {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A caption between a back arrow and a forward one. */
export function Pager({ back, forward, children }: { back: Turn; forward: Turn; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      <IconButton icon="chevron-back" repeatable {...back} />
      <View aria-live="polite" style={styles.caption}>
        {children}
      </View>
      <IconButton icon="chevron-forward" repeatable {...forward} />
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
