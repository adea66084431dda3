/** The synced records. A refused record is a lost one, so nothing here depends on a clock or on other records. */
import { array, boolean, number, object, string, type AnyObjectSchema } from 'yup';

import { LIMITS } from '../limits';
import {
  FLUID_COLOURS,
  MARK_OUTCOMES,
  RECOMMENDATIONS,
  REPORTED_SIGNS,
  SCALE_SYMPTOMS,
  SIGNS,
  SIZE_COMPARISONS,
} from '../check/types';
import {
  ADVISORY_LEVELS,
  CARE_STEPS,
  CHANGES,
  EPISODE_KINDS,
  REASON_CODES,
  STAGES,
  VISIT_RESULTS,
} from '../concerns/types';
import { DAY_SYMPTOMS, FLOWS, FOLLOW_UP_ANSWERS, PATTERN_SYMPTOMS, PERIOD_STATUSES, PHASES } from '../cycle/types';
import { POINT_SOURCES } from '../points/types';
import { SIDE_STATES, SIDES, type RecordKind } from '../types';
import { choice, idSchema, instantSchema, localDateSchema, typedText, wholeNumber } from './fields';

const id = idSchema.required();
const side = choice(SIDES);
const scale = wholeNumber({ min: 0, max: 3 }).required();
const coordinate = number().min(0).max(1).required();
const cycleDay = number().integer().min(1).nullable().defined();
const phase = choice(PHASES).nullable().defined();
const signs = array(choice(SIGNS).required()).max(SIGNS.length);
const signOutcomes = object(Object.fromEntries(REPORTED_SIGNS.map((sign) => [sign, choice(MARK_OUTCOMES)]))).default(
  undefined,
);
const fluid = object({ colour: choice(FLUID_COLOURS), byItself: boolean() }).default(undefined);

const findings = array(
  object({
    side: side.required(),
    tenderness: scale,
    swelling: scale,
    pain: scale,
    textureNote: typedText(LIMITS.textureNote).defined(),
    discharge: boolean().required(),
    skinChange: boolean().required(),
    newLump: boolean().required(),
    lesionsReported: wholeNumber({ min: 0, max: LIMITS.lesionsPerSide }).required(),
    hotOrFever: boolean(),
    signs,
    signOutcomes,
    fluid,
    furtherLump: boolean(),
    reportedAs: string(),
    state: choice(SIDE_STATES),
  }).required(),
)
  .length(SIDES.length)
  .required();

const lesion = object({
  id,
  side: side.required(),
  x: coordinate,
  y: coordinate,
  sizeMm: wholeNumber(LIMITS.sizeMm).nullable().defined(),
  continues: idSchema,
  outcome: choice(MARK_OUTCOMES.filter((outcome) => outcome !== 'gone')),
  reportedAs: string(),
  sizeLike: choice(Object.keys(SIZE_COMPARISONS)),
  feel: object({ firm: boolean(), moves: boolean(), sore: boolean() }).default(undefined),
  firstNoticed: localDateSchema,
});

const MOST_NEW_MARKS = LIMITS.lesionsPerSide * SIDES.length;
/** Lumps noticed between checks add to those that a check carries on. */
const MOST_MARKS = 200;

const checkSchema = object({
  id,
  status: choice(['completed']).required(),
  startedAt: instantSchema.required(),
  completedAt: instantSchema.required(),
  localDate: localDateSchema.required(),
  cycleDay,
  phase,
  isBaseline: boolean().required(),
  recommendation: choice(RECOMMENDATIONS).required(),
  findings,
  lesions: array(lesion.required())
    .max(MOST_MARKS)
    .test(
      'max',
      `\${path} may hold at most ${MOST_NEW_MARKS} new marks`,
      (marks) => (marks ?? []).filter((mark) => !mark?.continues).length <= MOST_NEW_MARKS,
    )
    .required(),
  cycleEstimated: boolean(),
  cycleProfile: object({
    cycleLength: wholeNumber(LIMITS.cycleLength).required(),
    periodLength: wholeNumber(LIMITS.periodLength).required(),
    lastPeriodStart: localDateSchema.nullable().defined(),
    periodStatus: choice(PERIOD_STATUSES),
  }).default(undefined),
  baseline: object({ id, localDate: localDateSchema.required(), cycleDay, phase, findings })
    .nullable()
    .default(undefined),
  reasons: array(
    object({
      code: choice(REASON_CODES).required(),
      side: side.required(),
      symptom: choice(SCALE_SYMPTOMS),
    }).required(),
  ),
  advisories: array(
    object({
      code: choice(Object.keys(ADVISORY_LEVELS)).required(),
      side,
      symptom: choice(SCALE_SYMPTOMS),
      date: localDateSchema,
    }).required(),
  ),
  goneLesionIds: array(id),
  corrects: idSchema,
  follows: array(id),
  concerns: array(
    object({
      id: string().required(),
      kind: choice([...REPORTED_SIGNS, ...SCALE_SYMPTOMS, ...EPISODE_KINDS]).required(),
      side: side.nullable().defined(),
      number: number().integer().min(1),
      act: boolean().required(),
      change: choice(CHANGES),
      stage: choice(STAGES),
      nextDate: localDateSchema,
    }).required(),
  ),
});

/** What she enters for a day. */
export const dayLogSchema = object({
  flow: choice(FLOWS).required(),
  symptoms: array(choice(DAY_SYMPTOMS).required()).max(DAY_SYMPTOMS.length).required(),
  note: typedText(LIMITS.dayNote),
  spotting: boolean(),
});

/** The same for a log whose note a merge has already made longer than a new one may be. */
export const mergedDayLogSchema = dayLogSchema.shape({ note: typedText(LIMITS.mergedDayNote) });

export const RECORD_SCHEMAS: Record<RecordKind, AnyObjectSchema> = {
  checks: checkSchema,
  cycleLogs: mergedDayLogSchema.shape({
    id,
    date: localDateSchema.required(),
    note: typedText(LIMITS.mergedDayNote).defined(),
    deleted: boolean(),
    revision: idSchema,
    editedFrom: array(id),
  }),
  quizAttempts: object({
    id,
    quizId: id,
    answers: array(number().integer().required()).required(),
    score: number(),
    completedAt: instantSchema.required(),
  }),
  baselineResets: object({ id, checkId: id, createdAt: instantSchema.required() }),
  clinicianContacts: object({
    id,
    date: localDateSchema.required(),
    createdAt: instantSchema.required(),
    flagKeys: array(string().required()).required(),
    step: choice(CARE_STEPS),
    result: choice(VISIT_RESULTS),
    nextDate: localDateSchema.nullable(),
    note: typedText(LIMITS.careNote),
    follows: array(id),
  }),
  sightings: object({
    id,
    localDate: localDateSchema.required(),
    createdAt: instantSchema.required(),
    side: side.required(),
    signs: signs.min(1).required(),
    signOutcomes,
    fluid,
    lesions: array(lesion.required()).max(LIMITS.lesionsPerSide).required(),
  }),
  followUps: object({
    id,
    date: localDateSchema.required(),
    createdAt: instantSchema.required(),
    checkId: idSchema,
    symptoms: array(choice(PATTERN_SYMPTOMS).required()).max(PATTERN_SYMPTOMS.length),
    answer: choice(FOLLOW_UP_ANSWERS).required(),
  }),
  withdrawals: object({ id, recordId: id, createdAt: instantSchema.required() }),
  pointEntries: object({
    id,
    amount: number().integer().required(),
    source: choice(POINT_SOURCES).required(),
    refId: id,
    createdAt: instantSchema.required(),
    title: string(),
  }),
};
