import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Page } from '@playwright/test';
import fastify from 'fastify';
import type { Member } from '../testing/api';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';
import { button, checkSide, choice, nextStep, startCheck } from './support/check';

const player = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => ({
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

test('the video plays with its captions, and she can pause, step, repeat and go on', async ({ page, member }) => {
  await openGuide(page, member);
  await expectPlayingPast(page, 0.3);
  expect((await player(page)).width).toBe(720);
  await skipTo(page, 7.5);
  await expect(heading(page, '2 of 10 · Look, arms up')).toBeVisible();

  await button(page, 'Pause').click();
  await button(page, 'Following chapter').click();
  await expect(page.getByText('Use your left hand on your right breast.')).toBeVisible();
  await expect.poll(() => player(page)).toMatchObject({ seconds: 14, paused: true });
  await skipTo(page, 19);
  await auditScreen(page);
  await shoot(page, 'guide');

  await button(page, 'Repeat').click();
  await expect.poll(() => seconds(page)).toBeLessThan(19);
  await expectPlayingPast(page, 14.2);
  await button(page, 'Previous chapter').click();
  await expect(heading(page, '2 of 10 · Look, arms up')).toBeVisible();

  await skipTo(page, 73);
  await button(page, 'Play again').click();
  await expect(heading(page, '1 of 10 · Look, arms down')).toBeVisible();
  await nextStep(page, 'right-questions');
  await expect(page.locator('video')).toHaveCount(0);
});

test('the video waits for the voice, which stops when she goes on', async ({ page, member }) => {
  // This browser has no voices, so the test ends each sentence itself.
  await page.addInitScript(() => {
    const voice = Object.assign(window, { sentence: null as SpeechSynthesisUtterance | null });
    speechSynthesis.speak = (sentence) => void (voice.sentence = sentence);
    speechSynthesis.cancel = () => void (voice.sentence = null);
  });
  const sentence = () => page.evaluate('window.sentence?.text');
  await openGuide(page, member);
  await expectPlayingPast(page, 0.1);
  await page.getByRole('switch', { name: 'Read aloud' }).click();
  await skipTo(page, 7);
  await expect.poll(() => player(page)).toMatchObject({ paused: true });
  expect(await sentence()).toMatch(/^Look, arms down\. Face a mirror/);

  await page.evaluate('window.sentence.onend()');
  await expect.poll(sentence).toMatch(/^Look, arms up/);
  await nextStep(page, 'right-questions');
  expect(await sentence()).toBeUndefined();
});

test('with reduced motion the video waits for Play, and her choice of text is remembered', async ({ page, api }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const profile = { periodStatus: 'menopause', rightSideState: 'flat' } as const;
  await openGuide(page, await api.createMember({ profile }));
  await expect.poll(() => player(page)).toMatchObject({ width: 720, paused: true, seconds: 0 });
  await button(page, 'Play').click();
  await expectPlayingPast(page, 0.1);

  await choice(page, 'Text').click();
  await page.reload();
  await expect(heading(page, '9 of 10 · Look at the skin')).toBeVisible();
  await expect(page.getByText('once periods stop')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'guide-text');
});

test('both videos and the pictures work offline once the app has loaded', async ({ page, member }) => {
  const fetched = new Set<string>();
  page.on('requestfinished', (request) => /assets\/(videos|steps)/.test(request.url()) && fetched.add(request.url()));
  await signIn(page, member, '/self-check');
  await expect.poll(() => fetched.size).toBe(22);
  await setOffline(page, true);

  await startCheck(page);
  await expectPlayingPast(page, 0.1);
  await checkSide(page, 'right');
  await expectPlayingPast(page, 0.1);
  await choice(page, 'Text').click();
  await expect(page.getByText('Use your right hand on your left breast.')).toBeVisible();
  const drawn = (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth === 600).length;
  await expect.poll(() => page.locator('img').evaluateAll(drawn)).toBe(10);
});

test('a published video replaces the bundled one, unless it fails to load', async ({ page, api, member }) => {
  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root: path.resolve('assets/videos') });
  const address = await host.listen({ host: '127.0.0.1', port: 0 });
  try {
    const chapters = [
      { startSeconds: 30, title: 'Feel', caption: 'Feel with care.' },
      { startSeconds: 0, title: 'Look', caption: 'Look with care.' },
    ];
    await api.admin('POST', '/videos', { side: 'right', title: 'Right', url: `${address}/right.mp4`, chapters });
    await api.admin('POST', '/videos', { side: 'left', title: 'Left', url: `${address}/missing.mp4`, chapters });

    await openGuide(page, member);
    await expect(page.getByText('Look with care.')).toBeVisible();
    await button(page, 'Following chapter').click();
    await expect(heading(page, '2 of 2 · Feel')).toBeVisible();
    await expectPlayingPast(page, 30.1);
    expect((await player(page)).source).toBe(`${address}/right.mp4`);

    const missing = page.waitForRequest(`${address}/missing.mp4`);
    await checkSide(page, 'right');
    await missing;
    await expect(heading(page, '1 of 10 · Look, arms down')).toBeVisible();
    await expectPlayingPast(page, 0.1);
  } finally {
    await host.close();
  }
});
