import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/i18n';
import type { Size, Square } from '@/platform/photo';
import { space } from '@/theme';

import { moveSquare, zoomSquare } from './crop';
import type { CropProps } from './CropFrame';

const STEP = 0.15;
const ZOOM = 1.25;

/** The arrows move the photo, as a finger does, so the square goes the other way. */
const NUDGES = [
  { name: 'zoomOut', icon: 'remove', apply: (size: Size, now: Square) => zoomSquare(size, now, 1 / ZOOM) },
  { name: 'zoomIn', icon: 'add', apply: (size: Size, now: Square) => zoomSquare(size, now, ZOOM) },
  { name: 'left', icon: 'arrow-back', apply: (size: Size, now: Square) => moveSquare(size, now, STEP, 0) },
  { name: 'up', icon: 'arrow-up', apply: (size: Size, now: Square) => moveSquare(size, now, 0, STEP) },
  { name: 'down', icon: 'arrow-down', apply: (size: Size, now: Square) => moveSquare(size, now, 0, -STEP) },
  { name: 'right', icon: 'arrow-forward', apply: (size: Size, now: Square) => moveSquare(size, now, -STEP, 0) },
] as const;

const isSame = (a: Square, b: Square): boolean => a.x === b.x && a.y === b.y && a.side === b.side;

/** All that dragging and pinching do, for a keyboard, a screen reader or one finger. */
export function CropButtons({ photo, square, onChange }: CropProps): ReactElement {
  return (
    <Card style={styles.bar}>
      {NUDGES.map(({ name, icon, apply }) => (
        <IconButton
          key={name}
          icon={icon}
          repeatable
          label={t(`profile.picture.nudges.${name}`)}
          disabled={isSame(apply(photo, square), square)}
          onPress={() => onChange((now) => apply(photo, now))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-evenly', gap: 0, padding: space.xs },
});
