import { interceptCalls, launchStores, standIn } from '../../testing/phone';
import { latestTimer } from '../../testing/phone/timers';

const HER = { email: 'ana@example.com', password: 'a quiet morning walk' };

/** The next call arrives, and its 15 s run out before its answer does. */
function loseReply(route) {
  let lost = false;
  interceptCalls(route, async (send) => {
    if (lost) return send();
    lost = true;
    await send().then(latestTimer(15_000));
    throw new Error('Aborted');
  });
}

test('Retry finds that a resend, a confirmation, a change and a reset each went through', async () => {
  const api = await standIn();
  const app = await launchStores();
  async function retried(route, step) {
    loseReply(route);
    await expect(step()).rejects.toThrow('timeout');
    await step();
  }
  await app.authenticate('signup', HER);
  await api.setSwitches({ now: new Date(Date.now() + 61_000).toISOString() });
  await retried('POST /auth/resend', app.resendConfirmation);

  const code = await api.mailedCode(HER.email);
  await retried('POST /auth/verify', () => app.confirmCode(code));
  expect(app.useAccount.getState()).toMatchObject({ stage: 'member', offerSetup: true });

  await retried('PUT /password', () =>
    app.changePassword({ currentPassword: HER.password, password: 'her second one' }),
  );
  await app.signOut();

  await app.startRecovery(HER.email);
  const reset = { code: await api.mailedCode(HER.email), password: 'her third one' };
  await retried('POST /auth/reset', () => app.finishRecovery(app.useAccount.getState().recovery, reset));
  expect(app.useAccount.getState()).toMatchObject({ stage: 'signedOut', notice: 'passwordChanged', recovery: null });
});

test('after a restart, a confirmation that went through leads to Sign in with her address', async () => {
  const api = await standIn();
  const before = await launchStores();
  await before.authenticate('signup', HER);
  const code = await api.mailedCode(HER.email);
  loseReply('POST /auth/verify');
  await expect(before.confirmCode(code)).rejects.toThrow('timeout');

  const app = await launchStores();
  await expect(app.confirmCode(code)).rejects.toThrow('unauthorized');
  expect(app.useAccount.getState()).toMatchObject({ notice: 'confirmationEnded', door: 'sign-in', email: HER.email });
});
