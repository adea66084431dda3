import { domainToASCII } from 'node:url';

import { boolean, object } from 'yup';

import type { AuthAnswer } from '../../src/rules';
import { codeSchema, emailSchema, idSchema, passwordSchema, presentPasswordSchema } from '../../src/rules/schemas';
import { wasDeleted } from '../account/formerMembers';
import type { Context } from '../context';
import { ANSWERS } from '../http/answers';
import { PER_MINUTE } from '../http/limits';
import type { Api } from '../http/validation';
import { completeReset, completeSignup, signIn } from './accounts';
import { challengeOfToken, checkCode, resendCode, startChallenge } from './challenges';
import { bearerToken, hashPassword, newToken } from './secrets';
import { revokeToken } from './sessions';

const config = { perMinute: PER_MINUTE.auth };
const open = { answer: ANSWERS.auth, security: [] };
const inFlow = { answer: ANSWERS.auth, security: [{ flow: [] }] };

/** An international domain has two spellings, and an account is kept under the ASCII one. */
const address = emailSchema.transform((text: unknown) =>
  typeof text === 'string'
    ? text.replace(/(?<=@).*/, (domain) => (/[^ -~]/.test(domain) ? domainToASCII(domain) : domain))
    : text,
);

const signupBody = object({ email: address, password: passwordSchema });
const signinBody = object({ email: address, password: presentPasswordSchema });
const verifyBody = object({ code: codeSchema });
const recoverBody = object({ email: address });
const resetBody = object({ code: codeSchema, password: passwordSchema });

export function authRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.post(
    '/auth/signup',
    { config, schema: { summary: 'Start an account and mail its code', body: signupBody, ...open } },
    async ({ body: { email, password } }) =>
      startChallenge(context, { purpose: 'signup', email, password_hash: await hashPassword(password) }),
  );

  api.post('/auth/signin', { config, schema: { summary: 'Sign in', body: signinBody, ...open } }, ({ body }) =>
    signIn(context, body.email, body.password),
  );

  api.post(
    '/auth/verify',
    { config, schema: { summary: 'Confirm the address', body: verifyBody, ...inFlow } },
    async (request) => {
      const challenge = await challengeOfToken(db, bearerToken(request), 'signup');
      await checkCode(context, challenge, request.body.code);
      return completeSignup(context, challenge);
    },
  );

  api.post(
    '/auth/resend',
    { config, schema: { summary: 'Mail a new code', ...inFlow } },
    async (request): Promise<AuthAnswer> => {
      const token = bearerToken(request);
      await resendCode(context, await challengeOfToken(db, token));
      return { token, verified: false };
    },
  );

  api.post(
    '/auth/recover',
    { config, schema: { summary: 'Mail a code for a new password', body: recoverBody, ...open } },
    ({ body }) => startChallenge(context, { purpose: 'reset', email: body.email, password_hash: null }),
  );

  api.post(
    '/auth/reset',
    { config, schema: { summary: 'Set a new password and revoke every token', body: resetBody, ...inFlow } },
    async (request): Promise<AuthAnswer> => {
      const challenge = await challengeOfToken(db, bearerToken(request), 'reset');
      await checkCode(context, challenge, request.body.code);
      await completeReset(context, challenge, request.body.password);
      // The flow's next step is a sign-in, so this token is stored nowhere and opens nothing.
      return { token: newToken(), verified: false };
    },
  );

  // Her sessions went with the account, and only her own phones know its id.
  api.post(
    '/auth/deleted',
    {
      config,
      schema: {
        summary: 'Whether the member deleted this account',
        body: object({ userId: idSchema.required() }),
        answer: object({ deleted: boolean().required() }),
        security: [],
      },
    },
    async ({ body }) => ({ deleted: await wasDeleted(db, body.userId) }),
  );

  api.post('/auth/signout', { schema: { summary: 'Revoke this token' } }, async (request, reply) => {
    await revokeToken(db, bearerToken(request));
    return reply.code(204).send();
  });
}
