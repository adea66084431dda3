test.each([
  [{}, ['8 March 2027', '20:30', 1]],
  [{ regionCode: 'US', firstWeekday: 1, uses24hourClock: false }, ['March 8, 2027', '8:30 PM', 0]],
  [{ regionCode: 'US' }, ['March 8, 2027', '20:30', 1]],
  [{ regionCode: 'EG', firstWeekday: 7, uses24hourClock: false }, ['8 March 2027', '8:30 PM', 6]],
  [{ regionCode: 'US', firstWeekday: null, uses24hourClock: null }, ['March 8, 2027', '8:30 PM', 0]],
])('dates, times and the week follow the phone: %j', (settings, expected) => {
  jest.resetModules();
  Object.assign(require('expo-localization').region, settings);
  const { formatDate, formatTime, FIRST_WEEKDAY } = require('./dates');
  expect([formatDate('2027-03-08'), formatTime('20:30'), FIRST_WEEKDAY]).toEqual(expected);
});
