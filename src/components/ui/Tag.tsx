import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Phase } from '@/rules';
import { radius, space, tintOf, useColors, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface TagProps {
  label: string;
  /** Grey when absent. */
  tone?: Tone | Phase;
  icon?: IconName;
}

/** A small status label that cannot be pressed. */
export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[tone ? tintOf(tone) : 'field'] }]}>
      {icon && <Icon name={icon} size={14} color={tone ?? 'muted'} />}
      <AppText variant="caption" color={tone ?? 'muted'} bold>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.md },
});
