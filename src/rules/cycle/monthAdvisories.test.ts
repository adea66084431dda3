import { readConcerns } from '..';
import { aHistory, aProfile, logsFrom, noonOf } from '../../../testing/builders';
import { monthAdvisories } from './monthAdvisories';

const MONTHS = ['2027-01', '2027-02', '2027-03', '2027-04'];
const codesByMonth = (history, today) =>
  MONTHS.map((month) => monthAdvisories(history, month, today).map(({ code }) => code));

test('bleeding that runs into a new month is advised on in both, until she records a contact', () => {
  const history = aHistory({
    profile: aProfile({ periodStatus: 'menopause', periodStatusSince: '2025-01-01' }),
    cycleLogs: logsFrom('2027-02-28', 3, { flow: 'light' }),
  });
  const advice = ['bleeding_after_menopause'];
  expect(codesByMonth(history, '2027-03-02')).toEqual([[], advice, advice, []]);

  const [{ keys }] = readConcerns(history, '2027-03-02');
  const contact = { id: 'step', date: '2027-03-02', createdAt: noonOf('2027-03-02'), flagKeys: keys };
  expect(codesByMonth({ ...history, clinicianContacts: [contact] }, '2027-03-02').flat()).toEqual([]);
});

test('missed periods are advised on from the month in which they reach 90 days until today', () => {
  const history = aHistory({ profile: aProfile({ lastPeriodStart: '2026-11-15' }) });
  expect(codesByMonth(history, '2027-03-20')).toEqual([[], ['missed_periods'], ['missed_periods'], []]);
});
