import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { SignPicture } from '@/components/bodyMap/SignPicture';
import { Icon } from '@/components/ui/Icon';
import { isSign, type Concern, type ConcernName } from '@/rules';
import { useProfile } from '@/store/member';
import { radius, useColors } from '@/theme';

import { stateOfSide } from './concernName';

interface ConcernPictureProps {
  concern: ConcernName & Pick<Concern, 'mark'>;
  size: number;
}

/** A lump on her map, a sign's drawing, the side that a scale is about, or a calendar for logged days. */
export function ConcernPicture({ concern, size }: ConcernPictureProps): ReactElement {
  const { kind, side, mark, number } = concern;
  const state = stateOfSide(concern, useProfile());
  const ground = { width: size, height: size, backgroundColor: useColors().figureGround };
  if (side && (kind === 'lump' || !isSign(kind))) {
    return <MapThumbnail side={side} state={state} marks={mark && number ? [{ ...mark, number }] : []} size={size} />;
  }
  return (
    <View style={[styles.frame, ground]}>
      {isSign(kind) ? (
        <SignPicture sign={kind} state={state} size={size * 0.85} />
      ) : (
        <Icon
          name={kind === 'lasting_pain' ? 'calendar-outline' : 'water-outline'}
          size={size / 2}
          color="figureLine"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
