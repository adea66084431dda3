/** What the back office publishes. */
import { array, number, object, string, type StringSchema } from 'yup';

import { SIDES } from '../types';
import { EDUCATION_TOPICS } from '../wire';
import { choice, idSchema, wholeNumber } from './fields';

const MOST_POINTS_OR_STOCK = 1_000_000;

/** PostgreSQL cannot store NUL, and no other control character but a line break or tab belongs in content. */
function text(longest: number): StringSchema {
  return string()
    .trim()
    .max(longest)
    .matches(/^[^\u0000-\u0008\u000b-\u000c\u000e-\u001f]*$/, 'invalid_character');
}

/** Two texts that give the same here look alike to a reader. */
export const asRead = (words: string): string =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200f]/g, '');

function areDistinct(list: (string | undefined)[] = []): boolean {
  return new Set(list.map((item) => asRead(String(item)))).size === list.length;
}

const title = text(120).required();

const webAddress = string()
  .trim()
  .required()
  .max(2000)
  .matches(/^https?:\/\/[\w.[\]:-]+([/?#][!-~]*)?$/, { message: 'invalid_url', excludeEmptyString: true });

export const rewardSchema = object({
  title,
  description: text(1000).default(''),
  cost: wholeNumber({ min: 1, max: MOST_POINTS_OR_STOCK }).required(),
  stock: wholeNumber({ min: 0, max: MOST_POINTS_OR_STOCK }).required(),
  limitPerMonth: wholeNumber({ min: 1, max: 1000 }).nullable().default(null),
  howToCollect: text(1000).default(''),
});

export const restockSchema = object({ add: wholeNumber({ min: 1, max: MOST_POINTS_OR_STOCK }).required() });

const question = object({
  text: text(500).required(),
  options: array(text(300).required()).min(2).max(8).required().test('distinct', 'repeated', areDistinct),
  correctIndex: number()
    .integer()
    .min(0)
    .required()
    .test('option', 'no_such_option', (index, { parent }) => !parent.options || index < parent.options.length),
  explanation: text(1000),
});

export const quizSchema = object({ title, questions: array(question.required()).min(1).max(50).required() });

const chapter = object({ startSeconds: number().min(0).max(86_400).required(), title, caption: text(1000).required() });

/** This runs before the chapters themselves are checked, and leaves a malformed one to that check. */
function startInOrder(chapters: ({ startSeconds: number } | null)[] = []): boolean {
  const starts = chapters.map((each) => each?.startSeconds ?? NaN);
  return !starts.some((start, at) => start <= (starts[at - 1] ?? NaN));
}

export const videoSchema = object({
  side: choice(SIDES).required(),
  title,
  url: webAddress,
  chapters: array(chapter.required()).max(50).default([]).test('order', 'out_of_order', startInOrder),
});

export const educationSchema = object({
  code: idSchema.required(),
  title,
  url: webAddress,
  summary: text(4000).required(),
  topics: array(choice(EDUCATION_TOPICS).required())
    .min(1)
    .max(EDUCATION_TOPICS.length)
    .default(['everyone'])
    .test('distinct', 'repeated', areDistinct),
});
