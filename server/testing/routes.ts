import document from '../../docs/openapi.json';

interface DocumentedRoute {
  /** Such as 'POST /rewards/{id}/redeem'. */
  route: string;
  access: 'open' | 'flow' | 'member' | 'admin';
  /** The names of its body's fields and its query's. */
  fields: string[];
}

interface Operation {
  security?: object[];
  parameters?: { name: string }[];
  requestBody?: { content: Record<string, { schema: { properties: object } }> };
}

/** Every route of the real server, so that a new one is tested without being listed. */
export const ROUTES = Object.entries(document.paths as Record<string, Record<string, Operation>>).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, { security = document.security, parameters = [], requestBody }]) => ({
      route: `${method.toUpperCase()} ${path.replace('/api', '')}`,
      access: Object.keys(security[0] ?? { open: [] })[0],
      fields: [
        ...parameters.map(({ name }) => name),
        ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => Object.keys(schema.properties)),
      ],
    })),
) as DocumentedRoute[];
