import stored from '../../docs/openapi.json';
import shapes from '../../src/api/answerShapes.json';
import { answerShapes } from './answerShapes';
import { openApiDocument } from './document';

test('the generated files match the routes (if not, run: npx tsx server/openapi/write.ts)', async () => {
  expect(JSON.parse(JSON.stringify(await openApiDocument()))).toEqual(stored);
  expect(answerShapes(stored)).toEqual(shapes);
});
