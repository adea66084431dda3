/** Both guards run before a body is read. */
import type { Context } from '../context';
import { signedOut } from '../http/errors';
import { BODY_BYTES } from '../http/limits';
import type { Api } from '../http/validation';
import { bearerToken, digest } from './secrets';
import { memberOfToken, type Member } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set behind `requireMember`. */
    member: Member;
  }
}

export function requireMember(scope: Api, context: Context): void {
  scope.decorateRequest('member');
  scope.addHook('onRequest', async (request) => {
    request.member = await memberOfToken(context, bearerToken(request));
  });
}

export function requireAdmin(scope: Api, adminToken: string): void {
  scope.addHook('onRoute', (route) => {
    route.bodyLimit = BODY_BYTES.admin;
    route.schema = { ...route.schema, security: [{ admin: [] }] };
  });
  // Digests are compared, so the time taken says nothing about the token.
  scope.addHook('onRequest', async (request) => {
    if (digest(bearerToken(request)) !== digest(adminToken)) throw signedOut();
  });
}
