import multipart from '@fastify/multipart';
import { object, string } from 'yup';

import type { Context } from '../context';
import { ANSWERS } from '../http/answers';
import { found } from '../http/errors';
import { PER_MINUTE } from '../http/limits';
import type { Api } from '../http/validation';
import { readAvatar, removeAvatar, saveAvatar } from './avatars';
import { toAvatar } from './picture';
import { takingTurns } from './turns';
import { FORM_LIMITS, readUpload } from './upload';

const binary = string().meta({ format: 'binary' }).required();

export function avatarRoutes(api: Api, { db }: Context): void {
  api.register(async (uploads: Api) => {
    await uploads.register(multipart, { limits: FORM_LIMITS });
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
      async (request) => {
        const jpeg = await takingTurns(async (turn) => toAvatar(await readUpload(request, turn), turn));
        return { avatarUri: await saveAvatar(db, request.member.id, jpeg) };
      },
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
