import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Page } from '@playwright/test';
import fastify from 'fastify';
import type { Member } from '../testing/api';
import { auditScreen, doubleTap, expect, setOffline, shoot, signIn, test } from './support';
import { atSize, withLargeText } from './support/appearance';
import { button, checkSide, choice, nextStep, startCheck } from './support/check';

const player = (page: Page) =>
  page
    .locator('video')
    .first()
    .evaluate((video: HTMLVideoElement) => ({
      seconds: video.currentTime,
      paused: video.paused,
      width: video.videoWidth,
      source: video.currentSrc,
    }));
const seconds = async (page: Page) => (await player(page)).seconds;
const expectPlayingPast = (page: Page, moment: number) => expect.poll(() => seconds(page)).toBeGreaterThan(moment);
const skipTo = (page: Page, moment: number) =>
  page.locator('video').evaluate((video: HTMLVideoElement, to) => void (video.currentTime = to), moment);
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

async function openGuide(page: Page, member: Member) {
  await signIn(page, member, '/self-check');
  await startCheck(page);
}

async function expectCaptionOnScreen(page: Page) {
  const seen = () => expect(page.getByTestId('guide-caption')).toBeInViewport({ ratio: 1 });
  await atSize(page, { width: 375, height: 667 }, () => withLargeText(page, seen));
}

test('the paced guide speaks, lights each region and never holds her back', async ({ page, member }) => {
  // This browser has no voices.
  await page.addInitScript(() => {
    const voice = Object.assign(window, { sentence: null as SpeechSynthesisUtterance | null });
    speechSynthesis.speak = (sentence) => void (voice.sentence = sentence);
    speechSynthesis.cancel = () => void (voice.sentence = null);
  });
  const sentence = () => page.evaluate('window.sentence?.text');
  await openGuide(page, member);
  await button(page, 'Pause').click();
  await expectCaptionOnScreen(page);
  await auditScreen(page);
  await shoot(page, 'guide-first');

  await button(page, 'Yes, read it aloud').click();
  await button(page, 'Play').click();
  await expect.poll(sentence).toMatch(/^Look in a mirror/);
  for (let pair = 0; pair < 2; pair++) await doubleTap(button(page, 'Following step'), 120);
  await expect(heading(page, '5 of 13 · Collarbone')).toBeVisible();
  await expect.poll(sentence).toMatch(/^Collarbone\. Circle along your right collarbone/);
  const pads = () => page.getByTestId('finger-pads').boundingBox();
  await expect.poll(pads).not.toEqual(await pads());
  await shoot(page, 'guide-paced');

  await nextStep(page, 'right-questions');
  expect(await sentence()).toBeUndefined();
});

test('offline, the short video and the text both work, and her choice is remembered', async ({ page, member }) => {
  const fetched = new Set<string>();
  page.on('requestfinished', (request) => /assets\/(videos|steps)/.test(request.url()) && fetched.add(request.url()));
  await openGuide(page, member);
  await expect.poll(() => fetched.size).toBe(22);
  await setOffline(page, true);

  await choice(page, 'Short video').click();
  await expectPlayingPast(page, 0.1);
  expect((await player(page)).width).toBe(720);
  await skipTo(page, 7.8);
  await expect(heading(page, '2 of 10 · Look, arms up')).toBeVisible();
  await button(page, 'Pause').click();
  await button(page, 'Following step').click();
  await expect(page.getByText('Use your left hand on your right breast.')).toBeVisible();
  await expect.poll(() => player(page)).toMatchObject({ seconds: 14, paused: true });
  await shoot(page, 'guide-video');
  await button(page, 'Repeat').click();
  await expectPlayingPast(page, 14.1);
  await skipTo(page, 73.8);
  await button(page, 'Play again').click();
  await expect(heading(page, '1 of 10 · Look, arms down')).toBeVisible();

  await checkSide(page, 'right');
  await expectPlayingPast(page, 0.1);
  await choice(page, 'Text').click();
  const drawn = (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth === 600).length;
  await expect.poll(() => page.locator('img').evaluateAll(drawn)).toBe(10);

  await setOffline(page, false);
  await page.reload();
  await expect(page.getByText('Use your right hand on your left breast.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'guide-text');
});

test('a published video replaces the bundled one, which plays while the other hangs', async ({ page, api, member }) => {
  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root: path.resolve('assets/videos') });
  host.get('/hangs.mp4', () => new Promise(() => undefined));
  const address = await host.listen({ host: '127.0.0.1', port: 0 });
  try {
    const chapters = [
      { startSeconds: 0, title: 'Look', caption: 'Look with care.' },
      { startSeconds: 30, title: 'Feel', caption: 'Feel with care.' },
    ];
    await api.admin('POST', '/videos', { side: 'right', title: 'Right', url: `${address}/right.mp4`, chapters });
    await api.admin('POST', '/videos', { side: 'left', title: 'Left', url: `${address}/hangs.mp4`, chapters });

    await openGuide(page, member);
    await choice(page, 'Short video').click();
    await expect(page.getByText('Look with care.')).toBeVisible();
    await button(page, 'Following step').click();
    await expect(heading(page, '2 of 2 · Feel')).toBeVisible();
    await expectPlayingPast(page, 30.1);
    expect((await player(page)).source).toBe(`${address}/right.mp4`);

    await checkSide(page, 'right');
    await expectPlayingPast(page, 0.1);
    await expect(heading(page, '1 of 10 · Look, arms down')).toBeVisible();
    await expect(page.locator('video[src$="hangs.mp4"]')).toHaveCount(1);
    await expectCaptionOnScreen(page);
  } finally {
    await host.close();
  }
});
