import fc from 'fast-check';

import { DAY_SYMPTOMS, FLOWS, mergeDayLog } from '..';
import { aLog } from '../../../testing/builders';

const stored = aLog('2027-03-08', { flow: 'light', symptoms: ['cramps'], note: 'Morning', revision: 'r2' });
const edit = (fields, seen = 'r1') => ({ ...stored, revision: 'r3', editedFrom: [seen], ...fields });
const merge = (current, incoming) => mergeDayLog(current, incoming, 'new');
const removal = { deleted: true, flow: 'none', symptoms: [], note: '' };

test('a first log is kept, and gets a revision if it has none', () => {
  expect(merge(null, edit({}))).toStrictEqual({ ...stored, revision: 'r3' });
  expect(merge(null, aLog('2027-03-08')).revision).toBe('new');
});

test('an edit that saw the stored log replaces it', () => {
  expect(merge(stored, edit({ symptoms: [] }, 'r2'))).toStrictEqual({ ...stored, symptoms: [], revision: 'r3' });
});

test('the same content changes nothing', () => {
  const current = { ...stored, symptoms: ['cramps', 'mood'] };
  expect(merge(current, edit({ symptoms: ['mood', 'cramps'], spotting: false }))).toBe(current);
});

test('edits that did not see each other merge', () => {
  expect(merge(stored, edit({ id: 'other', flow: 'heavy', symptoms: ['mood'], note: 'Evening' }))).toStrictEqual({
    ...stored,
    id: 'new',
    flow: 'heavy',
    symptoms: ['cramps', 'mood'],
    note: 'Morning\nEvening',
    revision: 'new',
  });
});

test('a note that holds the other is not repeated', () => {
  expect(merge(stored, edit({ note: 'Morning and evening' })).note).toBe('Morning and evening');
  expect(merge(stored, edit({ note: '' })).note).toBe('Morning');
  const long = 'x'.repeat(400);
  for (const note of [`${long}\nEvening`, `Morning\n${long}`]) {
    expect(merge({ ...stored, note }, edit({ note: long })).note).toBe(note);
  }
});

test('real flow beats spotting, and spotting beats no flow', () => {
  expect(merge(stored, edit({ spotting: true })).spotting).toBeUndefined();
  expect(merge({ ...stored, flow: 'none' }, edit({ spotting: true }))).toMatchObject({ flow: 'light', spotting: true });
});

test('a deleted log stays deleted against a stale copy, but an edit or a log written afresh lives', () => {
  const deleted = { ...stored, ...removal };
  expect(merge(deleted, edit({ note: 'Later' }))).toStrictEqual({
    ...stored,
    id: 'new',
    note: 'Later',
    revision: 'r3',
  });
  expect(merge(deleted, { ...stored, revision: 'r1' })).toBe(deleted);
  expect(merge(deleted, aLog(stored.date, { id: stored.id }))).toBe(deleted);
  expect(merge(deleted, edit({ id: 'fresh', editedFrom: [] }))).toStrictEqual({
    ...stored,
    id: 'fresh',
    revision: 'r3',
  });
});

test('a deletion erases only what it saw', () => {
  expect(merge(stored, edit(removal))).toBe(stored);
  expect(merge(stored, edit(removal, 'r2'))).toStrictEqual({ ...stored, ...removal, revision: 'r3' });
});

test('a settled deletion, sent again to a restored server, ends its own log and no later one', () => {
  const settled = { ...stored, ...removal, revision: 'r4' };
  expect(merge(stored, settled)).toStrictEqual(settled);
  expect(merge({ ...stored, id: 'afresh' }, settled)).toMatchObject({ id: 'afresh', note: 'Morning' });

  const afresh = aLog(stored.date, { id: 'afresh', note: 'Evening', revision: 'r5' });
  for (const merged of [merge(stored, afresh), merge(afresh, stored)]) expect(merge(merged, settled)).toBe(merged);
});

test('a client without revisions edits by id, and merges under another id', () => {
  const plain = aLog(stored.date, { note: 'Evening' });
  expect(merge(stored, { ...plain, id: stored.id })).toStrictEqual({ ...plain, id: stored.id, revision: 'new' });
  expect(merge(stored, plain).note).toBe('Morning\nEvening');
});

test('a merge loses nothing, and a repeat of it adds nothing', () => {
  const content = fc.record({
    flow: fc.constantFrom(...FLOWS),
    symptoms: fc.subarray([...DAY_SYMPTOMS]),
    note: fc.string({ maxLength: 300, size: 'max' }),
  });
  fc.assert(
    fc.property(content, content, (a, b) => {
      const merged = merge({ ...stored, ...a }, edit(b));
      for (const side of [a, b]) {
        expect(merged.note).toContain(side.note);
        expect(merged.symptoms).toEqual(expect.arrayContaining(side.symptoms));
        expect(FLOWS.indexOf(merged.flow)).toBeGreaterThanOrEqual(FLOWS.indexOf(side.flow));
      }
      expect(merge(merged, edit(b))).toStrictEqual(merged);
    }),
    { seed: 3 },
  );
});
