import { NavigationContainer, NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useToday, watchToday } from '@/store/today';

import { phone, pickDate, setAppState, travelTo } from '../../../testing/phone';
import { testOnBothPhones } from '../../../testing/phone/bothPhones';
import { textsForReader } from '../../../testing/phone/screenReader';
import { AppText } from './AppText';
import { ask } from './ask';
import { DateField } from './DateField';
import { Notice } from './Notice';
import { Pager } from './Pager';
import { Screen } from './Screen';
import { TextField } from './TextField';

const BARS = { top: 24, bottom: 24, left: 0, right: 0 };
const IN_FRONT = { isFocused: () => true, addListener: () => () => undefined };

const OnScreen = ({ children }: { children: ReactNode }) => (
  <NavigationContainer>
    <NavigationContext value={IN_FRONT as never}>
      <SafeAreaInsetsContext value={BARS}>
        <Screen>{children}</Screen>
      </SafeAreaInsetsContext>
    </NavigationContext>
  </NavigationContainer>
);

async function show(content: ReactNode) {
  render(<>{content}</>, { wrapper: OnScreen });
  await act(async () => {});
}
const press = (name: string | RegExp) => userEvent.press(screen.getByRole('button', { name }));
const heard = () => jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);

testOnBothPhones('a screen reader announces advice and errors, and skips icons and hidden text', async () => {
  await show(
    <>
      <Notice alert tone="danger" title="A new lump" text="Contact a clinician" />
      <TextField label="Size" error="Enter a number" />
      <AppText aria-hidden>•</AppText>
    </>,
  );
  expect({ heard: heard(), reached: textsForReader() }).toEqual({
    heard: ['A new lump. Contact a clinician', 'Enter a number'],
    reached: ['A new lump', 'Contact a clinician', 'Size', 'Enter a number'],
  });
});

test('a page is announced when she turns to it', async () => {
  const turn = (label: string) => ({ label, onPress: () => screen.rerender(pager('April')) });
  const pager = (caption: string) => <Pager caption={caption} back={turn('Earlier')} forward={turn('Later')} />;
  await show(pager('March'));
  await press('Later');
  expect(heard()).toEqual(['April']);
});

testOnBothPhones(
  'a time can be picked after a date that had a limit, in whatever zone she has travelled to',
  async () => {
    travelTo('Pacific/Kiritimati');
    const onChange = jest.fn();
    await show(<DateField label="Day" value="2027-03-01" latest="2027-03-08" onChange={onChange} />);
    for (const day of [4, 20]) {
      if (!screen.queryByTestId('date-picker')) await press(/^Day/);
      act(() => pickDate(new Date(2027, 2, day)));
    }

    screen.rerender(<DateField key="time" mode="time" label="Time" value="09:00" onChange={onChange} />);
    await press(/^Time/);
    act(() => pickDate(new Date(2027, 2, 8, 19, 5)));
    expect(onChange.mock.calls.flat()).toEqual(['2027-03-04', '2027-03-08', '19:05']);
    // Android's dialog would open again at the next drawing, while iOS's wheels wait for Done.
    expect(screen.queryAllByTestId('date-picker').length).toBe(Platform.OS === 'ios' ? 1 : 0);
  },
);

test('today follows her across time zones without a restart', () => {
  jest.useFakeTimers({ now: new Date('2027-03-08T11:30:00Z') });
  const stop = watchToday();
  const days = ['Pacific/Kiritimati', 'Etc/GMT+12'].map((zone) => {
    travelTo(zone);
    setAppState('active');
    return useToday.getState();
  });
  stop();
  jest.useRealTimers();
  expect(days).toEqual(['2027-03-09', '2027-03-07']);
});

testOnBothPhones('the screen makes room for the keyboard, and takes all of it back', async () => {
  await show(null);
  const room = () => screen.UNSAFE_root.find(({ type, props }) => String(type) === 'View' && props.role === 'main');
  const layout = { x: 0, y: 0, width: 390, height: 844 - BARS.bottom };
  const keyboard = (event: string, screenY: number) =>
    act(async () => {
      const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${event}`;
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY } });
    });
  await act(async () => fireEvent(room(), 'layout', { persist() {}, nativeEvent: { layout } }));

  await keyboard('Show', 520);
  expect(room()).toHaveStyle({ paddingBottom: 300 });
  // Android's event gives the height between the system bars, where a position is meant.
  await keyboard('Hide', 844 - BARS.top - BARS.bottom);
  expect(room()).toHaveStyle({ paddingBottom: 0 });
});

testOnBothPhones(
  'an answer is acted on only once iOS has dismissed its dialog, so that its screen can close',
  async () => {
    await show(null);
    const outcome = jest.fn();
    await act(async () => {
      const answer = ask({ title: 'Leave?', answers: [{ value: 'leave', label: 'Leave' }] });
      void answer.then((value) => outcome(value, phone.presentedDialogs.size));
    });
    await press('Leave');
    await waitFor(() => expect(outcome).toHaveBeenCalled());
    expect(outcome.mock.calls).toEqual([['leave', 0]]);
  },
);
