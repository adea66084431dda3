import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

interface Turn {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface PagerProps extends Pick<AppTextProps, 'variant' | 'level'> {
  caption: string;
  back: Turn;
  forward: Turn;
}

/** A caption between a back arrow and a forward one. */
export function Pager({ caption, back, forward, ...look }: PagerProps): ReactElement {
  const [opening, setOpening] = useState<string | null>(caption);
  if (opening && opening !== caption) setOpening(null);
  useAnnouncement(opening ? null : caption);
  return (
    <Row gap="xs">
      <IconButton icon="chevron-back" repeatable {...back} />
      <AppText {...look} centered aria-live="polite" style={styles.caption}>
        {caption}
      </AppText>
      <IconButton icon="chevron-forward" repeatable {...forward} />
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
