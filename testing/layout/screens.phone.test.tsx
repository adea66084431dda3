import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { TOPICS } from '@/components/profile/topics';
import { addDaysTo, CARE_STEPS, CHECK_STEPS, readConcerns, type Quiz } from '@/rules';
import { aDraft, aHistory, aProfile } from '../builders';
import { launchApp, phone, setOnline, standIn } from '../phone';
import { offerPhoto } from '../phone/pictures';
import { cameraPhoto } from '../photos';
import { periodsFrom, withChecks } from '../stories';
import { layoutFaults } from './faults';

// The real list places its rows by native measurements.
jest.doMock('@shopify/flash-list', () => ({
  FlashList: ({
    data,
    renderItem,
    contentContainerStyle,
    ListHeaderComponent,
    ListEmptyComponent,
    ListFooterComponent,
  }) => {
    const { ScrollView, View } = require('react-native');
    return (
      <ScrollView contentContainerStyle={contentContainerStyle}>
        {ListHeaderComponent}
        {data.length
          ? data.map((item, index) => <View key={index}>{renderItem({ item, index })}</View>)
          : ListEmptyComponent}
        {ListFooterComponent}
      </ScrollView>
    );
  },
}));

const ROUTES = readdirSync(path.join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll(path.sep, '/').replace(/(\/index)?\.tsx$/, '')}`);
const SIGNED_OUT = ROUTES.filter((route) => route.startsWith('/(auth)'));
const SIGNED_IN = ROUTES.filter((route) => !SIGNED_OUT.includes(route));
const WITHOUT_PARAMETER = SIGNED_IN.filter((route) => !route.includes('['));

const today = new Date().toLocaleDateString('sv');
const daysAgo = (days: number) => addDaysTo(today, -days);

let faults: string[];
let laidOut: Set<string>;
beforeEach(() => {
  faults = [];
  laidOut = new Set();
});

/** Lays out what is on the screen, once it has loaded. */
async function look(scene = '') {
  const { queryClient } = require('@/api/connection');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), { interval: 10 });
  const route = `/${require('expo-router/build/global-state/router-store').store.getRouteInfo().segments.join('/')}`;
  laidOut.add(route);
  faults.push(...(await layoutFaults()).map((fault) => `${route} ${scene} at ${fault}`));
}

async function visit(address: string) {
  const { router } = require('expo-router');
  await act(async () => router.canDismiss() && router.dismissAll());
  await act(async () => router.navigate(address));
  await look();
}

async function press(label: string | RegExp) {
  const [control] = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(control));
}

async function lookAfter(label: string | RegExp) {
  await press(label);
  await look(`after ${label}`);
}

/** Lumps, signs and soreness over four months, so that every card has something to show. */
async function memberWithHistory() {
  const api = await standIn();
  const sore = { both: { tenderness: 1 } } as const;
  const history = withChecks(
    aHistory({
      profile: aProfile({ lastPeriodStart: daysAgo(120), familyHistory: true, priorBreastCondition: true }),
      cycleLogs: periodsFrom(daysAgo(120), 5),
    }),
    {
      [daysAgo(112)]: {},
      [daysAgo(68)]: sore,
      [daysAgo(40)]: { ...sore, right: { newLump: true } },
      [daysAgo(12)]: { right: { swelling: 2, textureNote: 'Rope-like' }, left: { discharge: true, pain: 3 } },
    },
  );
  const { profile, ...records } = history;
  await api.setSwitches({ now: `${daysAgo(119)}T12:00:00Z` });
  const member = await api.createMember({ profile });
  for (const days of [90, 60, 30, 0]) {
    await api.setSwitches({ now: days ? `${daysAgo(days)}T12:00:00Z` : null });
    await api.call('GET', '/profile', member.token);
  }
  await api.push(member, records);
  return { api, member, history };
}

test('the screens before sign-in', async () => {
  await launchApp({ firstRun: true });
  await screen.findByLabelText('Continue');
  await look('with the Beta notice');
  await lookAfter('Continue');
  for (const route of SIGNED_OUT) if (route !== '/(auth)/confirm-code') await visit(route);
  await visit('/recover');
  fireEvent.changeText(screen.getByLabelText(/^E-mail/), 'ana@example.com');
  await press('Send code');
  await screen.findByLabelText('New password');
  await look('with a code');

  const { token, email } = await (await standIn()).signUp();
  phone.keychain.set(
    'breast-health.session',
    JSON.stringify({ token, email, verified: false, codeSentAt: Date.now() }),
  );
  await launchApp();
  await screen.findByLabelText('Code');
  await look();

  expect(faults).toEqual([]);
  expect([...laidOut].sort()).toEqual(SIGNED_OUT.sort());
});

test('a new member’s screens, offline', async () => {
  await launchApp({ member: await (await standIn()).createMember({ profile: null }) });
  await screen.findByLabelText('Calendar');
  await act(async () => setOnline(false));
  for (const route of WITHOUT_PARAMETER) await visit(route);
  expect(faults).toEqual([]);
});

test('every other route, for a member with a history', async () => {
  const { api, member, history } = await memberWithHistory();
  const concernIds = readConcerns(history, today).map(({ id }) => encodeURIComponent(id));
  const [quiz] = await api.call<Quiz[]>('GET', '/quizzes', member.token);
  await launchApp({ member });
  await screen.findByLabelText('Calendar');

  for (const address of [
    ...WITHOUT_PARAMETER,
    ...history.checks.map(({ id }) => `/report/${id}?fresh=1`),
    ...concernIds.map((id) => `/concern/${id}`),
    ...CARE_STEPS.map((step) => `/care-step?step=${step}&about=${concernIds}`),
    ...TOPICS.map((topic) => `/edit-profile/${topic}`),
    `/day/${daysAgo(7)}`,
    '/rewards',
  ]) {
    await visit(address);
  }
  await press(/^Redeem /);
  await screen.findByLabelText(/^Spend /);
  await look('confirming');
  await press(/^Spend /);
  await screen.findByText('Requested');
  await look();
  await visit('/rewards');
  await lookAfter('My rewards');

  await visit(`/quiz/${quiz.id}`);
  for (const question of quiz.questions) {
    await press(question.options[0]);
    await press('Check answer');
    await screen.findByLabelText(/^(Next question|See score)/);
    await look('answered');
    await press(/^(Next question|See score)/);
  }
  await look('finished');

  await visit('/edit-picture');
  offerPhoto(await cameraPhoto());
  await press('Choose a photo');
  await screen.findByLabelText('Zoom in');
  await look('cropping');

  expect(faults).toEqual([]);
  expect([...laidOut].sort()).toEqual(SIGNED_IN.sort());
});

test('each step of a check with much to report', async () => {
  const { member, history } = await memberWithHistory();
  await launchApp({ member, path: '/self-check' });
  await screen.findByLabelText('Close');
  const draft = aDraft(today, { both: { newLump: true, discharge: true, skinChange: true, pain: 2 } }, history);

  for (const step of CHECK_STEPS) {
    await act(async () => require('@/store/draft').useDraft.setState({ draft: { ...draft, step } }));
    await look(step);
    if (step === 'right-video') for (const label of ['No, stay silent', 'Short video', 'Text']) await lookAfter(label);
  }
  await lookAfter('Close');
  expect(faults).toEqual([]);
});

test('something that she noticed', async () => {
  await launchApp({ member: await (await standIn()).createMember(), path: '/noticed' });
  for (const label of [/^(Your r|R)ight/, /^(A |New )?lump/i, 'Next']) await lookAfter(label);
  expect(faults).toEqual([]);
});
