import { useWindowDimensions } from 'react-native';

const LARGE = 1.3;

/** Whether her text is so large that a long word needs the whole row. A phone splits a word that does not fit. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE;
