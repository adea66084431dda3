import type { Profile } from '@/rules';

export const profile = {
  fields: {
    birthYear: 'Birth year',
    periodStatus: 'Periods',
    pauseReason: 'Reason',
    periodStatusSince: 'Since',
    cycleLength: 'Cycle length',
    periodLength: 'Period length',
    lastPeriodStart: 'Last period start',
    familyHistory: 'Family history',
    priorBreastCondition: 'Prior breast diagnosis',
    rightSideState: 'Right side',
    leftSideState: 'Left side',
    reminderDay: 'Day of the month',
    reminderTime: 'Time',
  } satisfies Record<keyof Profile, string>,
  picture: {
    yours: 'Your picture',
    initials: 'Your initials, {{initials}}',
  },
} as const;
