import { describeEngines, useServer } from '../testing/suites';

describeEngines((engine) => {
  const server = useServer(engine);

  test('a change is a patch, and each section pays once', async () => {
    const { call } = await server.member();
    const refIds = async () => (await call('GET /points')).body.entries.map((entry) => entry.refId);
    await call('PUT /profile', { reminderDay: 12, familyHistory: true });
    expect(await refIds()).toEqual([]);

    await Promise.all([1, 2, 3].map(() => call('PUT /profile', { birthYear: 1990 })));
    await call('PUT /profile', { birthYear: null });
    const rest = { birthYear: 1991, lastPeriodStart: '2020-03-01', priorBreastCondition: false };
    const { body } = await call('PUT /profile', rest);
    expect(body).toMatchObject({ ...rest, reminderDay: 12, familyHistory: true, cycleLength: 28, complete: true });
    expect(await refIds()).toEqual(['profile:about', 'profile:cycle', 'profile:history']);
    expect((await call('GET /points')).body.balance).toBe(30);
  });

  test('what is not a field of the profile cannot be set through it', async () => {
    const { call } = await server.member();
    const { body: before } = await call('GET /profile');
    const { body } = await call('PUT /profile', { ...before, complete: true, email: 'x@example.com', username: 'abc' });
    expect(body).toEqual(before);
  });

  test('a new period status is dated today unless she dates it', async () => {
    const { call } = await server.member();
    await server.setNow('2026-03-08T12:00:00Z');
    await call('PUT /profile', { periodStatus: 'paused', periodStatusSince: '2024-01-01' });
    expect((await call('PUT /profile', { reminderDay: 2 })).body.periodStatusSince).toBe('2024-01-01');
    expect((await call('PUT /profile', { periodStatus: 'menopause' })).body.periodStatusSince).toBe('2026-03-08');
  });

  test.each([
    [{ lastPeriodStart: '2026-03-10' }, 'lastPeriodStart may not be in the future.'],
    [{ lastPeriodStart: '2026-02-31' }, 'lastPeriodStart must be a real date, as YYYY-MM-DD.'],
    [{ lastPeriodStart: '01/02/2026' }, 'lastPeriodStart must be a real date, as YYYY-MM-DD.'],
    [{ birthYear: 2009 }, 'birthYear must be that of an adult.'],
    [{ cycleLength: 46 }, 'cycleLength must be at most 45.'],
    [{ cycleLength: null }, 'cycleLength is required.'],
    [{ periodLength: 4.5 }, 'periodLength must be a whole number.'],
    [{ reminderTime: '24:00' }, 'reminderTime must be a time, as HH:mm.'],
    [{ periodStatus: 'x' }, 'periodStatus must be one of periods, paused, menopause.'],
  ])('%j is refused whole', async (fields, message) => {
    const { call } = await server.member();
    await server.setNow('2026-03-08T12:00:00Z');
    expect((await call('PUT /profile', { reminderDay: 9, ...fields })).body).toEqual({
      error: 'invalid_input',
      message,
    });
    expect((await call('GET /profile')).body.reminderDay).toBe(1);
  });

  test('today in Auckland is not the future', async () => {
    const { call } = await server.member();
    await server.setNow('2026-03-08T12:00:00Z');
    expect((await call('PUT /profile', { lastPeriodStart: '2026-03-09', birthYear: 2008 })).status).toBe(200);
  });

  test('a username starts neutral, is trimmed, keeps its case and is unique in any case', async () => {
    const [ana, other] = [await server.member('ana.smith@example.com'), await server.member()];
    expect((await ana.call('GET /profile')).body.username).toMatch(/^member_\d{7}$/);
    expect((await ana.call('PUT /username', { username: ' ana_check ' })).body).toEqual({ username: 'ana_check' });
    expect((await ana.call('PUT /username', { username: 'Ana_Check' })).status).toBe(200);
    expect((await ana.call('GET /profile')).body.username).toBe('Ana_Check');

    const taken = await other.call('PUT /username', { username: 'ANA_CHECK' });
    expect([taken.status, taken.body]).toEqual([409, { error: 'name_taken', message: 'Name taken' }]);
    for (const username of ['ab', 'a'.repeat(21), 'ana check', 'anä', '']) {
      expect((await other.call('PUT /username', { username })).status).toBe(400);
    }
  });

  test('a taken name comes with alternatives that she can take', async () => {
    const [owner, other] = [await server.member(), await server.member()];
    const username = 'twenty_characters_20';
    await owner.call('PUT /username', { username });
    const ask = async ({ call }) => (await call(`GET /username/availability?username=${username.toUpperCase()}`)).body;
    expect(await ask(owner)).toEqual({ available: true, suggestions: [] });

    const { available, suggestions } = await ask(other);
    expect([available, suggestions.length]).toEqual([false, 3]);
    for (const name of suggestions) expect((await other.call('PUT /username', { username: name })).status).toBe(200);
  });
});
