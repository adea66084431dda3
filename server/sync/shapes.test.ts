/** The app refuses a page of the wrong shape whole, so nothing that the server stores may give one. */
import { randomUUID } from 'node:crypto';

import { isAnswerTo } from '../../src/api/answers';
import { PLAIN_KINDS } from '../../src/rules';
import { aCheck } from '../../testing/builders';
import { RELEASED_MEMBER, releasedServerScript } from '../../testing/released';
import { aPlainRecord } from '../../testing/simulation/formats';
import { cleanups, serve } from '../../testing/simulation/setUp';
import { clientOf } from '../testing/client';
import { scratchDatabase } from '../testing/databases';
import { makeMember } from '../testing/members';
import { describeEngines } from '../testing/suites';

const DAY = '2027-01-05';
const ODD_TIMES = ['24:59:00+01:00', '24:00:00+00:01', '22:99:00-00:20', '23:59:60Z', '07:00:00.123456789-23:59'];
const ODD_JSON = ['null', '""', '1e400', '1e21', '-0.5', '[]', '[null]', '{}', '"0000-01-01"', '"9999-12-31"'].concat(
  ODD_TIMES.map((time) => `"${DAY}T${time}"`),
);

/** As JSON, with one plain value at a time replaced by each odd one. */
function oddCopies(record: object): string[] {
  const json = JSON.stringify({ ...record, id: undefined });
  return [...json.matchAll(/(?<=":\[?)("[^"]*"|[\w.]+)/g)].flatMap(({ 0: value, index }) =>
    ODD_JSON.map((odd) => `{"id":"${randomUUID()}",${json.slice(1, index)}${odd}${json.slice(index + value.length)}`),
  );
}

test('the app can read every record that the server accepts', async () => {
  const { call } = await makeMember((await serve()).server);
  const [quiz] = (await call('GET /quizzes')).body;
  const records = {
    checks: aCheck(DAY),
    quizAttempts: { quizId: quiz.id, answers: [0], score: 0, completedAt: `${DAY}T07:00:00Z` },
    ...Object.fromEntries(PLAIN_KINDS.map((kind) => [kind, aPlainRecord(kind, DAY)])),
  };
  for (const [kind, record] of Object.entries(records)) {
    const { body } = await call('POST /sync', `{"since":"","${kind}":[${oddCopies(record).join()}]}`);
    const isUnreadable = (stored: object) => !isAnswerTo('GET /sync', { cursor: '', more: false, [kind]: [stored] });
    expect(body.accepted.length).toBeGreaterThan(0);
    expect(body.page[kind].filter(isUnreadable)).toEqual([]);
    expect(isAnswerTo('POST /sync', body)).toBe(true);
  }
});

describeEngines((engine) => {
  async function pullAfterUpgrade(changeStored: string) {
    const database = await scratchDatabase(engine);
    cleanups.push(database.drop);
    await database.run(releasedServerScript(engine));
    await database.run(changeStored);
    const { body } = await clientOf((await serve(database.options)).server, RELEASED_MEMBER.token)('GET /sync');
    expect(isAnswerTo('GET /sync', body)).toBe(true);
    return body;
  }

  test("a client's own field that 0.1 kept is renamed if its name now means something else", async () => {
    const body = await pullAfterUpgrade(`
      update journal set body = replace(body, '"textureNote":', '"fluid":"none","textureNote":') where kind = 'checks';
      update journal set body = replace(body, '"flagKeys":', '"result":"fine","follows":"a call","note":"Dr Roy","flagKeys":')`);
    expect(body.checks[0].findings[0].fluid_v1).toBe('none');
    expect(body.clinicianContacts[0]).toMatchObject({ result_v1: 'fine', follows_v1: 'a call', note: 'Dr Roy' });
  });

  test('a time that 0.1 kept and no clock shows is rewritten as the same moment', async () => {
    const body = await pullAfterUpgrade(
      ODD_TIMES.map((time, index) => {
        const check = JSON.stringify(aCheck(DAY, { id: `odd-${index}`, completedAt: `${DAY}T${time}` }));
        return `insert into journal (member_id, seq, stamp, kind, key, body)
          select id, seq + 1, 1, 'checks', 'odd-${index}', '${check}' from members;
          update members set seq = seq + 1;`;
      }).join(''),
    );
    expect(body.checks.slice(-ODD_TIMES.length).map(({ completedAt }) => completedAt)).toEqual([
      `${DAY}T23:59:00.000Z`,
      `${DAY}T23:59:00.000Z`,
      `${DAY}T23:59:00.000Z`,
      `${DAY}T23:59:59.000Z`,
      `${DAY}T${ODD_TIMES.at(-1)}`,
    ]);
  });
});
