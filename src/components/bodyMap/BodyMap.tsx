import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import type { Side, SideState } from '@/rules';
import { useProfile } from '@/store/member';
import { radius, useColors } from '@/theme';

import type { Drawing } from './drawing';
import { mapDrawing, type MapContent } from './mapDrawing';
import { Picture } from './Picture';

export const useOtherSideState = (side: Side): SideState =>
  useProfile()[side === 'right' ? 'leftSideState' : 'rightSideState'];

/** A drawing of the figure on its own ground, as wide as its parent. Without a label it is decoration. */
export function FramedFigure({ drawing, label }: { drawing: Drawing; label?: string }): ReactElement {
  const colors = useColors();
  const [, , width, height] = drawing.frame;
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.frame, { aspectRatio: width / height, backgroundColor: colors.figureGround }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Picture {...drawing} />
      </View>
    </View>
  );
}

interface MapFigureProps extends MapContent {
  /** She sees herself as in a mirror, and a clinician faces her. */
  view: 'mirror' | 'clinician';
}

/** It is one picture to a screen reader, so list the marks in words beside it. */
export function MapFigure({ view, ...content }: MapFigureProps): ReactElement {
  const { side, marks } = content;
  const otherState = useOtherSideState(side);
  const count = marks.filter((mark) => mark.side === side).length;
  return (
    <FramedFigure
      drawing={mapDrawing(content, view, otherState)}
      label={t('bodyMap.figure', { view: t(`bodyMap.views.${view}.${side}`), count })}
    />
  );
}

export function ClinicianMap(content: MapContent): ReactElement {
  return (
    <Column gap="xs">
      <MapFigure view="clinician" {...content} />
      <AppText variant="caption" color="muted" centered aria-hidden>
        {t(`bodyMap.views.clinician.${content.side}`)}
      </AppText>
    </Column>
  );
}

/** A small square of her map, for a row that says the place in words. */
export function MapThumbnail({ size, ...content }: MapContent & { size: number }): ReactElement {
  const otherState = useOtherSideState(content.side);
  return (
    <View style={{ width: size }}>
      <FramedFigure drawing={mapDrawing(content, 'thumbnail', otherState)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.md, overflow: 'hidden' },
});
