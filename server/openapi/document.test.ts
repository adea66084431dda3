import stored from '../../docs/openapi.json';
import { openApiDocument } from './document';

test('docs/openapi.json matches the routes (if not, run: npx tsx server/openapi/write.ts)', async () => {
  expect(JSON.parse(JSON.stringify(await openApiDocument()))).toEqual(stored);
});
