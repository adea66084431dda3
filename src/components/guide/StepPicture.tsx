import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { mediaSource } from '@/platform/offlineMedia';
import type { Side } from '@/rules';

import { BUNDLED_MEDIA } from './bundledMedia';
import type { ChapterId } from './chapters';

/** A still from the bundled video. It fills its parent. */
export function StepPicture({ side, chapter }: { side: Side; chapter: ChapterId }): ReactElement {
  return <Image source={mediaSource(BUNDLED_MEDIA[side][chapter])} style={styles.picture} />;
}

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } });
