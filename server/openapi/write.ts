/** Rewrites docs/openapi.json and the app's answer shapes: `npx tsx server/openapi/write.ts`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { format } from 'prettier';

import { answerShapes } from './answerShapes';
import { openApiDocument } from './document';

async function write(file: string, content: object): Promise<void> {
  const text = await format(JSON.stringify(content), { parser: 'json', printWidth: 120 });
  writeFileSync(join(__dirname, '../..', file), text);
}

void openApiDocument().then(async (document) => {
  await write('docs/openapi.json', document);
  await write('src/api/answerShapes.json', answerShapes(document));
});
