/** expo-localization in Jest: a phone in the United Kingdom, unless a test changes `region` before the app loads. */
export const region = { regionCode: 'GB', firstWeekday: 2, uses24hourClock: true };

export const getLocales = () => [region];
export const getCalendars = () => [region];
