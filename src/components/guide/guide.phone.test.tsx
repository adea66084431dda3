import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { watchReducedMotion } from '@/components/ui/useReducedMotion';
import type { Profile, Side, Video } from '@/rules';
import { loadGuideChoices, useGuideChoices } from '@/store/guideChoices';
import { useMember } from '@/store/member';

import { phone, setAppState } from '../../../testing/phone';
import { GuideStep } from './GuideStep';
import { PUBLISHED_VIDEOS } from './usePublishedVideo';

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const video = () => screen.getByTestId('video', { includeHiddenElements: true });
const reach = (seconds: number, didJustFinish = false) =>
  fireEvent(video(), 'playbackStatusUpdate', { isLoaded: true, positionMillis: seconds * 1000, didJustFinish });

let speak: jest.SpyInstance;
let setStatus: jest.SpyInstance;
const voice = () => speak.mock.lastCall[1];
const lastCommand = () => setStatus.mock.lastCall[0];

async function press(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await wait();
}

async function open(side: Side = 'right', profile: Partial<Profile> = {}, published: Video[] = []) {
  const client = new QueryClient({ defaultOptions: { queries: { enabled: false } } });
  client.setQueryData(PUBLISHED_VIDEOS.queryKey, published);
  watchReducedMotion();
  await wait();
  const { history } = useMember.getInitialState();
  useMember.setState({ history: { ...history, profile: { ...history.profile, ...profile } } });
  render(
    <QueryClientProvider client={client}>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <GuideStep side={side} />
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
  await wait(200);
  await wait();
  const [player] = screen.UNSAFE_queryAllByType(require('expo-av').Video);
  if (player) setStatus = jest.spyOn(player.instance, 'setStatusAsync');
}

beforeEach(() => {
  jest.useFakeTimers();
  speak = jest.spyOn(require('expo-speech'), 'speak');
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
  useGuideChoices.setState({ format: 'video', voiceOn: false });
});

afterEach(() => jest.useRealTimers());

test('the screen stays awake while the guide is in front, and no longer', async () => {
  await open();
  expect(phone.awakeTags.size).toBe(1);

  await act(async () => setAppState('background'));
  expect(phone.awakeTags.size).toBe(0);
  expect(lastCommand().shouldPlay).toBe(false);
  await act(async () => setAppState('active'));
  expect(phone.awakeTags.size).toBe(1);

  screen.unmount();
  await wait();
  expect(phone.awakeTags.size).toBe(0);
});

test('captions follow the video in silence until she turns the voice on', async () => {
  await open();
  reach(8.1);
  expect(screen.getByText('2 of 10 · Look, arms up')).toBeOnTheScreen();
  expect(phone.spoken).toEqual([]);

  await press('Read aloud');
  expect(phone.spoken).toEqual(['Look, arms up. Raise both arms and look again. Notice any fluid at the nipples.']);

  act(() => useGuideChoices.setState(useGuideChoices.getInitialState()));
  await act(loadGuideChoices);
  expect(screen.getByRole('switch', { name: 'Read aloud' })).toBeChecked();
});

test('the video waits at the end of a step until its sentence is over', async () => {
  await open();
  await press('Read aloud');
  reach(7.8);
  await wait();
  expect(lastCommand()).toEqual({ shouldPlay: false });
  reach(8.1);
  expect(screen.getByText('1 of 10 · Look, arms down')).toBeOnTheScreen();

  await act(async () => voice().onDone());
  expect(lastCommand()).toEqual({ shouldPlay: true });
  reach(8.2);
  expect(phone.spoken).toEqual([expect.stringMatching(/^Look, arms down/), expect.stringMatching(/^Look, arms up/)]);
});

test.each([
  ['reports an error', () => act(async () => voice().onError(new Error('no engine')))],
  ['never answers', () => wait(30_000)],
])('a voice that %s is named, and does not hold the video', async (_, fail) => {
  await open();
  await press('Read aloud');
  reach(7.8);
  await fail();
  expect(screen.getByText(/The voice did not work/)).toBeOnTheScreen();
  expect(lastCommand()).toEqual({ shouldPlay: true });
});

test('Pause and leaving stop the voice; Play and Repeat read the step again', async () => {
  await open();
  await press('Read aloud');
  await press('Pause');
  expect(Speech.stop).toHaveBeenCalledTimes(1);

  await press('Play');
  await press('Repeat');
  expect(phone.spoken).toEqual(Array(3).fill(expect.stringMatching(/^Look, arms down/)));
  expect(lastCommand()).toMatchObject({ positionMillis: 0, shouldPlay: true });

  screen.unmount();
  expect(Speech.stop).toHaveBeenCalledTimes(3);
});

test('a position from before a jump does not undo it, and the end offers Play again', async () => {
  await open();
  reach(8.1);
  fireEvent.press(screen.getByLabelText('Previous step'));
  reach(9);
  await wait();
  expect(screen.getByText('1 of 10 · Look, arms down')).toBeOnTheScreen();

  reach(74, true);
  await press('Play again');
  expect(lastCommand()).toMatchObject({ positionMillis: 0, shouldPlay: true });
});

test('with reduced motion, nothing plays or speaks until she asks', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  useGuideChoices.setState({ voiceOn: true });
  await open();
  expect(phone.spoken).toEqual([]);
  await press('Play');
  expect(phone.spoken).toHaveLength(1);
});

