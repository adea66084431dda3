import { waitFor } from '@testing-library/react-native';

import { aCheck, aDraft } from '../../testing/builders';
import { interceptCalls, launchStores, phone, setOnline, standIn } from '../../testing/phone';
import { secureStore } from '../../testing/phone/storage';
import { pickSign } from '../rules';

async function signedIn() {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks: [aCheck('2026-12-01')] });
  const endSession = () => api.call('POST', '/auth/signout', member.token);
  return { api, member, endSession, app: await launchStores(member) };
}

const expectSignIn = (app, notice) =>
  waitFor(() => expect(app.useAccount.getState()).toMatchObject({ stage: 'signedOut', notice }));
const heldOnPhone = () => [phone.databases.size, phone.keychain.size];
const [NOTHING, DATABASE_AND_KEY] = [
  [0, 0],
  [1, 1],
];

function reportDischarge(app) {
  app.startDraft();
  app.editDraft((draft) => pickSign(draft, 'right', 'fluid', true));
  return app.saveDraft();
}

const gate = () => {
  let open;
  return Object.assign(new Promise((resolve) => (open = resolve)), { open });
};

describe('Delete account', () => {
  const loseReply = () => interceptCalls('DELETE /account', (send) => send().then(() => Promise.reject(new Error())));
  const loseRequest = () => interceptCalls('DELETE /account', () => Promise.reject(new Error()));

  test('erases everything when a 401 to another call comes before its reply', async () => {
    const { app } = await signedIn();
    await reportDischarge(app);
    interceptCalls('DELETE /account', async (send) => {
      const reply = await send();
      await expect(app.syncNow()).rejects.toThrow('unauthorized');
      return reply;
    });
    await app.deleteAccount();
    await expectSignIn(app, 'deleted');
    expect(heldOnPhone()).toEqual(NOTHING);
  });

  test('still says deleted when that 401 comes just after its reply', async () => {
    const { app } = await signedIn();
    const { api } = app.memberLink();
    let refused;
    // Removing the session is the first step of leaving.
    secureStore.deleteItemAsync.mockImplementationOnce(async (name) => {
      refused = await api('/profile').catch(String);
      phone.keychain.delete(name);
    });
    await app.deleteAccount();
    await new Promise((resolve) => setTimeout(resolve, 20));
    expect(refused).toContain('unauthorized');
    expect(app.useAccount.getState()).toMatchObject({ stage: 'signedOut', notice: 'deleted' });
    expect(heldOnPhone()).toEqual(NOTHING);
  });

  test('is not called a failure when only its reply is lost', async () => {
    const { app } = await signedIn();
    loseReply();
    await app.deleteAccount();
    await expectSignIn(app, 'deleted');
    expect(heldOnPhone()).toEqual(NOTHING);
  });

  test('on another phone erases this one too, even after its session had ended', async () => {
    const { api, app, member, endSession } = await signedIn();
    await reportDischarge(app);
    await endSession().then(app.requestSync);
    await expectSignIn(app, 'expired');
    const { token } = await api.call('POST', '/auth/signin', undefined, member);
    await api.call('DELETE', '/account', token);
    await expectSignIn(await launchStores(), 'deleted');
    expect(heldOnPhone()).toEqual(NOTHING);
  });

  test('erases her records at the next launch when the app was closed before the reply', async () => {
    const { app } = await signedIn();
    await new Promise((arrived) => {
      interceptCalls('DELETE /account', (send) => new Promise(() => send().then(arrived)));
      void app.deleteAccount();
    });
    await expectSignIn(await launchStores(), 'deleted');
    expect(heldOnPhone()).toEqual(NOTHING);
  });

  test('that never arrived costs her no unsent answer when the session later ends', async () => {
    const { app, endSession } = await signedIn();
    loseRequest();
    await expect(app.deleteAccount()).rejects.toThrow('offline');
    await reportDischarge(app);
    await endSession();
    app.requestSync();
    await expectSignIn(app, 'expired');
    expect(heldOnPhone()).toEqual(DATABASE_AND_KEY);
  });

  test('is not held back by a full disk', async () => {
    const { app } = await signedIn();
    phone.diskFull = true;
    await app.deleteAccount();
    await expectSignIn(app, 'deleted');
    expect(heldOnPhone()).toEqual(NOTHING);
  });
});

