import { randomUUID } from 'node:crypto';

import { earn, pullAll } from '../testing/members';
import { describeEngines, useServer } from '../testing/suites';

describeEngines((engine) => {
  const server = useServer(engine);
  const publish = async (fields = {}) =>
    (await server.admin('POST /admin/rewards', { title: 'Tea', cost: 50, stock: 5, ...fields })).body.id;
  const redeem = ({ call }, id, key: string = randomUUID(), body?) =>
    call(`POST /rewards/${id}/redeem`, body, { 'idempotency-key': key });
  const refusal = ({ status, body }) => `${status} ${body.error}`;
  const balanceOf = async ({ call }) => (await call('GET /points')).body.balance;
  const seenBy = async ({ call }, id) => (await call('GET /rewards')).body.find((reward) => reward.id === id);

  async function memberWith(points) {
    const member = await server.member();
    await earn(member, points / 50, (await member.call('GET /profile')).body.createdAt.slice(0, 10));
    return member;
  }

  test('redeeming takes the cost and one of the stock, and a repeat replays it', async () => {
    const [member, other, id] = [
      await memberWith(100),
      await memberWith(50),
      await publish({ howToCollect: 'At the desk' }),
    ];
    expect((await member.call('GET /redemptions?key=k1')).body).toEqual([]);
    const { body } = await redeem(member, id, 'k1');
    expect(body).toMatchObject({ rewardId: id, cost: 50, status: 'requested', howToCollect: 'At the desk' });

    await server.admin(`PATCH /admin/rewards/${id}`, { cost: 500 });
    expect((await redeem(member, id, 'k1', { cost: 50 })).body).toEqual(body);
    expect((await member.call('GET /redemptions?key=k1')).body).toEqual([body]);
    expect(await balanceOf(member)).toBe(50);
    expect(await seenBy(member, id)).toMatchObject({
      stock: 4,
      cost: 500,
      howToCollect: 'At the desk',
      redeemedThisMonth: 1,
    });
    expect((await pullAll(member)).pointEntries.at(-1)).toMatchObject({
      amount: -50,
      source: 'redemption',
      refId: body.id,
      title: 'Tea',
    });

    const another = await publish();
    expect(refusal(await redeem(member, another, 'k1'))).toBe('409 conflict');
    expect((await redeem(other, another, 'k1')).body.rewardId).toBe(another);
  });

  test('each refusal has its status, and takes nothing', async () => {
    const member = await memberWith(50);
    const [dear, gone, plain, retired] = [
      await publish({ cost: 60 }),
      await publish({ stock: 0 }),
      await publish(),
      await publish(),
    ];
    await server.admin(`DELETE /admin/rewards/${retired}`);
    expect(refusal(await redeem(member, dear, 'k'))).toBe('402 low_balance');
    expect(refusal(await redeem(member, gone))).toBe('409 out_of_stock');
    expect(refusal(await redeem(member, plain, undefined, { cost: 40 }))).toBe('409 cost_changed');
    expect(refusal(await redeem(member, retired))).toBe('404 not_found');
    expect(refusal(await redeem(member, 'unknown'))).toBe('404 not_found');
    expect([await balanceOf(member), (await seenBy(member, dear)).stock, await seenBy(member, retired)]).toEqual([
      50,
      5,
      undefined,
    ]);

    await earn(member, 1);
    expect((await redeem(member, dear, 'k')).status).toBe(200);
  });

  test('a monthly limit frees up with a cancellation or a new month', async () => {
    await server.setNow('2027-03-31T12:00:00Z');
    const [member, id] = [await memberWith(200), await publish({ limitPerMonth: 1 })];
    const { body } = await redeem(member, id);
    expect(refusal(await redeem(member, id))).toBe('403 monthly_limit');
    await server.admin(`POST /admin/redemptions/${body.id}/cancel`);
    expect((await redeem(member, id)).status).toBe(200);
    await server.setNow('2027-04-01T00:00:00Z');
    expect((await redeem(member, id)).status).toBe(200);
  });

  test.each([
    ['her own month', 'LA 03-31T22:15 200', 'LA 04-01T01:00 403', 'LA 04-01T07:00 200', 'LA 05-01T06:59 403'],
    ['a month that begins before UTC’s', 'NZ 03-31T10:00 200', 'NZ 03-31T11:00 200', 'NZ 04-01T01:00 403'],
    ['an unknown zone, read as UTC', 'Mars 03-31T23:59 200', 'Mars 04-01T00:00 200', 'UTC 04-02T00:00 403'],
    ['a jump east', 'LA 03-31T22:15 200', 'NZ 03-31T22:16 403', 'UTC 04-01T01:00 403', 'NZ 04-01T07:00 200'],
    ['a jump west', 'NZ 03-31T22:15 200', 'LA 03-31T22:16 403', 'LA 04-15T12:00 403', 'LA 05-01T07:00 200'],
  ])('the limit holds through %s', async (_name, ...tries) => {
    await server.setNow('2027-03-20T12:00:00Z');
    const [member, id] = [await memberWith(200), await publish({ limitPerMonth: 1 })];
    for (const [place, moment, status] of tries.map((step) => step.split(' '))) {
      const timeZone = { LA: 'America/Los_Angeles', NZ: 'Pacific/Auckland' }[place] ?? place;
      await server.setNow(`2027-${moment}:00Z`);
      const listed = (await member.call(`GET /rewards?timeZone=${timeZone}`)).body.find((reward) => reward.id === id);
      const answer = await redeem(member, id, undefined, { timeZone });
      expect([moment, answer.status, listed.redeemedThisMonth]).toEqual([
        moment,
        Number(status),
        Number(status === '403'),
      ]);
    }
  });

  test('cancelling refunds and restocks once, and a fulfilled redemption cannot be cancelled', async () => {
    const [member, id] = [await memberWith(100), await publish()];
    const [cancelled, fulfilled] = [(await redeem(member, id)).body, (await redeem(member, id)).body];
    const close = ({ id: redemptionId }, action) => server.admin(`POST /admin/redemptions/${redemptionId}/${action}`);
    await Promise.all([1, 2, 3].map(() => close(cancelled, 'cancel')));
    expect((await close(fulfilled, 'fulfil')).body.status).toBe('fulfilled');
    expect(refusal(await close(fulfilled, 'cancel'))).toBe('409 conflict');
    expect(refusal(await close(cancelled, 'fulfil'))).toBe('409 conflict');

    const { balance, entries } = (await member.call('GET /points')).body;
    expect([balance, entries.at(-1).refId, (await seenBy(member, id)).stock]).toEqual([
      50,
      `refund:${cancelled.id}`,
      4,
    ]);
    expect((await member.call('GET /redemptions')).body.map(({ status }) => status).sort()).toEqual([
      'cancelled',
      'fulfilled',
    ]);
    expect((await server.admin(`POST /admin/rewards/${id}/restock`, { add: 6 })).body.stock).toBe(10);
  });

  test('the back office finds a redemption by its claim code, and learns only her username', async () => {
    const member = await memberWith(50);
    const { body } = await redeem(member, await publish());
    const { username } = (await member.call('GET /profile')).body;
    const code = body.claimCode;
    for (const typed of [
      code.toLowerCase(),
      code.replace('-', ''),
      ` ${[...code].join(' ')} `,
      code.replace('-', '–'),
    ]) {
      const found = await server.admin(
        `GET /admin/redemptions?status=requested&claimCode=${encodeURIComponent(typed)}`,
      );
      expect(found.body).toEqual([{ ...body, username }]);
    }
    expect((await server.admin('GET /admin/redemptions?claimCode=%20-')).body).toEqual([]);
  });

  test('pages of claims miss none and repeat none, though claims are handed over between them', async () => {
    const [member, id] = [await memberWith(250), await publish()];
    await Promise.all([1, 2, 3, 4, 5].map(() => redeem(member, id)));
    const waiting = (await server.admin('GET /admin/redemptions?status=requested')).body;
    const pages = [];
    for (let next = '/admin/redemptions?status=requested&limit=2'; next;) {
      const { body, headers } = await server.admin(`GET ${next}`);
      pages.push(body);
      await server.admin(`POST /admin/redemptions/${body.at(-1).id}/fulfil`);
      next = /<\/api(.+)>/.exec(String(headers.link))?.[1];
    }
    expect([pages.length, pages.flat()]).toEqual([Math.ceil(waiting.length / 2), waiting]);
  });

  test('a change must leave a reward that could be published, and a retired one takes none', async () => {
    const id = await publish();
    const restock = (add) => server.admin(`POST /admin/rewards/${id}/restock`, { add });
    const change = (fields) => server.admin(`PATCH /admin/rewards/${id}`, fields);
    expect((await change({ title: ' ' })).body.message).toBe('title is required.');
    expect((await restock(1_000_000)).body.message).toBe('stock must be at most 1000000.');
    await Promise.all([restock(1), restock(2), change({ cost: 60 })]);
    await server.admin(`DELETE /admin/rewards/${id}`);
    expect([await restock(1), await change({ stock: 9 })].map(refusal)).toEqual(['409 conflict', '409 conflict']);
    expect((await server.admin(`GET /admin/rewards/${id}`)).body).toMatchObject({ title: 'Tea', cost: 60, stock: 8 });
  });

  test("the stand-in's switch empties every stock while it is on", async () => {
    const [member, id] = [await memberWith(50), await publish()];
    await server.call('PUT /stand-in', { stockZero: true });
    expect([(await seenBy(member, id)).stock, refusal(await redeem(member, id))]).toEqual([0, '409 out_of_stock']);
    await server.call('PUT /stand-in', { stockZero: false });
    expect((await redeem(member, id)).status).toBe(200);
  });
});
