import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Side, SideState } from '@/rules';
import { radius } from '@/theme';

import { StepPicture } from './StepPicture';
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
        <StepPicture side={side} chapter={id} />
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
});
