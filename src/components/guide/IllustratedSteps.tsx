import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { mediaSource } from '@/platform/offlineMedia';
import type { Side, SideState } from '@/rules';
import { radius } from '@/theme';

import { BUNDLED_MEDIA } from './bundledMedia';
import { guideSteps, stepHeading } from './wording';

export function IllustratedSteps({ side, state }: { side: Side; state: SideState }): ReactElement[] {
  const steps = guideSteps(side, state);
  return steps.map(({ id, caption }, index) => (
    <Card key={id}>
      <AppText variant="subheading" level={2}>
        {stepHeading(steps, index)}
      </AppText>
      <AppText>{caption}</AppText>
      {/* The picture says nothing that the text does not. */}
      <View aria-hidden style={styles.frame}>
        <Image source={mediaSource(BUNDLED_MEDIA[side][id])} style={styles.picture} />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  picture: { width: '100%', height: '100%' },
});
