import fc from 'fast-check';

import { aCheck, nextId } from '../../testing/builders';
import { pullAll } from '../testing/members';
import { aClaim, checkWithPoints } from '../testing/records';
import { describeEngines, useServer } from '../testing/suites';

const questions = [0, 1, 1].map((correctIndex) => ({ text: 'Which?', options: ['This', 'That'], correctIndex }));

describeEngines((engine) => {
  const server = useServer(engine);
  const refIdsOf = async ({ call }, source) =>
    (await call('GET /points')).body.entries.filter((entry) => entry.source === source).map((entry) => entry.refId);
  const send = ({ call }, ...dates) => call('POST /sync', { checks: dates.map((date) => aCheck(date)) });
  const attempt = (quizId, answers, day = 8) => ({
    id: nextId(),
    quizId,
    answers,
    score: 99,
    completedAt: `2027-03-0${day}T12:00:00.000Z`,
  });

  async function memberSince(start, now) {
    await server.setNow(start);
    const member = await server.member();
    await server.setNow(now);
    return member;
  }

  test('an entry is only a claim', async () => {
    const { call } = await server.member();
    const { checks, pointEntries } = checkWithPoints();
    const sources = ['exam', 'quiz', 'questionnaire', 'streak', 'redemption'];
    const invented = sources.map((source) => aClaim({ amount: 500, source, refId: 'profile:about' }));
    const { body } = await call('POST /sync', {
      checks,
      pointEntries: [{ ...pointEntries[0], amount: 5000 }, ...invented],
    });
    const errors = ['not_earned', 'not_earned', 'not_earned', 'streak_superseded', 'server_only'];
    expect(body.rejected).toEqual(invented.map(({ id }, index) => ({ id, error: errors[index] })));
    expect((await call('GET /points')).body).toMatchObject({ balance: 50, entries: [{ id: pointEntries[0].id }] });
  });

  test('a claim for what was already paid is accepted and adds nothing', async () => {
    const { call } = await server.member();
    await call('PUT /profile', { birthYear: 1990 });
    const claim = aClaim({ amount: 10, source: 'questionnaire', refId: 'profile:about' });
    const check = aCheck('2027-03-08');
    const { body } = await call('POST /sync', { checks: [check], pointEntries: [claim] });
    expect(body).toEqual({ accepted: [check.id, claim.id], rejected: [] });
    expect((await call('GET /points')).body.balance).toBe(60);
  });

  test('the server scores a quiz, and pays the first attempt alone, also once the quiz is retired', async () => {
    const member = await server.member();
    const { id } = (await server.admin('POST /admin/quizzes', { title: 'Basics', questions })).body;
    await server.admin(`DELETE /admin/quizzes/${id}`);
    const unknown = attempt('no-such-quiz', [0]);
    const quizAttempts = [attempt(id, [0, 1, 1], 9), attempt(id, [0, 1, 0]), unknown];
    const { body } = await member.call('POST /sync', { quizAttempts });
    expect(body.rejected).toEqual([{ id: unknown.id, error: 'unknown_quiz' }]);

    const pulled = await pullAll(member);
    expect(pulled.quizAttempts.map(({ score }) => score)).toEqual([2, 3]);
    expect(pulled.pointEntries).toMatchObject([{ amount: 10, source: 'quiz', refId: id, title: 'Basics' }]);
  });

  test('a first attempt that scores nothing is still the first', async () => {
    const member = await server.member();
    const { id } = (await server.admin('POST /admin/quizzes', { title: 'Basics', questions })).body;
    await member.call('POST /sync', { quizAttempts: [attempt(id, [1, 0, 0])] });
    await member.call('POST /sync', { quizAttempts: [attempt(id, [0, 1, 1])] });
    expect(await refIdsOf(member, 'quiz')).toEqual([]);
  });

  test('a check at 23:30 on 31 January in Los Angeles, synced on 2 February, counts for January', async () => {
    const member = await memberSince('2026-11-01T12:00:00Z', '2027-02-02T09:00:00Z');
    await send(member, '2026-11-15', '2026-12-15');
    await member.call('POST /sync', checkWithPoints(aCheck('2027-01-31', { completedAt: '2027-02-01T07:30:00.000Z' })));
    expect(await refIdsOf(member, 'streak')).toEqual(['streak:2027-01']);
  });

  test('seven months in a row pay two bonuses, in any order and when they race', async () => {
    const dates = [1, 2, 3, 4, 5, 6, 7, 7].map((month) => `2027-0${month}-10`);
    const orders = fc.sample(fc.shuffledSubarray(dates, { minLength: dates.length }), { seed: 3, numRuns: 6 });
    for (const [index, order] of orders.entries()) {
      const member = await memberSince('2027-01-01T12:00:00Z', '2027-08-01T12:00:00Z');
      if (index % 2) await Promise.all(order.map((date) => send(member, date)));
      else for (const date of order) await send(member, date);
      expect((await member.call('GET /points')).body.balance).toBe(8 * 50 + 2 * 30);
    }
  });

  test('checks dated before the account earn no bonus, and one dated ahead earns it when its day comes', async () => {
    const member = await memberSince('2027-01-10T12:00:00Z', '2027-02-20T12:00:00Z');
    await send(member, '2026-11-15', '2026-12-15', '2027-01-15', '2027-02-15', '2027-03-20', '2027-03-15');
    expect(await refIdsOf(member, 'exam')).toHaveLength(6);
    expect(await refIdsOf(member, 'streak')).toEqual([]);

    await server.setNow('2027-03-14T12:00:00Z');
    expect((await pullAll(member)).pointEntries.at(-1)).toMatchObject({ amount: 30, refId: 'streak:2027-03' });
    expect(await refIdsOf(member, 'streak')).toHaveLength(1);
  });
});
