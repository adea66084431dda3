import { lazy, object, type Lazy } from 'yup';

import { profileSchema, usernameSchema } from '../../src/rules/schemas';
import type { Context } from '../context';
import { latestToday } from '../dates';
import { ANSWERS, editTimes } from '../http/answers';
import type { Api } from '../http/validation';
import { withJournal } from '../sync/journal';
import { patchProfile, readProfile, type ProfilePatch } from './profiles';
import { availability, rename } from './usernames';

const named = object({ username: usernameSchema });

export const profilePatch = ({ now }: Context): Lazy<ProfilePatch> =>
  lazy(() => profileSchema(latestToday(now())).shape({ editedAt: editTimes }));

export function profileRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get('/profile', { schema: { summary: 'Her profile', answer: ANSWERS.profile } }, ({ member }) =>
    readProfile(db, member.id),
  );

  api.put(
    '/profile',
    { schema: { summary: 'Change the fields that are sent', body: profilePatch(context), answer: ANSWERS.profile } },
    async ({ member, body }) => {
      await withJournal(context, member.id, (journal, trx) => patchProfile(journal, trx, body));
      return readProfile(db, member.id);
    },
  );

  api.put(
    '/username',
    { schema: { summary: 'Change her username', body: named, answer: ANSWERS.username } },
    async ({ member, body }) => {
      await rename(db, member.id, body.username);
      return body;
    },
  );

  api.get(
    '/username/availability',
    { schema: { summary: 'Whether she can take a username', querystring: named, answer: ANSWERS.availability } },
    ({ member, query }) => availability(db, member.id, query.username),
  );
}
