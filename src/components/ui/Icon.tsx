import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useInks, type ColorName } from '@/theme';

import { UNSPOKEN_TEXT } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} style={useInks()[color]} {...UNSPOKEN_TEXT} />;
}
