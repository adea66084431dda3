import { useWindowDimensions, type ViewStyle } from 'react-native';

import { frameOf } from './mapViews';

/** Centres her figure, and narrows it until it takes no more than this share of the screen's height. */
export function useFigureFit(share: number): ViewStyle {
  const [, , width, height] = frameOf('right', 'mirror');
  const maxWidth = (useWindowDimensions().height * share * width) / height;
  // Marks are placed from the left, which a right-to-left phone would otherwise swap.
  return { width: '100%', maxWidth, alignSelf: 'center', direction: 'ltr' };
}
