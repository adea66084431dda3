import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Lesion } from '@/rules';
import { TOUCH_TARGET } from '@/theme';

import { BodyMap, type BodyMapProps } from './BodyMap';

export type MapPoint = Pick<Lesion, 'x' | 'y'>;

/** Less than a scroll view needs, so that a drag which starts on a mark is never taken for a scroll. */
const DRAG_AFTER = 4;
/** A swipe across the figure scrolls the page and places nothing. */
const TAP_SLOP = 10;
const SLOWEST_TAP_MS = 2000;

interface MarkableMapProps extends BodyMapProps {
  onTap: (point: MapPoint) => void;
  onSelect: (id: string) => void;
  onMove: (id: string, point: MapPoint) => void;
}

/** A browser follows a touch with a click, which would press whatever button the tap had just brought up. */
function dropLateClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** The body map under her finger. It needs a GestureHandlerRootView around its scroll view. */
export function MarkableMap({ onTap, onSelect, onMove, marks, selectedId, ...map }: MarkableMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<Lesion | null>(null);

  const tap = Gesture.Tap()
    .withTestId('body-map')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(SLOWEST_TAP_MS)
    .onStart(({ x, y }) => width > 0 && onTap({ x: x / width, y: y / width }));

  const handles = marks.map((mark, index) => {
    // The handle stays put during a drag, and the finger is measured from its corner.
    const reached = (finger: MapPoint): MapPoint => ({
      x: mark.x + (finger.x - TOUCH_TARGET / 2) / width,
      y: mark.y + (finger.y - TOUCH_TARGET / 2) / width,
    });
    const drag = Gesture.Pan()
      .withTestId(`mark-${index + 1}`)
      .runOnJS(true)
      .minDistance(DRAG_AFTER)
      .onUpdate((event) => setDragged({ ...mark, ...reached(event) }))
      .onEnd((event, completed) => completed && onMove(mark.id, reached(event)))
      .onFinalize(() => setDragged(null));
    const select = Gesture.Tap()
      .runOnJS(true)
      .maxDuration(SLOWEST_TAP_MS)
      .onStart(() => onSelect(mark.id));
    return (
      <GestureDetector key={mark.id} gesture={Gesture.Race(drag, select)}>
        <View
          testID={`mark-${index + 1}`}
          collapsable={false}
          style={[styles.handle, { left: `${mark.x * 100}%`, top: `${mark.y * 100}%` }]}
        />
      </GestureDetector>
    );
  });

  return (
    <View testID="body-map" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={tap} touchAction="manipulation">
        <View collapsable={false} onTouchEnd={dropLateClick}>
          <BodyMap
            {...map}
            marks={marks.map((mark) => (mark.id === dragged?.id ? dragged : mark))}
            selectedId={dragged?.id ?? selectedId}
          />
        </View>
      </GestureDetector>
      {handles}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    cursor: 'pointer',
  },
});
