import type { KeyboardEvent } from 'react';

/** A key that is held down presses once. `onSpace` is for all but buttons, which react-native-web alone gives Space. */
export const keyProps = (onSpace?: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key === 'Enter' && event.repeat) event.preventDefault();
    if (event.key !== ' ' || !onSpace) return;
    event.preventDefault();
    if (!event.repeat) onSpace();
  },
});
