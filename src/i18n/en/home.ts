export const home = {
  title: 'Home',
  openProfile: 'Your profile, {{username}}',
  due: {
    label: 'Next check',
    now: 'Due now',
    today: 'Due today',
    since: 'Due since {{date}}',
  },
  notDiagnosis: 'This app does not diagnose.',
  noStart: 'No period logged yet',
  streak: 'Streak',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  points: 'Points',
  pendingPoints: '+{{count}} pending',
  latest: 'Latest check',
  firstCheck: 'Your first check becomes your baseline. Each later one is read against it and your cycle.',
} as const;
