/** Measures and wraps text with the fonts that the app ships. */
import { readFileSync } from 'node:fs';
import { StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestRendererJSON as Host, ReactTestRendererNode } from 'react-test-renderer';
import { fonts } from '../../src/theme';
import { nodeRequire } from '../nodeRequire';

function openFont(weight: string) {
  const file = readFileSync(nodeRequire.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  return nodeRequire('opentype.js').parse(file.buffer.slice(file.byteOffset, file.byteOffset + file.length));
}
const FONTS = { [fonts.regular]: openFont('400Regular'), [fonts.bold]: openFont('600SemiBold') };
const INTER_LINE = 1.21;

/** In ems. An icon is square. */
function measure(text: string, family: string): number {
  const font = FONTS[family as keyof typeof FONTS];
  if (!font) return [...text].length;
  const glyphs = [...text].map((character) => font.charToGlyph(character));
  const kerning = (index: number): number => (index ? font.getKerningValue(glyphs[index - 1], glyphs[index]) : 0);
  return glyphs.reduce((sum, glyph, index) => sum + glyph.advanceWidth + kerning(index), 0) / font.unitsPerEm;
}

const measured = new Map<string, number>();

function advance(text: string, family: string): number {
  const key = `${family} ${text}`;
  if (!measured.has(key)) measured.set(key, measure(text, family));
  return measured.get(key)!;
}

/** What stays together on a line. */
export interface Word {
  text: string;
  width: number;
  spaceAfter: number;
  height: number;
}

type Lettering = TextStyle & { scale: number };

const AFTER_BREAK = /(?<=[ \n/–—-])/;
const ENDS_IN_BREAK = /[ \n/–—-]$/;

export function wordsOf(host: Host, fontScale: number): Word[] {
  const words: Word[] = [];

  function write(text: string, { scale, fontSize = 14, fontFamily = '', lineHeight, letterSpacing = 0 }: Lettering) {
    const widthOf = (part: string) => advance(part, fontFamily) * fontSize * scale + part.length * letterSpacing;
    const height = (lineHeight ?? fontSize * (fontFamily in FONTS ? INTER_LINE : 1)) * scale;
    for (const piece of text.split(AFTER_BREAK)) {
      const unfinished = words.length > 0 && !ENDS_IN_BREAK.test(words.at(-1)!.text);
      const start = unfinished ? words.pop()! : { text: '', width: 0, height };
      words.push({
        text: start.text + piece,
        width: start.width + widthOf(piece.trimEnd()),
        spaceAfter: piece.endsWith(' ') ? widthOf(' ') : 0,
        height: Math.max(height, start.height),
      });
    }
  }

  function read(node: ReactTestRendererNode, outer: Lettering): void {
    if (typeof node === 'string') return write(node, outer);
    const { style, allowFontScaling, maxFontSizeMultiplier, value, placeholder } = node.props;
    const scale = allowFontScaling === false ? 1 : Math.min(outer.scale, maxFontSizeMultiplier || Infinity);
    const content = node.type === 'TextInput' ? [value || placeholder || ' '] : (node.children ?? []);
    for (const child of content) read(child, { ...outer, ...StyleSheet.flatten(style), scale });
  }

  read(host, { scale: fontScale });
  return words;
}

/** Rounding to the pixel grid can take this much from a box. */
export const SLACK = 0.5;

/** As on both phones, text that has to wrap takes all the width on offer, and a word wider than that is split. */
export function wrap(words: Word[], room: number): { width: number; height: number; lines: number } {
  const size = { width: 0, height: 0, lines: 0 };
  let used: number | null = null;
  for (const word of words) {
    const overflows = (used ?? 0) + word.width > room + SLACK;
    if (used === null || overflows) {
      const lines = Math.max(1, Math.min(word.text.length, Math.ceil(word.width / (room + SLACK))));
      size.lines += lines;
      size.height += lines * word.height;
      used = 0;
    }
    size.width = Math.max(size.width, overflows ? room : used + word.width);
    used = word.text.endsWith('\n') ? null : used + word.width + word.spaceAfter;
  }
  return size;
}
