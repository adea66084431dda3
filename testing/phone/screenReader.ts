import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

export const textOf = (node: ReactTestRendererNode): string =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('');

function reachedIn(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [];
  const { type, props, children } = node;
  // View and Image turn aria-hidden into the native props. Text passes it on, and nothing reads it.
  if (type !== 'Text') return props['aria-hidden'] ? [] : (children ?? []).flatMap(reachedIn);
  const hidden = Platform.OS === 'ios' ? props.accessible === false : /^no/.test(props.importantForAccessibility);
  return hidden ? [] : [textOf(node)];
}

/** Each text that VoiceOver or TalkBack can land on. */
export const textsForReader = (): string[] => [screen.toJSON() ?? []].flat().flatMap(reachedIn);
