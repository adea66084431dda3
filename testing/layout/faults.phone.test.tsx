import { render } from '@testing-library/react-native';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { layoutFaults } from './faults';

test('text that wraps and scrolls has no fault', async () => {
  render(
    <ScrollView>
      <AppText>{'A long paragraph. '.repeat(200)}</AppText>
    </ScrollView>,
  );
  expect(await layoutFaults()).toEqual([]);
});

test('each kind of fault is found, under the conditions that cause it', async () => {
  render(
    <>
      <Row>
        <AppText style={{ flex: 1 }}>Questionnaire</AppText>
        <View style={{ width: 150 }} />
      </Row>
      <View style={{ height: 24 }}>
        <AppText>Fixed</AppText>
      </View>
      <Pressable role="button" aria-label="Wide" style={{ width: 350, height: 44 }} />
      <Pressable role="button" aria-label="Narrow" style={{ width: '12.5%', height: 44 }} />
      <Pressable role="button" aria-label="Low" style={{ marginTop: 450, height: 44 }} />
    </>,
    { wrapper: ({ children }) => <View>{children}</View> },
  );
  const onSmallPhone = ['"Wide" overflows sideways', '"Narrow" is a target of only 40 by 44 pt', '"Low" is clipped'];
  expect(await layoutFaults()).toEqual([
    expect.stringMatching(/^320 pt, 200%: "Questionnaire" breaks "Questionnaire" \(21\d in 162 pt\)/),
    ...['"Fixed" is clipped', ...onSmallPhone].map((fault) => `320 pt, 200%: ${fault}`),
    ...onSmallPhone.map((fault) => `320 pt, 100%: ${fault}`),
    '390 pt, 200%: "Fixed" is clipped',
  ]);
});
