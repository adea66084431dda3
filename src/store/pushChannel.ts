import type { Quiz } from '@/rules';

import { currentLink, memberLink, useMember, type MemberLink } from './member';
import { downloadList } from './savedLists';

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

/** The sync downloads the list when our server says that it has changed, and this announces what is new in it. */
const serverChannel = (): PushChannel =>
  createChannel((publish) => {
    const link = memberLink();
    const publishNews = (): void =>
      void takeNewQuizzes(link)
        .then((news) => currentLink() === link && news.forEach(publish))
        .catch(() => undefined);

    if (useMember.getState().documents.quizzes) publishNews();
    else downloadList('quizzes').catch(() => undefined);
    return useMember.subscribe((now, before) => now.documents.quizzes !== before.documents.quizzes && publishNews());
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
