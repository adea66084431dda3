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
  const balanceOf = async ({ call }) => (await call('GET /points')).body.balance;
  const refusalsOf = async ({ call }, check) =>
    (await call('POST /sync', checkWithPoints(check))).body.rejected.map(({ error }) => error);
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
    const [check] = checkWithPoints().checks;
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

  test('a check dated before the account is unpaid, and one dated ahead is paid when its day comes', async () => {
    const member = await memberSince('2027-01-10T12:00:00Z', '2027-02-20T12:00:00Z');
    await send(member, '2026-11-15', '2027-01-15', '2027-02-15', '2027-03-20');
    expect(await refusalsOf(member, aCheck('2026-12-15'))).toEqual(['before_account']);
    expect(await refusalsOf(member, aCheck('2027-03-15'))).toEqual(['dated_ahead']);
    expect(await balanceOf(member)).toBe(100);

    await server.setNow('2027-03-14T12:00:00Z');
    expect((await pullAll(member)).pointEntries.map(({ amount }) => amount)).toEqual([50, 50, 50, 30]);
    await server.setNow('2027-03-19T12:00:00Z');
    expect(await Promise.all([balanceOf(member), balanceOf(member)])).toEqual([230, 230]);
  });

  test('12 checks sent at once are all kept and pay 250, in one batch or in twelve', async () => {
    for (const isRace of [false, true]) {
      const member = await memberSince('2027-03-01T12:00:00Z', '2027-04-01T12:00:00Z');
      const checks = Array.from({ length: 12 }, () => aCheck('2027-03-08'));
      if (!isRace) await member.call('POST /sync', { checks });
      const refusals = await Promise.all(checks.map((check) => refusalsOf(member, check)));
      expect(refusals.flat()).toEqual(Array(7).fill('check_limit'));
      expect([(await pullAll(member)).checks.length, await balanceOf(member)]).toEqual([12, 250]);
      expect(await refusalsOf(member, aCheck('2027-04-01'))).toEqual([]);
    }
  });

  test('a correction earns nothing and takes no place, and a withdrawal removes nothing', async () => {
    const member = await memberSince('2027-03-01T12:00:00Z', '2027-03-09T12:00:00Z');
    const first = aCheck('2027-03-02');
    await member.call('POST /sync', { checks: [first] });
    expect(await refusalsOf(member, aCheck('2027-03-02', { corrects: first.id }))).toEqual(['not_earned']);
    const withdrawal = { id: nextId(), recordId: first.id, createdAt: '2027-03-03T12:00:00.000Z' };
    expect((await member.call('POST /sync', { withdrawals: [withdrawal] })).body.rejected).toEqual([]);
    expect(await balanceOf(member)).toBe(50);
    await send(member, ...Array(5).fill('2027-03-08'));
    expect(await balanceOf(member)).toBe(250);
  });

  test('checks that version 0.1 paid count toward their month, and nothing is paid twice', async () => {
    const member = await memberSince('2027-01-01T12:00:00Z', '2027-03-09T12:00:00Z');
    await send(member, '2027-01-08', '2027-02-08', ...Array(4).fill('2027-03-08'));
    const streak = JSON.stringify({
      months: ['2027-01', '2027-02', '2027-03'],
      ahead: [],
      paidRefIds: ['streak:2027-03'],
    });
    await server.database.query(`update members set streak = '${streak}' where id = '${member.userId}' returning id`);
    await send(member, '2027-03-09', '2027-03-09');
    expect(await balanceOf(member)).toBe(7 * 50 + 30);
  });
});