describe.each([
  ['signing out', 'kept', ({ app }) => app.signOut()],
  ['a 401', 'expired', ({ app, endSession }) => endSession().then(app.requestSync)],
])('%s', (_, notice, end) => {
  test('saves the answers that a full disk had refused, and removes her PDF', async () => {
    const scene = await signedIn();
    const { app, member } = scene;
    phone.diskFull = true;
    await reportDischarge(app);
    expect(app.useDraft.getState().saveFailed).toBe(true);
    phone.diskFull = false;
    await require('@/platform/printing').pdfSharing.make('<p>Her summary</p>', 'summary');
    expect(phone.files.size).toBe(1);

    await end(scene);
    await expectSignIn(app, notice);
    expect(phone.files.size).toBe(0);
    await app.authenticate('signin', member);
    expect(app.useDraft.getState().draft.answers.right.signs.fluid).toBe(true);
  });
});

test('a sign-out made offline revokes her token once the server is back, after a restart too', async () => {
  const { api, app, member } = await signedIn();
  setOnline(false);
  await app.signOut();
  expect(phone.databases.size).toBe(0);
  await api.call('GET', '/profile', member.token);

  setOnline(true);
  await expectSignIn(await launchStores(), null);
  await waitFor(() => expect(heldOnPhone()).toEqual(NOTHING));
  await expect(api.call('GET', '/profile', member.token)).rejects.toThrow('401');
});

test('after a 401, signing out erases nothing until a pull has shown what the server still holds', async () => {
  const { app, member, endSession } = await signedIn();
  await endSession().then(app.requestSync);
  await expectSignIn(app, 'expired');
  let isBusy = true;
  interceptCalls('GET /sync', (send) => (isBusy ? Promise.reject(new Error()) : send()));
  await app.authenticate('signin', member);
  await app.signOut();
  await expectSignIn(app, 'kept');
  expect(phone.databases.size).toBe(1);

  isBusy = false;
  await app.authenticate('signin', member);
  await app.syncNow();
  await app.signOut();
  expect(phone.databases.size).toBe(0);
});

test('calls of hers that hang neither hold up the next member nor sign her out when they end', async () => {
  const { api, app } = await signedIn();
  const [asked, released] = [gate(), gate()];
  const send = fetch;
  globalThis.fetch = (...request) => (asked.open(), released.then(() => send(...request)));
  app.requestSync();
  await asked;
  const deleting = app.deleteAccount();
  await app.signOut();

  globalThis.fetch = send;
  const next = await api.createMember();
  await app.authenticate('signin', next);
  released.open();
  await deleting.catch(() => undefined);
  expect(app.useAccount.getState()).toMatchObject({ stage: 'member', session: { userId: next.userId } });
});

test('signing out is refused while her answers cannot be saved', async () => {
  const { app } = await signedIn();
  phone.diskFull = true;
  await reportDischarge(app);
  await expect(app.signOut()).rejects.toThrow();
  expect(app.useAccount.getState().stage).toBe('member');
  expect(app.useDraft.getState().draft.answers.right.signs.fluid).toBe(true);
});

test('answers that cannot be saved outlast a 401, for her alone', async () => {
  const { api, app, member, endSession } = await signedIn();
  phone.diskFull = true;
  await reportDischarge(app);
  await endSession().then(app.requestSync);
  await expectSignIn(app, 'expired');

  phone.diskFull = false;
  await app.authenticate('signin', await api.createMember());
  expect(app.useDraft.getState().draft).toBeNull();
  await app.signOut();
  await app.authenticate('signin', member);
  expect((await launchStores()).useDraft.getState().draft.answers.right.signs.fluid).toBe(true);
});

test('the next account gets none of her draft, her unsent check or a reply that was still on its way', async () => {
  const { api, app, member } = await signedIn();
  const other = await api.createMember();
  const [asked, released] = [gate(), gate()];
  await api.push(member, { checks: [aCheck('2026-12-02')] });
  interceptCalls('POST /sync', async (send) => {
    const reply = await send();
    asked.open();
    await released;
    return reply;
  });
  await app.finishDraft(aDraft('2026-12-03'));
  await reportDischarge(app);
  await asked;
  await app.signOut();

  const stopWaiting = app.useMember.subscribe(() => released.open());
  await app.authenticate('signin', other);
  stopWaiting();
  await app.syncNow();
  expect([app.useMember.getState().records.checks, app.useDraft.getState().draft]).toEqual([[], null]);
  expect((await api.pull(other)).checks).toEqual([]);
  expect(new Set(phone.databases.values()).size).toBe(2);

  await app.signOut();
  await waitFor(() => expect(heldOnPhone()).toEqual(DATABASE_AND_KEY));
  await app.authenticate('signin', member);
  await app.syncNow();
  expect((await api.pull(app.useAccount.getState().session)).checks).toHaveLength(3);
  expect(app.useDraft.getState().draft.answers.right.signs.fluid).toBe(true);
});
