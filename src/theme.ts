import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Phase } from '@/rules';

const dark = {
  background: '#121212',
  card: '#1e1e1e',
  field: '#2a2a2a',
  text: '#ffffff',
  muted: '#a0a0a0',
  /** The edge of a control; `border` only divides. */
  outline: '#808080',
  border: '#333333',
  scrim: '#000000cc',
  primary: '#4facfe',
  primaryTint: '#253648',
  success: '#4cd964',
  successTint: '#25392a',
  warning: '#f5a623',
  warningTint: '#3e321f',
  danger: '#ff7b72',
  dangerTint: '#402c2b',
  onAccent: '#121212',
  menstrual: '#ff8fab',
  menstrualTint: '#4a2230',
  follicular: '#4fd8c4',
  follicularTint: '#173d38',
  ovulatory: '#ffd060',
  ovulatoryTint: '#40330f',
  luteal: '#c0a8ff',
  lutealTint: '#352b55',
  /** The drawn body is blue, so that it is nobody's skin in particular. */
  figure: '#36536f',
  figureShade: '#2b445d',
  figureLine: '#d3e4f5',
  figureGround: '#161d26',
  /** The region that she is feeling, those that she has felt, and her fingers. */
  figureLit: '#2f7fc7',
  figureFelt: '#356189',
  figureTouch: '#ffe08a',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  background: '#f4f6f8',
  card: '#ffffff',
  field: '#eceff3',
  text: '#121212',
  muted: '#595f66',
  outline: '#767c85',
  border: '#d9dee4',
  scrim: '#12121299',
  primary: '#0b63b6',
  primaryTint: '#e1effd',
  success: '#17702f',
  successTint: '#e1f5e6',
  warning: '#8a5300',
  warningTint: '#fdf0d9',
  danger: '#b8231a',
  dangerTint: '#fde7e5',
  onAccent: '#ffffff',
  menstrual: '#a81d4d',
  menstrualTint: '#fde0e8',
  follicular: '#08665a',
  follicularTint: '#d6f3ee',
  ovulatory: '#755400',
  ovulatoryTint: '#fcefc4',
  luteal: '#5b3cb5',
  lutealTint: '#e9e2fd',
  figure: '#d9e8f7',
  figureShade: '#c1d7ee',
  figureLine: '#34516f',
  figureGround: '#ffffff',
  figureLit: '#8cc2f5',
  figureFelt: '#c0dbf6',
  figureTouch: '#0a4a87',
};

export const palettes = { dark, light };

/** Each tone and each phase is an ink in the palette, with its fill under `<name>Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';
export const tintOf = (ink: Tone | Phase): ColorName => `${ink}Tint`;

export const PaletteContext = createContext(light);

export const useColors = (): Palette => useContext(PaletteContext);

type Inks = Record<ColorName, TextStyle>;

const inksOf = (palette: Palette): Inks =>
  StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Inks);
const inks = { dark: inksOf(dark), light: inksOf(light) };

/** Each colour as a ready-made text style, which is quicker to apply than a new one for every text. */
export const useInks = (): Inks => (useColors() === dark ? inks.dark : inks.light);

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 12, chip: 20 } as const;
export const fonts = { regular: 'Inter-Regular', bold: 'Inter-SemiBold' } as const;

export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet or in a wide browser. */
export const CONTENT_WIDTH = 560;
export const MAX_TEXT_SCALE = 2;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold },
  subheading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
} as const;
