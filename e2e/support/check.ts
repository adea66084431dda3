import { expect, type Locator, type Page } from '@playwright/test';
import { check as words } from '../../src/i18n/en/check';
import { common } from '../../src/i18n/en/common';
import { cycle } from '../../src/i18n/en/cycle';
import {
  pointAt,
  SCALE_SYMPTOMS,
  SIDES,
  type CheckStep,
  type MarkOutcome,
  type RequiredQuestion,
  type Side,
  type Sign,
} from '../../src/rules';
import { signsMeantBy, type SideReport } from '../../testing/builders';
import { tapMap } from './map';

/** From 0 to 1 across the figure, as `pointAt` gives it. */
export interface MarkAnswer {
  x: number;
  y: number;
  /** As she types it, such as "12 mm". */
  size?: string;
  firstNoticed?: string;
}

/** `marks` are her new lumps. Any that the count still needs are placed for her. */
export interface SideReplies extends SideReport {
  marks?: MarkAnswer[];
  /** The size that she types for each earlier lump that has changed. */
  earlierSize?: string;
}

/** Anything left out is "none", earlier lumps have not changed, earlier signs have gone and a late period has not started. */
export interface CheckReplies extends Partial<Record<Side | 'both', SideReplies>> {
  earlier?: MarkOutcome;
  period?: 'notYet' | 'today' | 'yesterday';
}

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const question = (page: Page, name: RequiredQuestion | 'fluid') => page.getByTestId(`question-${name}`);
export const choice = (group: Page | Locator, name: string) => group.getByRole('radio', { name, exact: true });
export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
export const signTile = (page: Page, sign: Sign) => page.getByTestId(`sign-${sign}`);
export const markCard = (page: Page, number: number) => page.getByTestId(`mark-card-${number}`);
/** The line above Next: the counter, or what is missing. */
export const checkStatus = (page: Page) => page.getByTestId('check-status');

const stepTitle = (page: Page, step: CheckStep) => page.getByRole('heading', { level: 1, name: words.steps[step] });

export async function expectStep(page: Page, step: CheckStep): Promise<void> {
  await expect(stepTitle(page, step)).toBeVisible();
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
  if (await page.getByText(cycle.question.title).isVisible())
    await choice(page, cycle.question.answers[period]).click();
  await begin.click();
  await expectStep(page, 'right-video');
}

/** Answers every question on the page, and stays on it. */
export async function answerQuestions(page: Page, replies: SideReplies = {}, earlier: MarkOutcome = 'same') {
  await tick(page, words.signs.none).click();
  const lumps = await page.getByTestId('earlier-lump').all();
  for (const lump of lumps) await choice(lump, words.earlier.outcomes[earlier]).click();

  const carried = earlier === 'gone' ? 0 : lumps.length;
  const counted = replies.marks?.length ?? (replies.lesionsReported ?? carried) - carried;
  const signs = signsMeantBy({ ...replies, newLump: replies.newLump || counted > 0 });
  for (const card of await page.getByTestId(/^earlier-sign-/).all()) {
    const name = (await card.getAttribute('data-testid'))!.replace('earlier-sign-', '');
    await choice(card, words.earlier.signOutcomes[signs.some((sign) => sign === name) ? 'same' : 'gone']).click();
  }
  for (const sign of signs) if (await signTile(page, sign).isVisible()) await signTile(page, sign).click();
  if (signs.includes('lump')) await choice(question(page, 'newLumps'), String(Math.max(counted, 1))).click();
  const { colour, byItself } = replies.fluid ?? {};
  if (colour) await choice(page, words.fluid.colours[colour]).click();
  if (byItself !== undefined) await choice(page, words.fluid.byItself[`${byItself}`]).click();

  await tick(page, words.scales.none).click();
  for (const scale of SCALE_SYMPTOMS) {
    if (replies[scale]) await choice(question(page, scale), common.scale[replies[scale]]).click();
  }
  if (!replies.textureNote) return;
  await button(page, words.note.open).click();
  await page.getByLabel(words.note.label).fill(replies.textureNote);
}

export async function typeSize(card: Locator, size: string): Promise<void> {
  await choice(card, words.size.type).click();
  await card.getByLabel(/^Size of lump/).fill(size);
}

/** Places marks until the counter shows none remaining, and stays on the map. */
export async function placeMarks(page: Page, side: Side, marks: MarkAnswer[] = []): Promise<void> {
  const cards = page.getByTestId(/^mark-card-/);
  const carried = await cards.count();
  const remaining = Number(/(\d) remaining/.exec(await checkStatus(page).innerText())?.[1]);
  for (let index = 0; index < remaining; index++) {
    const count = carried + index + 1;
    const mark: MarkAnswer = marks[index] ?? pointAt(side, 2 * count, 'near_edge');
    await tapMap(page, side, mark);
    await expect(cards).toHaveCount(count);
    if (mark.size) await typeSize(cards.first(), mark.size);
    if (!mark.firstNoticed) continue;
    await button(cards.first(), words.map.noticed.open).click();
    await cards
      .first()
      .getByLabel(/first noticed$/)
      .first()
      .fill(mark.firstNoticed);
  }
}

/** From a side's video to the step after its questions and any map. */
export async function checkSide(page: Page, side: Side, replies: CheckReplies = {}): Promise<void> {
  const own = { ...replies.both, ...replies[side] };
  const after = side === 'right' ? 'left-video' : 'review';
  await nextStep(page, `${side}-questions`);
  await answerQuestions(page, own, replies.earlier);
  await button(page, common.next).click();
  await expect(stepTitle(page, `${side}-map`).or(stepTitle(page, after))).toBeVisible();
  if (await stepTitle(page, after).isVisible()) return;
  for (const card of await page.getByTestId(/^mark-card-/).all())
    if (own.earlierSize) await typeSize(card, own.earlierSize);
  await placeMarks(page, side, own.marks);
  await nextStep(page, after);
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

/** "I noticed something" for a first lump on a side, from Home and back. */
export async function noticeLump(page: Page, side: Side, mark: MarkAnswer = pointAt(side, 10, 'midway')) {
  await button(page, words.noticed.open).click();
  await choice(page, common.yourSide[side]).click();
  await signTile(page, 'lump').click();
  await button(page, common.next).click();
  await tapMap(page, side, mark);
  if (mark.size) await typeSize(page.getByTestId(/^mark-card-/), mark.size);
  await button(page, common.save).click();
  await expect(button(page, words.noticed.open)).toBeVisible();
}
