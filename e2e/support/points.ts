import { expect, type Page } from '@playwright/test';
import type { PointsAnswer, Quiz } from '../../src/rules';
import type { Api, Member } from '../../testing/api';
import { button, choice } from './check';

export const stat = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });
export const entries = (page: Page) => page.getByTestId('ledger-entry').filter({ visible: true });
export const toast = (page: Page) => page.getByRole('status').filter({ hasText: /./ });

export const expectBalance = (page: Page, points: number) =>
  expect(stat(page, 'balance')).toHaveText(`Balance${points}`);

/** A list's rows lie in the page in any order, so this reads them as she sees them, from the top. */
export const ledgerLines = (page: Page) =>
  page
    .getByTestId(/^ledger-/)
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.getAttribute('aria-label') ?? row.textContent),
    );

export async function serverLedger(api: Api, { token }: Member): Promise<[string, number][]> {
  const answer = await api.call<PointsAnswer>('GET', '/points', token);
  return answer.entries.map(({ source, amount }) => [source, amount]);
}

export function publishQuiz(api: Api, title: string, length: number): Promise<Quiz> {
  const questions = Array.from({ length }, (_, index) => ({
    text: `Which answer fits question ${index + 1}?`,
    options: ['Not this one', 'This one'],
    correctIndex: 1,
    explanation: `Here is the reason for answer ${index + 1}.`,
  }));
  return api.admin<Quiz>('POST', '/quizzes', { title, questions });
}

/** Answers questions of a quiz from `publishQuiz`, rightly or not, moving on after each. */
export async function answerQuiz(page: Page, ...rightly: boolean[]): Promise<void> {
  for (const isRight of rightly) {
    await choice(page, isRight ? 'This one' : 'Not this one').click();
    await button(page, 'Check answer').click();
    await button(page, /^(Next question|See score)$/).click();
  }
}

export const redeemButton = (page: Page, title: string) => page.getByRole('button', { name: `Redeem ${title}` });

export async function redeem(page: Page, title: string): Promise<void> {
  await redeemButton(page, title).click();
  await button(page, /^Spend \d+ points$/).click();
}
