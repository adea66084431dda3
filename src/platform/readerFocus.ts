import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to this view, which it then reads out. */
export const moveFocusTo = (view: View): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
