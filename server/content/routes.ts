import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { itemAnswer, listOf } from '../http/answers';
import { idParams, patchOf, type Api } from '../http/validation';
import { changeItem, CONTENT_SCHEMAS, listItems, publishItem, readItem, retireItem, toItem } from './items';
import type { ContentKind } from './items';

const KINDS = Object.keys(CONTENT_SCHEMAS) as ContentKind[];

export function contentRoutes(api: Api, { db, now }: Context): void {
  for (const kind of KINDS) {
    const answer = listOf(itemAnswer(CONTENT_SCHEMAS[kind]));
    api.get(`/${kind}`, { schema: { summary: `Published ${kind}, newest first`, answer } }, async () => {
      const rows = (await listItems(db, kind)).filter((row) => !row.retired_at);
      return rows.map((row) => ({ ...toItem(row), ...(kind === 'education' && { fetchedAt: now().toISOString() }) }));
    });
  }
}

function toAdminItem(row: Tables['content']): object {
  return { ...toItem(row), retired: row.retired_at !== null };
}

export function contentAdminRoutes(admin: Api, { db, now }: Context): void {
  for (const kind of KINDS) {
    const body = CONTENT_SCHEMAS[kind];
    const answer = itemAnswer(body);

    admin.get(`/${kind}`, { schema: { summary: 'List items, retired ones too', answer: listOf(answer) } }, async () =>
      (await listItems(db, kind)).map(toAdminItem),
    );

    admin.post(`/${kind}`, { schema: { summary: 'Publish an item', body, answer } }, async (request) =>
      toAdminItem(await publishItem(db, kind, request.body, now())),
    );

    admin.get(`/${kind}/:id`, { schema: { summary: 'Read an item', params: idParams, answer } }, async ({ params }) =>
      toAdminItem(await readItem(db, kind, params.id)),
    );

    admin.route({
      method: ['PUT', 'PATCH'],
      url: `/${kind}/:id`,
      schema: { summary: 'Change the fields that are sent', params: idParams, body: patchOf(body), answer },
      handler: async (request) => toAdminItem(await changeItem(db, kind, request.params.id, request.body)),
    });

    admin.delete(
      `/${kind}/:id`,
      { schema: { summary: 'Retire an item', params: idParams } },
      async (request, reply) => {
        await retireItem(db, kind, request.params.id, now());
        return reply.code(204).send();
      },
    );
  }
}
