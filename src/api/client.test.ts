import { releasedPhoneDatabase } from '../../testing/released';
import { aReplica } from '../../testing/simulation/setUp';
import shapes from './answerShapes.json';
import { createClient, type ApiRequest } from './client';

const QUIZ = {
  id: 'q',
  title: 'Basics',
  publishedAt: '2027-01-01T00:00:00.000Z',
  questions: [{ text: '?', options: ['a', 'b'], correctIndex: 0 }],
};
const BAD_QUIZZES = [
  { items: [QUIZ] },
  [null],
  [{ ...QUIZ, questions: [] }],
  [{ ...QUIZ, title: { en: 'Basics' } }],
  [{ ...QUIZ, publishedAt: '2027-13-01T00:00:00.000Z' }],
  [{ ...QUIZ, publishedAt: undefined }],
  [{ ...QUIZ, questions: [{ ...QUIZ.questions[0], correctIndex: '0' }] }],
];

function answering(body: unknown, status = 200) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(body, { status }));
  return createClient({ address: '' });
}
afterEach(() => jest.restoreAllMocks());

test('no route takes a 200 of the wrong shape', async () => {
  for (const route of Object.keys(shapes)) {
    const [method, path] = route.split(' ') as [ApiRequest['method'], string];
    for (const body of [null, 'ok', 7, {}, [{}], { error: 'none' }]) {
      await expect(answering(body)(path, { method })).rejects.toThrow('server_error');
    }
  }
  await expect(answering({})('/avatar', { binary: true })).rejects.toThrow('server_error');
});

test('a fault deep in an answer is found, and a field that the app does not know is not one', async () => {
  for (const body of BAD_QUIZZES) await expect(answering(body)('/quizzes')).rejects.toThrow('server_error');
  const cycleLogs = [{ id: 'a', date: '2027-01-01', flow: 'torrential', symptoms: [], note: '' }];
  await expect(answering({ cursor: '1', more: false, cycleLogs })('/sync?since=0')).rejects.toThrow('server_error');
  expect(await answering([{ ...QUIZ, level: 3 }])('/quizzes')).toEqual([{ ...QUIZ, level: 3 }]);
});

test('a phone that already holds a bad list forgets it, and keeps all else', async () => {
  for (const body of BAD_QUIZZES) {
    const sql = await releasedPhoneDatabase();
    await sql.runAsync(`UPDATE documents SET body = ? WHERE name IN ('quizzes', 'education')`, [JSON.stringify(body)]);
    expect((await aReplica(undefined, sql)).snapshot().documents).toMatchObject({
      quizzes: null,
      education: null,
      knownQuizIds: null,
      redemptions: [{ cost: 50 }],
    });
  }
});

test('an ordinary call times out at 15 s, and a held one that much after its hold', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_, request) => new Promise((_resolve, reject) => request?.signal?.addEventListener('abort', reject)),
    );
  const api = createClient({ address: '' });
  const start = Date.now();
  const ends = [{}, { held: { ms: 50_000, signal: new AbortController().signal } }].map((request) =>
    api('/changes', request).catch(({ code }) => [code, Date.now() - start]),
  );
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await Promise.all(ends)).toEqual([
    ['timeout', 15_000],
    ['timeout', 65_000],
  ]);
});
