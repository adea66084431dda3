import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PaletteContext, palettes } from '@/theme';

/** Follows the system's appearance once for the whole app, which costs far less than once for each text. */
export function SystemColors({ children }: { children: ReactNode }): ReactElement {
  return <PaletteContext value={palettes[useColorScheme() ?? 'light']}>{children}</PaletteContext>;
}
