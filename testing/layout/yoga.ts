/** Lays out a rendered tree with Yoga, the engine of both phones. */
import { StyleSheet } from 'react-native';
import type { ReactTestRendererJSON as Host } from 'react-test-renderer';
import type { Node, Yoga } from 'yoga-layout/load';
import { nodeRequire } from '../nodeRequire';
import { wordsOf, wrap, type Word } from './text';

const engine = nodeRequire('yoga-layout/load');
const loading: Promise<Yoga> = engine.loadYoga();

export interface Look {
  width: number;
  height: number;
  fontScale: number;
}

type Style = Record<string, string | number | undefined>;

/** A view with its place on the screen. */
export interface Box {
  host: Host;
  style: Style;
  parent?: Box;
  left: number;
  top: number;
  width: number;
  height: number;
  /** Of a text: its words, and the room inside its padding. */
  text?: { words: Word[]; room: number };
}

const KEYWORDS: Record<string, [setter: string, values: Record<string, number>]> = {
  alignContent: ['setAlignContent', engine.Align],
  alignItems: ['setAlignItems', engine.Align],
  alignSelf: ['setAlignSelf', engine.Align],
  flexDirection: ['setFlexDirection', engine.FlexDirection],
  flexWrap: ['setFlexWrap', { ...engine.Wrap, Nowrap: engine.Wrap.NoWrap }],
  justifyContent: ['setJustifyContent', engine.Justify],
  overflow: ['setOverflow', engine.Overflow],
  position: ['setPositionType', engine.PositionType],
};
const SIZE = /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const SIDES = 'Top|Right|Bottom|Left|Start|End|Horizontal|Vertical';
const SPACING = new RegExp(`^(?:(margin|padding)(${SIDES})?|(border)(${SIDES})?Width)$`);
const OFFSET = /^(top|right|bottom|left|start|end)$/;
const GAPS: Record<string, number> = {
  gap: engine.Gutter.All,
  rowGap: engine.Gutter.Row,
  columnGap: engine.Gutter.Column,
};

/** `flex-start` gives `FlexStart`. */
const pascal = (name: string): string => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

function setStyle(node: Node, name: string, value: string | number): void {
  const call = (setter: string, ...values: unknown[]) => Reflect.get(node, setter).apply(node, values);
  const [, kind, side = 'All'] = SPACING.exec(name)?.filter(Boolean) ?? [];
  if (KEYWORDS[name]) call(KEYWORDS[name][0], KEYWORDS[name][1][pascal(String(value))]);
  else if (SIZE.test(name)) call(`set${pascal(name)}`, value);
  else if (kind) call(`set${pascal(kind)}`, engine.Edge[side], value);
  else if (OFFSET.test(name)) call('setPosition', engine.Edge[pascal(name)], value);
  else if (name === 'inset') call('setPosition', engine.Edge.All, value);
  else if (name in GAPS) call('setGap', GAPS[name], value);
}

export const scrolls = ({ type }: Host): boolean => type === 'RCTScrollView';

/** Jest's stand-ins for these leave out the styles that the real components add. */
function styleOf(host: Host, parent?: Host): Style {
  const { horizontal, size, style } = host.props;
  const direction = (across: boolean) => ({ flexDirection: across ? 'row' : 'column' });
  const side = size === 'large' ? 36 : 20;
  return StyleSheet.flatten([
    scrolls(host) && { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...direction(horizontal) },
    parent && scrolls(parent) && [direction(parent.props.horizontal), parent.props.contentContainerStyle],
    host.type === 'ActivityIndicator' && { width: side, height: side },
    host.type === 'RNCSafeAreaProvider' && { flex: 1 },
    style,
  ]) as Style;
}

const childrenOf = (host: Host): Host[] => (host.children ?? []).filter((child) => typeof child !== 'string');

/** The navigators keep the screens behind the one in front. */
const isShown = (host: Host): boolean =>
  styleOf(host).display !== 'none' &&
  !(host.type === 'RNSScreen' && (host.props['aria-hidden'] || host.props.activityState === 0));

/** A dialog has a window of its own. */
function dialogIn(host: Host): Host | undefined {
  return host.type === 'Modal' ? host : childrenOf(host).filter(isShown).map(dialogIn).findLast(Boolean);
}

/** Every view of the screen in front, or of its dialog, each after its parent. */
export async function layOut(tree: Host, { width, height, fontScale }: Look): Promise<Box[]> {
  const yoga = await loading;
  const config = yoga.Config.create();
  config.setErrata(engine.Errata.All);
  config.setPointScaleFactor(3);

  function build(host: Host, outer?: Host): { node: Node; read: (parent?: Box) => Box[] } {
    const node = yoga.Node.create(config);
    const style = styleOf(host, outer);
    for (const [name, value] of Object.entries(style)) if (value != null) setStyle(node, name, value);

    const words = /^Text(Input)?$/.test(host.type) ? wordsOf(host, fontScale) : undefined;
    if (words) {
      const oneLine = host.type === 'TextInput' && !host.props.multiline;
      node.setMeasureFunc((room) => {
        const size = wrap(words, oneLine || Number.isNaN(room) ? Infinity : room);
        const shown = Math.min(1, (host.props.numberOfLines || Infinity) / size.lines);
        return { width: Math.min(size.width, room || Infinity), height: size.height * shown };
      });
    }
    const inside = words || host.type.startsWith('RNSVG') ? [] : childrenOf(host).filter(isShown);
    const children = inside.map((child) => build(child, host));
    children.forEach((child, index) => node.insertChild(child.node, index));

    function read(parent?: Box): Box[] {
      const { left, top, ...size } = node.getComputedLayout();
      const box: Box = {
        host,
        style,
        parent,
        ...size,
        left: left + (parent?.left ?? 0),
        top: top + (parent?.top ?? 0),
      };
      const inset = (edge: number) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
      if (words && host.type === 'Text') {
        box.text = { words, room: box.width - inset(engine.Edge.Left) - inset(engine.Edge.Right) };
      }
      return [box, ...children.flatMap((child) => child.read(box))];
    }
    return { node, read };
  }

  const root = build(dialogIn(tree) ?? tree);
  root.node.calculateLayout(width, height);
  const boxes = root.read();
  root.node.freeRecursive();
  config.free();
  return boxes;
}
