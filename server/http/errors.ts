import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorAnswer, ErrorCode } from '../../src/rules';
import { isMissingParent } from '../db/engine';

const STATUSES: Record<ErrorCode, number> = {
  invalid_input: 400,
  wrong_password: 400,
  wrong_code: 400,
  code_expired: 400,
  not_an_image: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  low_balance: 402,
  monthly_limit: 403,
  not_found: 404,
  name_taken: 409,
  out_of_stock: 409,
  cost_changed: 409,
  conflict: 409,
  too_large: 413,
  quota_exceeded: 413,
  too_many_pixels: 413,
  unsupported_image: 415,
  rate_limited: 429,
  too_many_tries: 429,
  resend_too_soon: 429,
  server_error: 500,
  mail_failed: 503,
  unhealthy: 503,
};

/** A refusal whose message is safe to show. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly reason: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.statusCode = STATUSES[reason];
  }
}

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'This call needs a valid token.');
}

export function found<Row>(row: Row | undefined, name: string): Row {
  if (row === undefined) throw new Refusal('not_found', `There is no such ${name}.`);
  return row;
}

/** A database's or mail server's message can quote an address or a note, so the log gets only the kind and the place. */
export function describeFault(error: unknown): string {
  const { name, code, message = '', stack = '' } = error as FastifyError;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/^ +at .*/gm) ?? [];
  return [name, code, ...frames.slice(0, 3).map((frame) => frame.trim())].filter(Boolean).join(' ');
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  // Her account was deleted while this request ran.
  if (isMissingParent(error)) return signedOut();
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is larger than this route allows.');
  if (error.statusCode === 415) return new Refusal('invalid_input', 'Send the body as application/json.');
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid_input', error.message) : null;
}

function send(reply: FastifyReply, refusal: Refusal): void {
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  const answer: ErrorAnswer = { error: refusal.reason, message: refusal.message };
  reply.code(refusal.statusCode).type('application/json').send(answer);
}

export function answerErrors(
  log: (line: string) => void,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) log(`${request.method} ${request.routeOptions.url} failed: ${describeFault(error)}`);
    send(reply, refusal ?? new Refusal('server_error', 'The server could not finish this request. Try again.'));
  };
}

export function answerNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  send(reply, new Refusal('not_found', 'There is no such route.'));
}
