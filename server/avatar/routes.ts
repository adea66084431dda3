import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { LIMITS } from '../../src/rules';
import type { Context } from '../context';
import { ANSWERS } from '../http/answers';
import { found, Refusal } from '../http/errors';
import { PER_MINUTE } from '../http/limits';
import type { Api } from '../http/validation';
import { readAvatar, removeAvatar, saveAvatar } from './avatars';
import { toAvatar } from './picture';

/** For the form's boundaries and headers. */
const FORM_BYTES = 64 * 1024;

const binary = string().meta({ format: 'binary' }).required();

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = new Refusal('too_large', `The picture is larger than ${LIMITS.avatarBytes / 1024 ** 2} MB.`);
  if (Number(request.headers['content-length']) > LIMITS.avatarBytes + FORM_BYTES) throw tooLarge;
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
  }
  throw new Refusal('invalid_input', 'Send the picture as multipart/form-data, in a field named "file".');
}

export function avatarRoutes(api: Api, { db }: Context): void {
  api.register(async (uploads: Api) => {
    await uploads.register(multipart, {
      limits: { fileSize: LIMITS.avatarBytes, files: 1, parts: 5, fieldSize: 1024 },
    });
    uploads.post(
      '/avatar',
      {
        config: { perMinute: PER_MINUTE.upload },
        schema: {
          summary: 'Replace her picture',
          consumes: ['multipart/form-data'],
          accepts: object({ file: binary }),
          answer: ANSWERS.avatar,
        },
      },
      async (request) => ({
        avatarUri: await saveAvatar(db, request.member.id, await toAvatar(await readUpload(request))),
      }),
    );
  });

  api.get(
    '/avatar',
    { schema: { summary: 'Her picture', produces: ['image/jpeg'], answer: binary } },
    async ({ member }, reply) => {
      const jpeg = found(await readAvatar(db, member.id), 'picture');
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  api.delete('/avatar', { schema: { summary: 'Remove her picture' } }, async ({ member }, reply) => {
    await removeAvatar(db, member.id);
    return reply.code(204).send();
  });
}
