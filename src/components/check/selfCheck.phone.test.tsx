import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { shownAt } from '@/components/bodyMap/mapViews';
import { pointAt, type SelfCheck } from '@/rules';

import { aCheck } from '../../../testing/builders';
import { launchApp, phone, pickDate, pressBack, standIn, untilGone } from '../../../testing/phone';
import { testOnBothPhones } from '../../../testing/phone/bothPhones';

const MAP = { width: 360, height: 300 };

const atStep = (name: string) => screen.findByRole('heading', { name });

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function answer(question: string, label: string) {
  const card = await screen.findByTestId(`question-${question}`);
  await act(async () => fireEvent.press(within(card).getByLabelText(label)));
}

async function openQuestions(checks: SelfCheck[] = []) {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks });
  const app = await launchApp({ member });
  await press('Start self-check');
  await press('Begin');
  await atStep('Right side: guide');
  await press('Next');
  await atStep('Right side: questions');
  return { ...app, savedChecks: async () => (await api.pull(member)).checks };
}

async function tick(name: string) {
  const box = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(box));
}

async function answerNothingFound() {
  await tick('None of these');
  await tick('None of the three');
}

/** From the end of the right side, with nothing found on the left. */
async function goOnToReview() {
  for (const step of ['Left side: guide', 'Left side: questions', 'Your answers']) {
    await press('Next');
    await atStep(step);
    if (step.endsWith('questions')) await answerNothingFound();
  }
}

function onScreen(hour: number) {
  const { x, y } = shownAt('right', pointAt('right', hour, 'midway'));
  return { x: x * MAP.width, y: y * MAP.height };
}

async function gesture(testId: string, finger: { x: number; y: number }) {
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  const { BEGAN, ACTIVE, END } = require('react-native-gesture-handler').State;
  const events = [BEGAN, ACTIVE, END].map((state) => ({ ...finger, state }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

testOnBothPhones('a whole check with a lump that she taps, drags, sizes and dates', async () => {
  const { native, savedChecks } = await openQuestions();
  await answerNothingFound();
  await tick('Lump or thickening');
  await answer('newLumps', '1');
  expect(screen.getByTestId('concern-advice')).toBeOnTheScreen();

  await press('Next');
  fireEvent(await screen.findByTestId('body-map'), 'layout', { nativeEvent: { layout: MAP } });
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await act(async () => {});
  const [from, to] = [onScreen(10), onScreen(2)];
  await gesture('body-map', from);
  expect(await screen.findByText('Upper, toward the armpit')).toBeOnTheScreen();
  await gesture('mark-1', { x: 22 + to.x - from.x, y: 22 });
  expect(await screen.findByText('Upper, toward the breastbone')).toBeOnTheScreen();

  const counter = '1 of 1 marked · 0 remaining';
  if (Platform.OS === 'android') expect(screen.getByText(counter)).toHaveProp('aria-live', 'polite');
  else
    expect(native.AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(counter, { queue: true });

  await tick('Type it');
  fireEvent.changeText(screen.getByLabelText('Size of lump 1'), '1,5 cm');
  await press('Noticed it earlier?');
  await press(/^Lump 1 first noticed/);
  await act(async () => pickDate(new Date(2024, 4, 2, 12)));
  await goOnToReview();
  const focusMoves = jest.mocked(native.AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect(focusMoves.filter(([, event]) => event === 'focus')).toHaveLength(7);

  await press('Finish');
  await waitFor(async () =>
    expect(await savedChecks()).toMatchObject([
      {
        recommendation: 'see_clinician',
        lesions: [{ x: expect.closeTo(pointAt('right', 2, 'midway').x), sizeMm: 15, firstNoticed: '2024-05-02' }],
      },
    ]),
  );
});

test('a sixth lump is reported beside five that are still there', async () => {
  await openQuestions([aCheck('2026-01-08', { right: { lesionsReported: 5 } })]);
  for (const same of screen.getAllByLabelText('No change')) await act(async () => fireEvent.press(same));
  await tick('Another lump');
  await tick('None of the three');
  expect(screen.getByText(/^The map holds 5 lumps a side/)).toBeOnTheScreen();
  await goOnToReview();
  expect(screen.getByText('Another new lump, not on the map')).toBeOnTheScreen();
});

test('an answer that a full disk refuses is shown as unsaved, and Retry saves it', async () => {
  await openQuestions();
  await answer('tenderness', 'Mild');
  phone.diskFull = true;
  await answer('pain', 'Moderate');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  await press('Close');
  expect(await screen.findByText(/latest answers could not be saved/)).toBeOnTheScreen();
  await press('Stay');

  phone.diskFull = false;
  await press('Retry');
  await untilGone(/^Not saved/);
  await answer('swelling', 'None');
  await launchApp();
  await press('Resume check, Right side: questions');
  await screen.findByTestId('question-pain');
  expect(screen.getAllByRole('radio', { checked: true }).map((chip) => chip.props.accessibilityLabel)).toEqual([
    'Mild',
    'None',
    'Moderate',
  ]);
});

test('a full disk at Finish keeps the draft, and a double tap on Retry makes one check', async () => {
  const { savedChecks } = await openQuestions();
  await answerNothingFound();
  await goOnToReview();

  await screen.findByRole('button', { name: 'Finish', disabled: false });
  phone.diskFull = true;
  await press('Finish');
  expect(await screen.findByText(/^Not finished/)).toBeOnTheScreen();
  expect(screen.getByTestId('review-left')).toBeOnTheScreen();
  expect(await savedChecks()).toEqual([]);

  phone.diskFull = false;
  const retry = screen.getByRole('button', { name: 'Retry' });
  await act(async () => [retry, retry].forEach((button) => fireEvent.press(button)));
  await waitFor(async () =>
    expect(await savedChecks()).toMatchObject([{ recommendation: 'routine', isBaseline: true }]),
  );
  await launchApp();
  expect(await screen.findByRole('button', { name: 'Start self-check' })).toBeOnTheScreen();
});

testOnBothPhones('the back button offers to stay, keep or discard', async () => {
  await openQuestions();
  await tick('Nipple fluid');
  pressBack();
  await press('Stay');
  await untilGone('Leave this check?');
  pressBack();
  await press('Keep for later');
  await untilGone('None of these');

  await press('Resume check, Right side: questions');
  await atStep('Right side: questions');
  phone.diskFull = true;
  pressBack();
  expect(await screen.findByText('Discarding it does not change this advice.')).toBeOnTheScreen();
  await press('Discard check');
  expect(await screen.findByText(/^Not discarded/)).toBeOnTheScreen();
  phone.diskFull = false;
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Start self-check' })).toBeOnTheScreen();
});
