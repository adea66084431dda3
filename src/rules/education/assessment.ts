/** Which risk factors the Assessment explains to her. It chooses explanations, and never adds them up. */
import { ageReachedIn, missingProfileFields } from '../profile';
import type { SourceName } from './sources';
import type { LocalDate, Profile } from '../types';
import type { EducationTopic } from '../wire';

export interface Reading {
  sources: readonly [SourceName, ...SourceName[]];
  /** The articles that go with it. */
  topic?: EducationTopic;
}

export const OPENING: Reading = { sources: ['cdcFactors', 'whoFacts'] };

/** All are shown, each with its country, since the app does not know hers. */
export const SCREENING_ADVICE = ['uspstfScreening', 'acsScreening', 'nhsScreening'] as const satisfies SourceName[];

export const FACTORS = {
  age: { sources: ['nciAge', 'cdcFactors'], topic: 'screening_age' },
  familyHistory: { sources: ['acsFixedFactors', 'lancetFamily', 'cdcFactors'], topic: 'family_history' },
  noFamilyHistory: { sources: ['lancetFamily', 'cdcFactors'], topic: 'family_history' },
  priorCondition: { sources: ['cdcFactors'], topic: 'prior_condition' },
  afterMenopause: { sources: ['cdcFactors'], topic: 'menopause' },
  contraception: { sources: ['plosContraception'], topic: 'contraception' },
  reproductiveHistory: { sources: ['cdcFactors'], topic: 'periods' },
  density: { sources: ['komenDensity', 'cdcFactors'], topic: 'screening_age' },
  habits: { sources: ['komenAlcohol', 'cdcFactors'], topic: 'everyone' },
} as const satisfies Record<string, Required<Reading>>;

export type Factor = keyof typeof FACTORS;

/** The US average chance of a diagnosis in the ten years from each age. */
const TEN_YEAR_CHANCES = [
  { age: 30, percent: 0.5, oneIn: 200 },
  { age: 40, percent: 1.5, oneIn: 65 },
  { age: 50, percent: 2.4, oneIn: 42 },
  { age: 60, percent: 3.5, oneIn: 28 },
  { age: 70, percent: 4.1, oneIn: 24 },
] as const;

export type TenYearChance = (typeof TEN_YEAR_CHANCES)[number];

export interface Assessment {
  /** What her answers bear on, besides her age. */
  personal: Factor[];
  /** What her profile does not ask about. */
  general: Factor[];
  /** The age that she reaches this year. */
  age: number;
  /** The published ages on either side of hers, since the lower alone would understate it. */
  chances: TenYearChance[];
  /** Screening advice for average risk may not fit her. */
  needsOwnPlan: boolean;
}

function chancesAround(age: number): TenYearChance[] {
  // Her birthday may be still to come, and there is no figure for a woman under 30.
  if (age <= TEN_YEAR_CHANCES[0].age) return [];
  return TEN_YEAR_CHANCES.filter((row) => Math.abs(row.age - age) < 10);
}

/** Null until her profile is complete. Cycle and period length are no risk factors, so they are not read. */
export function assess(profile: Profile, today: LocalDate): Assessment | null {
  if (profile.birthYear === null || missingProfileFields(profile).length > 0) return null;

  const age = ageReachedIn(today, profile.birthYear);
  const pastMenopause = profile.periodStatus === 'menopause';
  const onContraception =
    profile.hormones === 'combined_pill' ||
    profile.hormones === 'other_contraception' ||
    (profile.periodStatus === 'paused' && profile.pauseReason === 'contraception');

  const personal: Factor[] = [profile.familyHistory ? 'familyHistory' : 'noFamilyHistory'];
  const general: Factor[] = ['reproductiveHistory', 'density', 'habits'];
  if (profile.priorBreastCondition) personal.push('priorCondition');
  if (pastMenopause) personal.push('afterMenopause');
  else (onContraception ? personal : general).push('contraception');
  const needsOwnPlan = Boolean(profile.familyHistory || profile.priorBreastCondition);
  return { personal, general, age, chances: chancesAround(age), needsOwnPlan };
}
