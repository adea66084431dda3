import type { View } from 'react-native';

/** The keyboard's focus, which a screen reader follows. The view needs a `tabIndex`. */
export const moveFocusTo = (view: View): void => view.focus();
