import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, phone, setAppState, standIn, tapNotification } from '../../../testing/phone';

const QUESTION = 'How often is a self-check due?';

const publishQuiz = async () =>
  (await standIn()).admin('POST', '/quizzes', {
    title: 'Breast lumps and your period',
    questions: [{ text: QUESTION, options: ['Daily', 'Monthly'], correctIndex: 1 }],
  });

/** Launches a member's first run, and waits until the starter quizzes are known. */
async function launchListening(): Promise<void> {
  phone.permissions.notifications = 'granted';
  await launchApp({ member: await (await standIn()).createMember() });
  await waitFor(() => expect(require('@/store/member').useMember.getState().documents.knownQuizIds).not.toBeNull());
}

const expectNoticesOf = (...ids: string[]) =>
  waitFor(() => expect(phone.delivered.map(({ content }) => content.data.quizId)).toEqual(ids));

afterEach(() => delete process.env.EXPO_PUBLIC_PUSH_CHANNEL);

test('a new quiz alone raises a discreet notification, once, and a tap opens it', async () => {
  await launchListening();
  const first = await publishQuiz();
  setAppState('active');
  await expectNoticesOf(first.id);
  const { title, body } = phone.delivered[0].content;
  expect(`${title} ${body}`).not.toMatch(/breast|period|lump/i);

  tapNotification(phone.delivered[0]);
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  expect(phone.lastTap).toBeNull();

  // One published while the app is closed is news at the next launch, and the first is not news again.
  const second = await publishQuiz();
  await launchApp();
  await expectNoticesOf(first.id, second.id);
});

test('a tap that launches the app opens the quiz', async () => {
  await launchListening();
  const { id } = await publishQuiz();
  setAppState('active');
  await expectNoticesOf(id);

  phone.lastTap = { notification: { request: phone.delivered[0] } };
  await launchApp();

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  expect(phone.lastTap).toBeNull();
});

test('signing out takes her notifications off the phone', async () => {
  await launchListening();
  const { id } = await publishQuiz();
  setAppState('active');
  await expectNoticesOf(id);

  await require('@/store/account').signOut();

  await expectNoticesOf();
});

test('the local channel fires a test event, whose tap opens the newest quiz', async () => {
  process.env.EXPO_PUBLIC_PUSH_CHANNEL = 'local';
  phone.permissions.notifications = 'granted';
  const { id } = await publishQuiz();
  await launchApp({ member: await (await standIn()).createMember() });
  await expectNoticesOf(id);

  tapNotification(phone.delivered[0]);

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});
