import type { IncomingMessage } from 'node:http';

import type { MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';

import { LIMITS } from '../../src/rules';
import { Refusal } from '../http/errors';
import type { AwaitTurn } from './turns';

export const FORM_LIMITS = { fileSize: LIMITS.avatarBytes, files: 1, parts: 5, fieldSize: 1024 };

/** With room for the form's boundaries and headers. */
const FORM_BYTES = LIMITS.avatarBytes + 64 * 1024;

/** The app's own pictures are under 100 kB. */
const SMALL_BYTES = 256 * 1024;

function tooLarge(): Refusal {
  return new Refusal('too_large', `The picture is larger than ${LIMITS.avatarBytes / 1024 ** 2} MB.`);
}

/** The rest of a large file stays with its sender until its turn. */
async function collect({ file }: MultipartFile, awaitTurn: AwaitTurn): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    bytes += chunk.length;
    if (bytes > SMALL_BYTES) await awaitTurn();
  }
  if (file.truncated) throw tooLarge();
  return Buffer.concat(chunks);
}

async function readFile(request: FastifyRequest, awaitTurn: AwaitTurn): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await collect(part, awaitTurn);
  } catch (error) {
    if (error instanceof Refusal || (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw new Refusal('invalid_input', 'Send the picture as multipart/form-data, in a field named "file".');
}

/** For a form of no stated length. The parser reports a file as too large only once it has ended. */
function refuseOverflow(body: IncomingMessage): Promise<never> {
  let bytes = 0;
  return new Promise((_resolve, reject) => {
    body.on('data', (chunk: Buffer) => {
      bytes += chunk.length;
      if (bytes > FORM_BYTES) reject(tooLarge());
    });
  });
}

export async function readUpload(request: FastifyRequest, awaitTurn: AwaitTurn): Promise<Buffer> {
  if (Number(request.headers['content-length']) > FORM_BYTES) throw tooLarge();
  try {
    return await Promise.race([readFile(request, awaitTurn), refuseOverflow(request.raw)]);
  } finally {
    // The parser would go on through the rest, and a million empty parts take it many seconds.
    request.raw.unpipe().resume();
  }
}
