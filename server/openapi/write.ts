/** Rewrites docs/openapi.json: `npx tsx server/openapi/write.ts`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { format } from 'prettier';

import { openApiDocument } from './document';

void openApiDocument().then(async (document) => {
  const text = await format(JSON.stringify(document), { parser: 'json', printWidth: 120 });
  writeFileSync(join(__dirname, '../../docs/openapi.json'), text);
});
