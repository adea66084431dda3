import { randomUUID } from 'node:crypto';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button, choice } from './support/check';
import { answerQuiz, entries, expectBalance, publishQuiz, serverLedger, stat } from './support/points';

test('a quiz explains each answer, pays the first attempt, and then is only practice', async ({ page, api }) => {
  const member = await api.createMember({ profile: null });
  const quiz = await publishQuiz(api, 'Know the basics', 3);
  await signIn(page, member);
  await button(page, 'New quiz: Know the basics, 3 questions · up to 15 points').click();
  await expect(page.getByText('on your first attempt only')).toBeVisible();
  await expect(button(page, 'Check answer')).toBeDisabled();
  await choice(page, 'Not this one').click();
  await shoot(page, 'quiz-question');
  await button(page, 'Check answer').click();
  await expect(page.getByRole('alert')).toContainText('The answer is: This one. Here is the reason for answer 1.');
  await auditScreen(page);
  await shoot(page, 'quiz-feedback');
  await button(page, 'Next question').click();
  await answerQuiz(page, true, true);
  await expect(page.getByRole('heading', { name: '2 of 3 correct' })).toBeVisible();
  await expect(page.getByTestId('quiz-points')).toContainText(/\+10 · Quiz: Know the basics.*Synced/);
  await auditScreen(page);
  await shoot(page, 'quiz-result');

  await button(page, 'Practise again').click();
  await answerQuiz(page, true, true, true);
  await expect(page.getByRole('heading', { name: '3 of 3 correct' })).toBeVisible();
  await expect(page.getByTestId('quiz-points')).toContainText('Practice earns no points');
  await shoot(page, 'quiz-practice');
  await button(page, 'Done').click();
  await expect(button(page, /^New quiz: How to check/)).toBeVisible();
  await page.goto('/quizzes');
  await expect(button(page, 'Know the basics, Done · 2 of 3 correct')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'quizzes');
  expect(await serverLedger(api, member)).toEqual([['quiz', 10]]);

  await api.admin('DELETE', `/quizzes/${quiz.id}`);
  await expect(button(page, /^Know the basics/)).toBeHidden();
  await page.goto(`/quiz/${quiz.id}`);
  await expect(page.getByRole('heading', { name: '2 of 3 correct' })).toBeVisible();
  await expect(button(page, 'Practise again')).toBeHidden();
});

test('an answer that she has seen cannot be given again, and a quiz retired half-way can be finished', async ({
  page,
  api,
}) => {
  const member = await api.createMember({ profile: null });
  const quiz = await publishQuiz(api, 'Know the basics', 2);
  await signIn(page, member, `/quiz/${quiz.id}`);
  await choice(page, 'Not this one').click();
  await button(page, 'Check answer').click();
  await expect(page.getByRole('alert')).toContainText('Not quite');

  await api.admin('DELETE', `/quizzes/${quiz.id}`);
  await publishQuiz(api, 'Its successor', 1);
  await page.goto('/quizzes');
  await expect(button(page, /^Its successor/)).toBeVisible();
  await button(page, /Continue at question 2 of 2/).click();
  await answerQuiz(page, true);
  await expect(page.getByTestId('quiz-points')).toContainText(/\+5 · Quiz: Know the basics.*Synced/);
});

test('a quiz that is not on the phone needs a connection, and opens once there is one', async ({
  page,
  api,
  member,
}) => {
  await signIn(page, member, '/quiz/no-such-quiz');
  await expect(page.getByText('This quiz is no longer available.')).toBeVisible();
  await shoot(page, 'quiz-missing');
  const quiz = await publishQuiz(api, 'Just published', 1);
  await setReachable(page, false);
  await page.goto(`/quiz/${quiz.id}`);
  await expect(page.getByText('Downloading this quiz needs a connection')).toBeVisible();
  await shoot(page, 'quiz-offline');
  await setReachable(page, true);
  await expect(page.getByText('Question 1 of 1')).toBeVisible({ timeout: 20_000 });
});

test('a claim that the server refuses stays in the ledger with the reason, and counts for nothing', async ({
  page,
  api,
}) => {
  const member = await api.createMember({ profile: null });
  const quiz = await publishQuiz(api, 'Know the basics', 1);
  await signIn(page, member);
  await button(page, /^New quiz: Know the basics/).click();
  await setOffline(page, true);
  const elsewhere = {
    id: randomUUID(),
    quizId: quiz.id,
    answers: [0],
    score: 0,
    completedAt: new Date().toISOString(),
  };
  await api.push(member, { quizAttempts: [elsewhere] });
  await answerQuiz(page, true);
  await button(page, 'Done').click();
  await page.getByTestId('points-card').click();
  await expect(stat(page, 'pending-points')).toHaveText('Pending+5');

  await setOffline(page, false);
  await expect(entries(page)).toContainText(/Not paid.*Only a first attempt earns points/);
  await expectBalance(page, 0);
  await expect(stat(page, 'pending-points')).toBeHidden();
  await entries(page).click();
  await expect(page.getByText('synced first counts: 0 of 1. The other scored 1 of 1')).toBeVisible();
  await shoot(page, 'quiz-two-phones');
});
