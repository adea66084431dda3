import { aLog, nextId } from '../../testing/builders';
import { describeEngines, useServer } from '../testing/suites';

const DATE = '2027-03-08';
const newLog = (fields) => aLog(DATE, { revision: nextId(), ...fields });
const edit = (log, fields) => ({
  ...log,
  ...fields,
  revision: nextId(),
  editedFrom: [...(log.editedFrom ?? []), log.revision],
});

describeEngines((engine) => {
  const server = useServer(engine);

  /** Sends logs, and gives the one that the next pull brings. */
  async function newPhone() {
    const { call } = await server.member();
    let cursor = '';
    return async (...cycleLogs) => {
      expect((await call('POST /sync', { cycleLogs })).body.rejected).toEqual([]);
      const { body } = await call(`GET /sync?since=${cursor}`);
      cursor = body.cursor;
      expect(body.cycleLogs).toHaveLength(1);
      return body.cycleLogs[0];
    };
  }

  test('an edit replaces, and a late duplicate changes nothing but is pulled again', async () => {
    const send = await newPhone();
    const first = newLog({ flow: 'heavy', symptoms: ['cramps'] });
    await send(first);
    const edited = await send(edit(first, { flow: 'light', symptoms: [] }));
    expect(edited).toMatchObject({ flow: 'light', symptoms: [] });
    expect(await send(first)).toEqual(edited);
  });

  test('an edit that arrives after its successor changes nothing', async () => {
    const send = await newPhone();
    const first = newLog({ note: 'a typo' });
    const latest = await send(edit(first, { note: 'corrected' }));
    expect(await send(first)).toEqual(latest);
  });

  test('two edits that did not see each other merge, with both notes uncut', async () => {
    const send = await newPhone();
    const [one, two] = ['a'.repeat(300), 'b'.repeat(300)];
    const merged = await send(
      newLog({ flow: 'heavy', symptoms: ['mood'], note: one }),
      newLog({ flow: 'light', symptoms: ['cramps'], note: two }),
    );
    expect(merged).toMatchObject({ flow: 'heavy', symptoms: ['cramps', 'mood'], note: `${one}\n${two}` });
    expect(await send(edit(merged, { flow: 'medium' }))).toMatchObject({ flow: 'medium', note: merged.note });
  });

  test('a deleted log leaves none of its words and outlasts a stale copy, but not an edit that it never saw', async () => {
    const send = await newPhone();
    const log = newLog({ note: 'a planted note' });
    await send(log);
    await send(edit(log, { deleted: true }));
    expect(await send(log)).toMatchObject({ deleted: true, note: '' });
    expect(JSON.stringify(await server.database.dump())).not.toContain('a planted note');
    const revived = await send(edit(log, { flow: 'heavy' }));
    expect(revived).toMatchObject({ flow: 'heavy', note: 'a planted note' });
    expect(revived.deleted).toBeFalsy();
    await send(edit(revived, { deleted: true }));
    expect(await send(newLog({ flow: 'light' }))).toMatchObject({ flow: 'light' });
  });

  test('a client with no revisions edits by sending the same id again', async () => {
    const send = await newPhone();
    const log = aLog(DATE, { flow: 'heavy' });
    await send(log);
    expect(await send({ ...log, flow: 'light' })).toMatchObject({ id: log.id, flow: 'light' });
  });
});
