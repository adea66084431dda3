import { RECORD_SCHEMAS } from '../src/rules/schemas';
import { aCheck, withCheck, yearsOfHistory } from './builders';

test('built records, and so the checks that the rules complete, pass the schemas that the server applies', () => {
  const everything = { both: { pain: 3, newLump: true, hotOrFever: true, textureNote: 'Firm' } };
  const found = withCheck(yearsOfHistory(0.25, '2027-03-20', 24), '2027-03-21', everything);
  const history = withCheck(found, '2027-03-22', { ...everything, earlier: 'changed' });
  history.checks.push(aCheck('2027-03-23', { left: { lesionsReported: 2 } }));

  for (const kind of ['checks', 'cycleLogs', 'clinicianContacts']) {
    expect(history[kind].length).toBeGreaterThan(0);
    expect(history[kind].filter((record) => !RECORD_SCHEMAS[kind].isValidSync(record, { strict: true }))).toEqual([]);
  }
});
