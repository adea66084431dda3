import { NO_DOCUMENTS } from '@/db/documents';
import { makeSnapshot } from '@/replica/snapshot';
import { RECORD_KINDS, SCALE_SYMPTOMS, SIGN_FIELDS } from '@/rules';

import { aCheck, aLog } from '../../../testing/builders';
import { EXPORT_FILES } from './exportFiles';

const NOW = '2027-04-01T09:00:00.000Z';
const check = aCheck('2027-03-08', { right: { pain: 2, skinChange: true, signs: ['rash'], textureNote: '=1+1' } });
const mistake = aCheck('2027-03-09');
const records = {
  checks: [check, mistake],
  withdrawals: [{ id: 'w', recordId: mistake.id, createdAt: NOW }],
  cycleLogs: [aLog('2027-03-01', { flow: 'heavy' }), aLog('2027-03-02', { deleted: true })],
};
const snapshot = makeSnapshot(records, [], {
  ...NO_DOCUMENTS,
  profileEdits: { birthYear: 1985 },
  pictureEdit: { jpeg: 'AAAA' },
});

test('the JSON holds every kind of record, with what is withdrawn or unsent', () => {
  const whole = JSON.parse(EXPORT_FILES.everything.text(snapshot, NOW));
  expect(Object.keys(whole)).toEqual(expect.arrayContaining(RECORD_KINDS));
  expect(whole).toMatchObject({
    ...JSON.parse(JSON.stringify(records)),
    cycleLogs: [{ flow: 'heavy' }],
    profile: { birthYear: 1985 },
    pictureJpegBase64: 'AAAA',
  });
});

test('the checks that stand have a row a side, and a column for each question', () => {
  const [names, ...rows] = EXPORT_FILES.checks
    .text(snapshot)
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  expect(names).toEqual(expect.arrayContaining([...SCALE_SYMPTOMS, ...SIGN_FIELDS]));
  expect(rows.map((cells) => Object.fromEntries(cells.map((cell, index) => [names[index], cell])))).toMatchObject([
    { date: '"2027-03-08"', side: '"right"', pain: '2', skinChange: 'true', signs: '"rash"', textureNote: `"'=1+1"` },
    { side: '"left"', pain: '0', signs: '""' },
  ]);
});

test.each([
  ['sore, "a bit"\nthen fine 🌸', '"sore, ""a bit""\nthen fine 🌸"'],
  ['2 days of pain', '"2 days of pain"'],
  ...['=A1', ' +1 day', '- tired', '@home', '\tx', '007', '1/2', '8:30', '1e3'].map((note) => [note, `"'${note}"`]),
])('the note %j stays text', (note, cell) => {
  const logged = makeSnapshot(
    { cycleLogs: [aLog('2027-03-01', { note, symptoms: ['cramps', 'mood'] })] },
    [],
    NO_DOCUMENTS,
  );
  expect(EXPORT_FILES.dayLogs.text(logged)).toBe(
    `\ufeffdate,flow,spotting,symptoms,note\r\n"2027-03-01","none",false,"cramps mood",${cell}\r\n`,
  );
});
