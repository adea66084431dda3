import { expect, type Locator, type Page } from '@playwright/test';
import { check as words } from '../../src/i18n/en/check';
import { common } from '../../src/i18n/en/common';
import { pointAt, SIDES, type CheckStep, type MarkOutcome, type SideAnswers, type Side } from '../../src/rules';
import { tapMap } from './map';

/** From 0 to 1 across the figure, as `pointAt` gives it. */
export interface MarkAnswer {
  x: number;
  y: number;
  /** As she types it, such as "12 mm". */
  size?: string;
  firstNoticed?: string;
}

/** `marks` are her new marks, and set the count. Any that the count still needs are placed for her. */
export type SideReplies = { [Key in keyof SideAnswers]?: NonNullable<SideAnswers[Key]> } & { marks?: MarkAnswer[] };

/** Anything left out is "none" or "no", earlier marks are still there, and a late period has not started. */
export interface CheckReplies extends Partial<Record<Side | 'both', SideReplies>> {
  earlier?: MarkOutcome;
  period?: 'notYet' | 'today' | 'yesterday';
}

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const question = (page: Page, name: keyof typeof words.questions) => page.getByTestId(`question-${name}`);
export const choice = (group: Page | Locator, name: string) => group.getByRole('radio', { name, exact: true });
/** The line above Next: the counter, or what is missing. */
export const checkStatus = (page: Page) => page.getByTestId('check-status');

export async function expectStep(page: Page, step: CheckStep): Promise<void> {
  await expect(page.getByRole('heading', { level: 1, name: words.steps[step] })).toBeVisible();
}

export async function nextStep(page: Page, step: CheckStep): Promise<void> {
  await button(page, common.next).click();
  await expectStep(page, step);
}

/** From a screen with "Start self-check", or from the introduction, to the right side's video. */
export async function startCheck(page: Page, period: CheckReplies['period'] = 'notYet'): Promise<void> {
  const begin = button(page, words.begin);
  await expect(begin.or(button(page, words.start)).first()).toBeVisible();
  if (!(await begin.isVisible())) await button(page, words.start).click();
  await expectStep(page, 'intro');
  if (await page.getByText(words.period.question).isVisible()) await choice(page, words.period.answers[period]).click();
  await begin.click();
  await expectStep(page, 'right-video');
}

/** Answers every question on the page, and stays on it. */
export async function answerQuestions(page: Page, replies: SideReplies = {}, earlier: MarkOutcome = 'same') {
  for (const scale of ['tenderness', 'swelling', 'pain'] as const) {
    await choice(question(page, scale), common.scale[replies[scale] ?? 0]).click();
  }
  if (replies.textureNote) await page.getByLabel(words.note.label).fill(replies.textureNote);
  for (const sign of ['discharge', 'skinChange', 'newLump', 'hotOrFever'] as const) {
    await choice(question(page, sign), replies[sign] ? common.yes : common.no).click();
  }
  const known = await choice(question(page, 'earlierMarks'), words.earlier.outcomes[earlier]).all();
  for (const outcome of known) await outcome.click();

  const carried = earlier === 'gone' ? 0 : known.length;
  const count = replies.lesionsReported ?? carried + (replies.marks?.length ?? (replies.newLump ? 1 : 0));
  await choice(question(page, 'lesionsReported'), String(count)).click();
}

/** Places marks until the counter shows none remaining, and stays on the map. */
export async function placeMarks(page: Page, side: Side, marks: MarkAnswer[] = []): Promise<void> {
  const cards = page.getByTestId(/^mark-card-/);
  const carried = await cards.count();
  const remaining = Number(/(\d) remaining/.exec(await checkStatus(page).innerText())?.[1]);
  for (let index = 0; index < remaining; index++) {
    const number = carried + index + 1;
    const mark: MarkAnswer = marks[index] ?? pointAt(side, 2 * number, 'near_edge');
    await tapMap(page, side, mark);
    await expect(cards).toHaveCount(number);
    if (mark.size) await page.getByLabel(`Size of mark ${number}`).fill(mark.size);
    if (mark.firstNoticed) await page.getByLabel(`Mark ${number} first noticed`).fill(mark.firstNoticed);
  }
}

/** From a side's video to the step after its map. */
export async function checkSide(page: Page, side: Side, replies: CheckReplies = {}): Promise<void> {
  const own = { ...replies.both, ...replies[side] };
  await nextStep(page, `${side}-questions`);
  await answerQuestions(page, own, replies.earlier);
  await nextStep(page, `${side}-map`);
  await placeMarks(page, side, own.marks);
  await nextStep(page, side === 'right' ? 'left-video' : 'review');
}

/** From the review to the report. Resolves to the check's id. */
export async function finishCheck(page: Page): Promise<string> {
  await button(page, words.finish).click();
  await expect(page).toHaveURL(/\/report\//);
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

/** A whole check, from "Start self-check" or the introduction to the report. Resolves to the check's id. */
export async function completeCheck(page: Page, replies: CheckReplies = {}): Promise<string> {
  await startCheck(page, replies.period);
  for (const side of SIDES) await checkSide(page, side, replies);
  return finishCheck(page);
}
