import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { pictureUri } from '@/platform/jpeg';
import { PICTURE_GROUND } from '@/platform/photo';

/** Covers its parent, which names it for screen readers. */
export function PictureFill({ picture }: { picture: string }): ReactElement {
  const source = useMemo(() => ({ uri: pictureUri(picture) }), [picture]);
  return <Image aria-hidden source={source} fadeDuration={0} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFillObject, backgroundColor: PICTURE_GROUND } });
