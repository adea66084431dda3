import { act, screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON as Host } from 'react-test-renderer';
import { textOf } from '../phone/screenReader';
import { SLACK, wrap } from './text';
import { layOut, scrolls, type Box, type Look } from './yoga';

/** The smallest phone and a usual one, less their status and home bars. */
const PHONES = [
  { width: 320, height: 568 - 20 },
  { width: 390, height: 844 - 47 - 34 },
];
const LOOKS: Look[] = PHONES.flatMap((size) => [2, 1].map((fontScale) => ({ ...size, fontScale })));

const TARGET = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'adjustable'];
/** An address or a username can be of any length, so it has to break somewhere. */
const NOT_A_WORD = /[@_]|\w\.[a-z]/;

const isControl = ({ host: { type, props } }: Box): boolean =>
  type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);

const nameOf = ({ host }: Box): string =>
  `"${(host.props['aria-label'] ?? host.props.accessibilityLabel ?? textOf(host)).slice(0, 50)}"`;

const sticksOut = (box: Box, holder: Box, start: 'left' | 'top', size: 'width' | 'height'): boolean =>
  box[start] < holder[start] - 1 || box[start] + box[size] > holder[start] + holder[size] + 1;

const isPlaced = ({ style }: Box): boolean =>
  style.position === 'absolute' ||
  Object.keys(style).some((name) => name.startsWith('margin') && Number(style[name]) < 0);

/** Whatever sticks out of a view is hidden or lies over its neighbour, unless it was placed there or can be scrolled to. */
function clipping(box: Box): string | undefined {
  let [across, down, placed] = [true, true, false];
  for (let inner = box, holder = box.parent; holder; inner = holder, holder = holder.parent) {
    placed ||= isPlaced(inner);
    if (scrolls(holder.host) && holder.host.props.horizontal) across = false;
    else if (scrolls(holder.host)) down = false;
    if (placed && holder.parent && holder.style.overflow !== 'hidden') continue;
    if (across && sticksOut(box, holder, 'left', 'width')) return 'overflows sideways';
    if (down && sticksOut(box, holder, 'top', 'height')) return 'is clipped';
  }
  return undefined;
}

function faultOf(box: Box): string | undefined {
  const { text, width, height } = box;
  if (text) {
    const broken = text.words.find((word) => word.width > text.room + SLACK && !NOT_A_WORD.test(word.text));
    if (broken) return `breaks "${broken.text.trim()}" (${Math.ceil(broken.width)} in ${Math.floor(text.room)} pt)`;
    if (!box.host.props.numberOfLines && wrap(text.words, text.room).height > height + 1) return 'is clipped';
  }
  if (isControl(box) && Math.min(width, height) < TARGET - SLACK) {
    return `is a target of only ${Math.round(width)} by ${Math.round(height)} pt`;
  }
  return text || isControl(box) ? clipping(box) : undefined;
}

function faultsOf(box: Box): string[] {
  const window = box.parent && scrolls(box.parent.host) ? box.parent.height : Infinity;
  if (window < Math.min(2 * TARGET, box.height - 1)) return [`only ${Math.round(window)} pt are left to scroll in`];
  const fault = faultOf(box);
  return fault ? [`${nameOf(box)} ${fault}`] : [];
}

/** Tells the app its window's size and its views' sizes, as a phone would, since some of it depends on them. */
async function show(look: Look): Promise<Box[]> {
  const tree = (): Host => ({ type: 'Window', props: {}, children: [screen.toJSON() ?? []].flat() });
  const window = { ...look, scale: 3 };
  await act(async () => require('react-native').Dimensions.set({ window, screen: window }));
  const boxes = await layOut(tree(), look);
  await act(async () => {
    for (const { host, parent, left, top, width, height } of boxes) {
      const layout = { x: left - (parent?.left ?? 0), y: top - (parent?.top ?? 0), width, height };
      host.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    }
  });
  return layOut(tree(), look);
}

/** Broken words, clipped text or controls, and small targets in what is rendered now, on both phones and text sizes. */
export async function layoutFaults(): Promise<string[]> {
  const faults = new Set<string>();
  // Jest's stand-ins for native parts note every call, which comes to hundreds of megabytes here.
  jest.clearAllMocks();
  for (const look of LOOKS) {
    for (const fault of (await show(look)).flatMap(faultsOf)) {
      faults.add(`${look.width} pt, ${look.fontScale * 100}%: ${fault}`);
    }
  }
  return [...faults];
}
