import { listMark } from '../../src/rules';
import { plainPhoto } from '../../testing/photos';
import { buildServer } from '../app';
import { clientOf, uploadAvatar } from '../testing/client';
import { checkWithPoints } from '../testing/records';
import { describeEngines, useServer } from '../testing/suites';

const QUIZ = { title: 'New', questions: [{ text: '?', options: ['a', 'b'], correctIndex: 0 }] };

describeEngines((engine) => {
  const server = useServer(engine);

  test('an unknown or expired token is told nothing', async () => {
    const { token, userId } = await server.member();
    await server.database.run(
      `update sessions set expires_at = '2020-01-01T00:00:00.000Z' where member_id = '${userId}'`,
    );
    const answers = await Promise.all(
      [token, 'unknown', undefined].map((each) => clientOf(server.app, each)('GET /changes')),
    );
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 401]);
  });

  test('150 apps at one address wait on another server, and each wakes for its own news alone', async () => {
    const other = await buildServer({ ...server.database.options, rateLimits: true });
    const quiet = await server.member();
    const quizzes = listMark((await quiet.call('GET /quizzes')).body);
    async function wait({ token }) {
      const call = clientOf(other, token);
      const { mark } = (await call('GET /sync')).body;
      const app = { call, mark, answer: undefined };
      app.woken = call(`GET /changes?mark=${mark}&quizzes=${quizzes}&by=me`).then((answer) => (app.answer = answer));
      return app;
    }

    try {
      const holdingNone = quiet.call('GET /changes');
      const idle = await Promise.all(Array.from({ length: 150 }, () => wait(quiet)));
      await quiet.call('POST /sync', { ...checkWithPoints(), by: 'me' });

      const news = [
        [200, ({ call }) => call('POST /sync', { ...checkWithPoints(), by: 'another' })],
        [200, ({ call }) => call('PUT /profile', { reminderDay: 5 })],
        [200, ({ call }) => call('PUT /username', { username: 'renamed' })],
        [200, async ({ call }) => uploadAvatar(call, await plainPhoto('red'))],
        [200, (_, redemption) => server.admin(`POST /admin/redemptions/${redemption.id}/fulfil`)],
        [401, ({ call }) => call('POST /auth/signout')],
        [401, ({ call }) => call('DELETE /account')],
      ];
      const told = news.map(async ([status, act]) => {
        const member = await server.member();
        await member.call('POST /sync', checkWithPoints());
        const redemption = (await member.call('POST /rewards/sample-bookmark/redeem')).body;
        const app = await wait(member);
        await act(member, redemption);
        expect((await app.woken).status).toBe(status);
        expect(app.answer.body.mark).not.toBe(app.mark);
      });
      await Promise.all(told);
      expect(idle.filter((app) => app.answer)).toEqual([]);

      await server.admin('POST /admin/quizzes', QUIZ);
      const published = (await quiet.call('GET /quizzes')).body;
      for (const app of idle) {
        const { body } = await app.woken;
        expect([body.newQuiz, body.quizzes]).toEqual([published[0], undefined]);
      }
      expect((await holdingNone).body.quizzes).toEqual(expect.arrayContaining(published.slice(1)));
    } finally {
      await other.close();
    }
  }, 45_000);
});
