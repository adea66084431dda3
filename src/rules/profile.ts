import type { CycleProfile } from './cycle/types';
import { PROFILE_SECTIONS, type AskedField, type LocalDate, type Profile, type ProfileSection } from './types';

export const DEFAULT_PROFILE: Profile = {
  birthYear: null,
  periodStatus: 'periods',
  pauseReason: null,
  periodStatusSince: null,
  cycleLength: 28,
  periodLength: 5,
  lastPeriodStart: null,
  familyHistory: null,
  priorBreastCondition: null,
  rightSideState: 'natural',
  leftSideState: 'natural',
  reminderDay: 1,
  reminderTime: '09:00',
  checkTiming: 'fixed_day',
  hormones: null,
  familyDetails: '',
  priorConditionDetails: '',
  lastMammogram: null,
  statedStarts: [],
  statusSpans: [],
};

const REQUIRED_FIELDS: Record<ProfileSection, AskedField[]> = {
  about: ['birthYear'],
  cycle: ['cycleLength', 'periodLength', 'lastPeriodStart'],
  history: ['familyHistory', 'priorBreastCondition'],
};

export function hasPeriods(profile: Pick<CycleProfile, 'periodStatus'>): boolean {
  return (profile.periodStatus ?? 'periods') === 'periods';
}

/** The age that she reaches in the year of `date`: her birthday is not known. */
export const ageReachedIn = (date: LocalDate, birthYear: number): number => Number(date.slice(0, 4)) - birthYear;

function missingIn(section: ProfileSection, profile: Profile): AskedField[] {
  if (section === 'cycle' && !hasPeriods(profile)) return [];
  return REQUIRED_FIELDS[section].filter((field) => profile[field] === null || profile[field] === undefined);
}

/** In the order of the form. The profile is complete when this is empty. */
export function missingProfileFields(profile: Profile): AskedField[] {
  return PROFILE_SECTIONS.flatMap((section) => missingIn(section, profile));
}

export function completedSections(profile: Profile): ProfileSection[] {
  return PROFILE_SECTIONS.filter((section) => missingIn(section, profile).length === 0);
}
