import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';

import { LIMITS } from '../../src/rules';
import { signedOut } from '../http/errors';

export function digest(secret: string | Buffer): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function randomDigits(length: number): string {
  return randomText('0123456789', length);
}

export function newCode(): string {
  return randomDigits(LIMITS.codeLength);
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return token;
}

/** Argon2id at the library's defaults. Keyboards differ in how they compose accents, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
