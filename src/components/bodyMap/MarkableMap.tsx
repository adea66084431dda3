import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { acceptTap, tapOf, type Tap } from '@/components/ui/doubleTap';
import { Column } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { MapPoint } from '@/rules';
import { TOUCH_TARGET } from '@/theme';

import { MapFigure } from './BodyMap';
import type { MapContent, NumberedMark } from './mapDrawing';
import { frameOf, shownAt, storedAt } from './mapViews';

/** A swipe across the figure scrolls the page and places nothing. */
const TAP_SLOP = 10;
/** Less than a scroll view needs, so that a drag which starts on a mark is never taken for a scroll. */
const DRAG_AFTER = 7;
const SLOWEST_TAP_MS = 2000;
/** Of the screen's height, so that a small phone shows the whole map between its bars. */
const TALLEST_SHARE = 0.42;

interface MarkableMapProps extends MapContent {
  /** A tap on her body, even on top of a mark: only a drag moves one. */
  onTap: (point: MapPoint) => void;
  onMove: (id: string, point: MapPoint) => void;
}

/** A browser follows a touch with a click, which would press whatever button the tap had just brought up. */
function dropLateClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** The body map under her finger. It needs a GestureHandlerRootView around its scroll view. */
export function MarkableMap({ onTap, onMove, marks, ...map }: MarkableMapProps): ReactElement {
  const { side, state } = map;
  const [, , frameWidth, frameHeight] = frameOf(side, 'mirror');
  const maxWidth = (useWindowDimensions().height * TALLEST_SHARE * frameWidth) / frameHeight;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [dragged, setDragged] = useState<NumberedMark | null>(null);
  const [missed, setMissed] = useState(false);
  const touch = useRef<Tap>(null);
  useAnnouncement(missed ? t(`bodyMap.missed.${side}`) : null);

  const under = (x: number, y: number): MapPoint | null =>
    storedAt(side, state, { x: x / size.width, y: y / size.height });

  /** A gesture does not say when the finger touched. */
  function noteTouch(event: GestureResponderEvent): boolean {
    touch.current = tapOf(event);
    return false;
  }

  function place({ x, y }: MapPoint): void {
    if (!acceptTap(touch.current)) return;
    const point = under(x, y);
    setMissed(!point);
    if (point) onTap(point);
  }

  const tap = Gesture.Tap()
    .withTestId('body-map')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(SLOWEST_TAP_MS)
    .onStart(place);

  const handles = marks.map((mark) => {
    const shown = shownAt(side, mark);
    const name = `mark-${mark.number}`;
    // The handle stays put during a drag, and the finger is measured from its corner.
    const reached = ({ x, y }: MapPoint): MapPoint | null =>
      under(shown.x * size.width + x - TOUCH_TARGET / 2, shown.y * size.height + y - TOUCH_TARGET / 2);
    const drag = Gesture.Pan()
      .withTestId(name)
      .runOnJS(true)
      .minDistance(DRAG_AFTER)
      .onUpdate((finger) => setDragged({ ...mark, ...reached(finger) }))
      .onEnd((finger, completed) => {
        const point = reached(finger);
        if (completed && point) onMove(mark.id, point);
      })
      .onFinalize(() => setDragged(null));
    return (
      <GestureDetector key={mark.id} gesture={drag}>
        <View
          testID={name}
          collapsable={false}
          style={[styles.handle, { left: `${shown.x * 100}%`, top: `${shown.y * 100}%` }]}
        />
      </GestureDetector>
    );
  });

  return (
    <Column gap="xs">
      <GestureDetector gesture={tap} touchAction="manipulation">
        <View
          testID="body-map"
          collapsable={false}
          style={[styles.map, { maxWidth }]}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          onStartShouldSetResponderCapture={noteTouch}
          onTouchEnd={dropLateClick}
        >
          <MapFigure
            view="mirror"
            {...map}
            marks={marks.map((mark) => (mark.id === dragged?.id ? dragged : mark))}
            draggedId={dragged?.id}
          />
          {handles}
        </View>
      </GestureDetector>
      <AppText variant="caption" color={missed ? 'warning' : 'muted'} bold={missed} centered aria-live="polite">
        {t(missed ? `bodyMap.missed.${side}` : `bodyMap.views.mirror.${side}`)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Handles are placed from the left, which a right-to-left phone would otherwise swap.
  map: { width: '100%', alignSelf: 'center', direction: 'ltr' },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    cursor: 'pointer',
  },
});
