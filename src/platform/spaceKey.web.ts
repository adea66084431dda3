import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on the space bar; radios, checkboxes and tabs need it too. */
export const spaceKeyProps = (onPress: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
