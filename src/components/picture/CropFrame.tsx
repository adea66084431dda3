import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { t } from '@/i18n';
import type { Photo, Square } from '@/platform/photo';
import { radius, space, useColors } from '@/theme';

import { moveSquare, zoomSquare } from './crop';
import { PictureFill } from './PictureFill';

const WIDEST_FRAME = 320;
/** Leaves the buttons in sight on a short phone. */
const SHARE_OF_HEIGHT = 0.42;

export interface CropProps {
  photo: Photo;
  square: Square;
  onChange: (change: (square: Square) => Square) => void;
}

/** The chosen square, dimmed outside the circle that will show. She can drag and pinch it. */
export function CropFrame({ photo, square, onChange }: CropProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const frame = Math.round(Math.min(WIDEST_FRAME, width - 2 * space.xl, height * SHARE_OF_HEIGHT));
  const scale = frame / square.side;
  const centre = frame / 2;
  const placing = {
    left: -square.x * scale,
    top: -square.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onChange((now) => moveSquare(photo, now, -changeX / frame, -changeY / frame)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onChange((now) => zoomSquare(photo, now, scaleChange)));

  return (
    <GestureHandlerRootView style={styles.holder}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View
          accessible
          role="img"
          aria-label={t('profile.picture.preview')}
          style={[styles.frame, { width: frame, height: frame }]}
        >
          <View style={[styles.photo, placing]}>
            <PictureFill picture={photo.preview} />
          </View>
          <Svg width={frame} height={frame} style={StyleSheet.absoluteFill}>
            <Circle cx={centre} cy={centre} r={frame} fill="none" stroke={colors.scrim} strokeWidth={frame} />
            <Circle cx={centre} cy={centre} r={centre - 1} fill="none" stroke={colors.primary} strokeWidth={2} />
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  holder: { alignSelf: 'center' },
  frame: { overflow: 'hidden', borderRadius: radius.md },
  photo: { position: 'absolute', pointerEvents: 'none' },
});