test('a video that cannot play gives way to the same steps as text', async () => {
  await open('left');
  fireEvent(video(), 'error', 'no decoder');
  expect(screen.getByText(/The video could not be played/)).toBeOnTheScreen();
  expect(screen.getByText(/left arm behind your head\. Use your right hand on your left breast/)).toBeOnTheScreen();
});

test('only a flat side is described without a breast or nipple', async () => {
  await open('left', { leftSideState: 'flat' });
  await press('Text');
  expect(screen.getByText(/Include all of any scar/)).toBeOnTheScreen();
  expect(screen.queryByText(/nipple|left breast/i)).toBeNull();

  screen.unmount();
  useGuideChoices.setState({ format: 'video' });
  await open('right', { leftSideState: 'flat' });
  await press('Text');
  expect(screen.getByText(/Do not squeeze the nipple/)).toBeOnTheScreen();
});

test.each<[Partial<Profile>, RegExp]>([
  [{ periodStatus: 'paused', pauseReason: 'pregnancy' }, /while you are pregnant/],
  [{ periodStatus: 'paused', pauseReason: 'breastfeeding' }, /emptied of milk/],
  [{ periodStatus: 'paused', pauseReason: 'contraception' }, /Without periods/],
  [{ periodStatus: 'menopause' }, /once periods stop/],
  [{ rightSideState: 'reconstructed' }, /which part is implant/],
])('the guide has words for %j', async (profile, words) => {
  await open('right', profile);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a published video that stalls gives way to the bundled one', async () => {
  const chapters = [{ startSeconds: 0, title: 'Look', caption: 'Look with care.' }];
  await open('right', {}, [{ id: 'v', side: 'right', title: 'Right', url: 'https://example.org/v.mp4', chapters }]);
  for (const second of [1, 2, 3, 4]) {
    await wait(1000);
    reach(second);
  }
  expect(screen.getByText('Look with care.')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.getByText('1 of 10 · Look, arms down')).toBeOnTheScreen();
});

describe('the paced guide', () => {
  async function pass(seconds: number) {
    for (let second = 0; second < seconds; second++) await wait(1000);
  }

  beforeEach(() => useGuideChoices.setState(useGuideChoices.getInitialState()));

  test('takes her over a whole side untouched, with a cue and a vibration at each change', async () => {
    speak.mockImplementation((text, { onDone }) => {
      phone.spoken.push(text);
      setTimeout(onDone, 4000);
    });
    await open('left');
    await press('Yes, read it aloud');
    await pass(204);
    expect(screen.getByText('10 of 11 · Lower your arm')).toBeOnTheScreen();
    await pass(1);
    expect(phone.spoken.map((cue) => cue.split('.')[0])).toEqual([
      'Lie down',
      'Three finger pads',
      'Collarbone',
      'Upper inner part',
      'Lower inner part',
      'Lower outer part',
      'Around the nipple',
      'Upper outer part',
      'Armpit',
      'Lower your arm',
      'This side is done',
    ]);
    expect(phone.spoken[0]).toContain('left arm behind your head. Feel with your right hand.');
    expect(phone.vibrations).toBe(10);
    expect(phone.awakeTags.size).toBe(1);
    speak.mockRestore();

    await press('Play again');
    expect(screen.getByText('1 of 11 · Lie down')).toBeOnTheScreen();
  });

  test('asks about the voice once, and runs in silence without an answer', async () => {
    await open();
    await pass(15);
    expect(screen.getByText('Read it aloud?')).toBeOnTheScreen();
    expect(screen.getByText('2 of 13 · Raise both arms')).toBeOnTheScreen();
    expect(phone).toMatchObject({ spoken: [], vibrations: 1 });

    screen.unmount();
    useGuideChoices.setState(useGuideChoices.getInitialState());
    await loadGuideChoices();
    await open('left');
    expect(screen.queryByText('Read it aloud?')).toBeNull();
  });

  test('skips no region while she is away, and Repeat gives a region its whole time again', async () => {
    await open('left');
    await pass(10);
    await act(async () => setAppState('background'));
    await wait(60_000);
    await act(async () => setAppState('active'));
    await press('Play');
    expect(screen.getByText(/3:15/)).toBeOnTheScreen();
    await press('Repeat');
    expect(screen.getByText(/3:25/)).toBeOnTheScreen();
  });

  test.each([false, true])('keeps its pace with reduced motion %s, which only stills the fingers', async (reduced) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(reduced);
    await open('left');
    await press('Following step');
    await pass(10);
    expect(screen.getByText('3 of 11 · Collarbone')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('finger-pads', { includeHiddenElements: true })).toHaveLength(reduced ? 0 : 1);
  });
});
