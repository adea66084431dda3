/** The answers' shapes, for the API's document. The tests hold real answers against them. */
import { array, boolean, number, object, string, type AnyObjectSchema, type AnySchema } from 'yup';

import { DEFAULT_PROFILE, ERROR_CODES, REDEMPTION_STATUSES, REJECTION_CODES } from '../../src/rules';
import {
  choice,
  instantSchema,
  profileSchema,
  quizSchema,
  RECORD_SCHEMAS,
  rewardSchema,
} from '../../src/rules/schemas';

const text = string().defined();
const flag = boolean().required();
const count = number().integer().required();

export function listOf(item: AnySchema): AnySchema {
  return array(item).required();
}

/** A published item: what the back office sent, and what the server adds. */
export function itemAnswer(input: AnyObjectSchema): AnyObjectSchema {
  return input.shape({ id: text, publishedAt: instantSchema.required(), fetchedAt: instantSchema, retired: boolean() });
}

export const recordLists = object(
  Object.fromEntries(Object.entries(RECORD_SCHEMAS).map(([kind, schema]) => [kind, array(schema)])),
);

const redemption = object({
  id: text,
  rewardId: text,
  title: text,
  cost: count,
  howToCollect: text,
  claimCode: text,
  status: choice(REDEMPTION_STATUSES).required(),
  createdAt: instantSchema.required(),
  closedAt: instantSchema,
});

export const editTimes = object(
  Object.fromEntries(Object.keys(DEFAULT_PROFILE).map((field) => [field, instantSchema])),
).default(undefined);

const profile = profileSchema('9999-12-31').shape({
  birthYear: number().integer().nullable(),
  editedAt: editTimes,
  userId: text,
  email: text,
  createdAt: instantSchema.required(),
  complete: flag,
  username: text,
  avatarUri: text.nullable(),
});

/** What format 2 added is optional, since the app holds an older server's answers against this too. */
const page = recordLists.shape({
  cursor: text,
  more: flag,
  format: number().integer(),
  mark: string(),
  profile: profile.default(undefined),
  redemptionsMark: string(),
});

export const ANSWERS = {
  error: object({ error: choice(ERROR_CODES).required(), message: text }),
  auth: object({ token: text, verified: flag, userId: string() }),
  profile,
  username: object({ username: text }),
  availability: object({ available: flag, suggestions: listOf(text) }),
  avatar: object({ avatarUri: text }),
  push: object({
    accepted: listOf(text),
    rejected: listOf(object({ id: text, error: choice(REJECTION_CODES).required(), message: string() })),
    format: number().integer(),
    page: page.default(undefined),
  }),
  pull: page,
  changes: object({
    format: count,
    mark: text,
    newQuiz: itemAnswer(quizSchema).default(undefined),
    quizzes: array(itemAnswer(quizSchema)),
  }),
  points: object({ balance: count, entries: listOf(RECORD_SCHEMAS.pointEntries) }),
  reward: rewardSchema.shape({ id: text, redeemedThisMonth: count }),
  adminReward: rewardSchema.shape({ id: text, retired: flag }),
  redemption,
  adminRedemption: redemption.shape({ username: text }),
};
