/** Phones that are offline apart, against the real server. */
import fc from 'fast-check';

import { useServer } from '../../server/testing/suites';
import { aDraft } from '../../testing/builders';
import { aReplica, apiOver } from '../../testing/simulation/setUp';
import { synchronize } from '../sync/synchronize';
import { finishCheck } from './edits';
import { answerQuiz, quizStanding, quizzesOnPhone } from './quizzes';
import { balanceOf, entryState, ledgerOf, monthsToBonus, whyNextCheckIsUnpaid } from './standing';

jest.mock('@node-rs/argon2', () => ({ hash: async (text: string) => text }));

const TODAY = '2027-03-08';
const server = useServer('SQLite');
beforeEach(() => server.setNow(`${TODAY}T10:00:00Z`));

async function aPhone({ call }, today = TODAY) {
  const now = () => `${today}T${new Date().toISOString().slice(11)}`;
  const replica = await aReplica(now);
  const sync = () => synchronize(replica, apiOver(call));
  await sync();
  return {
    ...replica,
    sync,
    check: () => replica.apply(finishCheck(aDraft(today))),
    states: () => ledgerOf(replica.snapshot()).map((entry) => entryState(replica.snapshot(), entry)),
  };
}

test('two offline phones keep every check, foretell what they can, and agree on five paid', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(7), fc.nat(7), async (...counts) => {
      const member = await server.member();
      const phones = [await aPhone(member), await aPhone(member)];
      for (const [index, phone] of phones.entries()) {
        for (let done = 0; done < counts[index]; done++) {
          expect(whyNextCheckIsUnpaid(phone.snapshot(), TODAY)).toBe(done < 5 ? null : 'check_limit');
          await phone.check();
        }
        expect(balanceOf(phone.snapshot()).pending).toBe(50 * Math.min(5, counts[index]));
      }
      await Promise.all(phones.map((phone) => phone.sync()));

      const all = counts[0] + counts[1];
      for (const phone of phones) {
        await phone.sync();
        expect(phone.snapshot().records.checks).toHaveLength(all);
        expect(balanceOf(phone.snapshot())).toMatchObject({ spendable: 50 * Math.min(5, all), pending: 0 });
        expect(whyNextCheckIsUnpaid(phone.snapshot(), '2027-04-01')).toBeNull();
        const unpaid = phone.states().filter((state) => state !== 'synced');
        expect(unpaid).toEqual(Array(Math.max(0, all - 5)).fill('check_limit'));
      }
    }),
    {
      seed: 15,
      numRuns: 8,
      examples: [
        [4, 4],
        [7, 0],
      ],
    },
  );
});

test('a check made with a wrong clock says on every phone why it is unpaid, until that no longer holds', async () => {
  const member = await server.member();
  const [behind, ahead] = [await aPhone(member, '2026-03-08'), await aPhone(member, '2027-03-20')];
  await Promise.all([behind.check(), ahead.check()]);
  await ahead.sync();
  expect([behind.states(), ahead.states()]).toEqual([['before_account'], ['dated_ahead']]);
  await behind.sync();
  const third = await aPhone(member);
  expect(third.states()).toEqual(['before_account', 'dated_ahead']);

  await server.setNow('2027-03-19T10:00:00Z');
  for (const phone of [ahead, third]) {
    await phone.sync();
    expect([phone.states(), balanceOf(phone.snapshot()).spendable]).toEqual([['synced', 'before_account'], 50]);
  }
});

test('the streak bonus comes when it was promised, though a check is dated before her account', async () => {
  const member = await server.member();
  const progress = [];
  for (const day of ['2027-02-08', TODAY, '2027-04-01', '2027-05-01']) {
    if (day > TODAY) await server.setNow(`${day}T10:00:00Z`);
    const phone = await aPhone(member, day);
    await phone.check();
    await phone.sync();
    progress.push([monthsToBonus(phone.snapshot(), day), balanceOf(phone.snapshot()).bySource.streak]);
  }
  expect(progress.join(' ')).toBe('3,0 2,0 1,0 3,30');
});

describe('a quiz', () => {
  const questions = ['One?', 'Two?'].map((text) => ({ text, options: ['No', 'Yes'], correctIndex: 1 }));
  const publish = async () => (await server.admin('POST /admin/quizzes', { title: 'Basics', questions })).body;

  test('that is retired when she is half-way through stays on her phone, and pays', async () => {
    const [quiz, phone] = [await publish(), await aPhone(await server.member())];
    await phone.apply(answerQuiz(quiz, 0, 1));
    await server.admin(`DELETE /admin/quizzes/${quiz.id}`);
    await phone.apply(() => ({ documents: { quizzes: [] } }));
    expect(quizzesOnPhone(phone.snapshot().documents)).toEqual([quiz]);

    await phone.apply(answerQuiz(quiz, 1, 1));
    await phone.sync();
    expect([quizzesOnPhone(phone.snapshot().documents), balanceOf(phone.snapshot()).spendable]).toEqual([[], 10]);
  });

  test.each([
    [1, 'before'],
    [1, 'after'],
    [0, 'before'],
    [0, 'after'],
  ])(
    'counts the attempt that arrived first, scoring %i, when she learns of it %s finishing her own',
    async (score, when) => {
      const [quiz, member] = [await publish(), await server.member()];
      const [here, there] = [await aPhone(member, '2027-03-07'), await aPhone(member)];
      await here.apply(answerQuiz(quiz, 0, 1));
      for (const [question, option] of [score, 0].entries()) await there.apply(answerQuiz(quiz, question, option));
      await there.sync();
      if (when === 'before') await here.sync();
      await here.apply(answerQuiz(quiz, 1, 1));

      for (const phone of [here, there]) {
        await phone.sync();
        expect(quizStanding(phone.snapshot(), quiz.id)).toMatchObject({
          attempt: { score },
          otherAttempt: { score: 2 },
        });
        expect(balanceOf(phone.snapshot())).toMatchObject({ spendable: 5 * score, pending: 0 });
      }
    },
  );
});
