/** A phone may hold a quiz for weeks, so an answer given to its old words must still mean the same. */
import type { Quiz, QuizQuestion } from '../../src/rules';
import { asRead } from '../../src/rules/schemas/content';

/** Whether a text has left its place for another's. */
function hasMoved(before: string[], after: string[]): boolean {
  const [was, is] = [before.map(asRead), after.map(asRead)];
  const displaced = was.filter((text, at) => text !== '' && text !== is[at]);
  return is.some((text, at) => text !== was[at] && displaced.includes(text));
}

/** A question that moves may be reworded as it goes, so any one of its parts gives it away. */
const PARTS: ((question: QuizQuestion) => string)[] = [
  ({ text }) => text,
  ({ options }) => options.join('|'),
  ({ explanation = '' }) => explanation,
];

export function keepsAnswerKey({ questions: before }: Quiz, { questions: after }: Quiz): boolean {
  return (
    before.length === after.length &&
    !PARTS.some((part) => hasMoved(before.map(part), after.map(part))) &&
    before.every(({ options, correctIndex }, at) => {
      const changed = after[at];
      if (changed?.correctIndex !== correctIndex || changed.options.length !== options.length) return false;
      return !hasMoved(options, changed.options);
    })
  );
}
