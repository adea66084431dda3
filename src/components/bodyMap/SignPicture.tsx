import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SideState, Sign } from '@/rules';

import { Picture } from './Picture';
import { signDrawing } from './signDrawings';

interface SignPictureProps {
  sign: Sign;
  size: number;
  state?: SideState;
}

/** Hidden from screen readers, so name the sign beside it. */
export function SignPicture({ sign, size, state = 'natural' }: SignPictureProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Picture {...signDrawing(sign, state)} />
    </View>
  );
}
