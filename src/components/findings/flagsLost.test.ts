import { aHistory, aLog, aProfile } from '../../../testing/builders';
import { flagsLost } from './flagsLost';

const profile = aProfile({ periodStatus: 'menopause', periodStatusSince: '2025-01-01' });
const bleedingOn = (days, rest = {}) =>
  aHistory({ profile, cycleLogs: days.map((day) => aLog(`2027-03-0${day}`, { flow: 'light' })), ...rest });
const datesLost = (before, after) => flagsLost(before, after, '2027-03-20').map(({ date }) => date);

test.each([
  ['deleting her only bleed', [1], [], ['2027-03-01']],
  ['deleting the later of two', [1, 7], [1], ['2027-03-07']],
  ['deleting the earlier of two', [1, 7], [7], ['2027-03-01']],
  ['deleting the first day of one', [1, 2], [2], []],
  ['filling in an earlier day', [2], [1, 2], []],
  ['filling in the day that joins two', [1, 7], [1, 4, 7], []],
])('%s', (_name, before, after, lost) => expect(datesLost(bleedingOn(before), bleedingOn(after))).toEqual(lost));

test('joining an open bleed to one that a clinician has heard of takes its flag away', () => {
  const clinicianContacts = [{ id: 'c', date: '2027-03-02', flagKeys: ['log:bleeding_after_menopause:2027-03-01'] }];
  const [before, after] = [bleedingOn([1, 7], { clinicianContacts }), bleedingOn([1, 4, 7], { clinicianContacts })];
  expect(datesLost(before, after)).toEqual(['2027-03-07']);
});
