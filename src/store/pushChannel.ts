import { AppState } from 'react-native';

import type { Quiz } from '@/rules';

import { currentLink, memberLink, useMember, type MemberLink } from './member';
import { downloadList } from './savedLists';

const POLL_EVERY_MS = 10_000;

type QuizHandler = (quiz: Quiz) => void;

/** How the app hears of a new quiz. Each call returns the way to undo it. */
interface PushChannel {
  /** Starts listening. */
  register: () => () => void;
  onQuizPublished: (handler: QuizHandler) => () => void;
}

function createChannel(listen: (publish: QuizHandler) => () => void): PushChannel {
  const handlers = new Set<QuizHandler>();
  return {
    register: () => listen((quiz) => handlers.forEach((handler) => handler(quiz))),
    onQuizPublished(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

/** Notes the downloaded quizzes as known, and gives those that were not. The first download holds no news. */
async function takeNewQuizzes({ replica }: MemberLink): Promise<Quiz[]> {
  let news: Quiz[] = [];
  await replica.apply(({ documents: { quizzes, knownQuizIds }, records }) => {
    if (!quizzes) return {};
    const unknown = quizzes.filter(({ id }) => !knownQuizIds?.includes(id));
    if (knownQuizIds && unknown.length === 0) return {};
    if (knownQuizIds) news = unknown.filter(({ id }) => !records.quizAttempts.some(({ quizId }) => quizId === id));
    return { documents: { knownQuizIds: [...(knownQuizIds ?? []), ...unknown.map(({ id }) => id)] } };
  });
  return news;
}

/** Asks our own server while the app is open. A failed look is made up for by the next. */
const serverChannel = (): PushChannel =>
  createChannel((publish) => {
    const link = memberLink();
    const publishNews = async (): Promise<void> => {
      const news = await takeNewQuizzes(link);
      if (currentLink() === link) news.forEach(publish);
    };
    // Home may have made the first download, which has to be noted before another replaces it.
    const look = (): void =>
      void publishNews()
        .then(() => downloadList('quizzes'))
        .then(publishNews)
        .catch(() => undefined);

    look();
    const timer = setInterval(look, POLL_EVERY_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  });

/** Fires one test event, for the newest quiz, as soon as the phone has any. */
const localChannel = (): PushChannel =>
  createChannel((publish) => {
    const fire = (): void => {
      const [newest] = useMember.getState().documents.quizzes ?? [];
      if (!newest) return;
      stopWaiting();
      publish(newest);
    };
    const stopWaiting = useMember.subscribe(fire);
    fire();
    return stopWaiting;
  });

export const createPushChannel = (): PushChannel =>
  process.env.EXPO_PUBLIC_PUSH_CHANNEL === 'local' ? localChannel() : serverChannel();
