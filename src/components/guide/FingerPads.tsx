import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { alongPath, circle } from '@/components/bodyMap/drawing';
import { frameOf, inFrame } from '@/components/bodyMap/mapViews';
import { Picture } from '@/components/bodyMap/Picture';
import type { Side } from '@/rules';

const SECONDS_A_CIRCLE = 1.25;
const POINTS_A_CIRCLE = 12;
// In the figure's units.
const CIRCLE_RADIUS = 22;
const PADS_WIDTH = 160;
const PADS = `${circle(-46, 8, 22)} ${circle(0, -6, 23)} ${circle(46, 8, 22)}`;

interface FingerPadsProps {
  side: Side;
  route: string;
  seconds: number;
  moving: boolean;
  /** The side of the square figure under them. */
  stageSize: number;
}

/** Three finger pads that circle along a route at the pace for her to copy. A new key starts them again. */
export function FingerPads({ side, route, seconds, moving, stageSize }: FingerPadsProps): ReactElement {
  const [elapsed] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!moving) return undefined;
    elapsed.stopAnimation((from) => {
      const duration = (seconds - from) * 1000;
      Animated.timing(elapsed, { toValue: seconds, duration, easing: Easing.linear, useNativeDriver: true }).start();
    });
    return () => elapsed.stopAnimation();
  }, [elapsed, moving, seconds]);

  const count = Math.round((seconds / SECONDS_A_CIRCLE) * POINTS_A_CIRCLE);
  const places = alongPath(route, count).map(([x, y], index) => {
    const angle = (2 * Math.PI * index) / POINTS_A_CIRCLE;
    return inFrame(side, 'guide', x + CIRCLE_RADIUS * Math.cos(angle), y + CIRCLE_RADIUS * Math.sin(angle));
  });
  const size = (stageSize * PADS_WIDTH) / frameOf(side, 'guide')[2];
  const along = (axis: 'x' | 'y'): Animated.AnimatedInterpolation<number> =>
    elapsed.interpolate({
      inputRange: places.map((_, index) => (seconds * index) / (count - 1)),
      outputRange: places.map((place) => place[axis] * stageSize - size / 2),
    });

  return (
    <Animated.View
      aria-hidden
      testID="finger-pads"
      style={[
        styles.pads,
        { width: size, height: size, transform: [{ translateX: along('x') }, { translateY: along('y') }] },
      ]}
    >
      <Picture
        frame={[-PADS_WIDTH / 2, -PADS_WIDTH / 2, PADS_WIDTH, PADS_WIDTH]}
        shapes={[{ d: PADS, fill: 'figureTouch', stroke: 'figureGround', width: 5 }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pads: { position: 'absolute', top: 0, left: 0 } });
