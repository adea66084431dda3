import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  allOver,
  blocks,
  cameraPhoto,
  clearPicture,
  noise,
  plainPhoto,
  quartersOf,
  storedPicture,
  UPRIGHT,
  type Colour,
} from '../testing/photos';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button } from './support/check';
import { chooseFile, watchUploads } from './support/picture';

const preview = (page: Page) => page.getByRole('img', { name: 'Your photo as it will look in its circle' });
const initials = (page: Page) => page.getByRole('img', { name: /^Your initials/ });
const openEditor = (page: Page) => button(page, /^(Add|Edit) picture/).click();

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
}

async function setPicture(page: Page, photo: Buffer, name?: string) {
  await openEditor(page);
  await chooseFile(page, photo, name);
  await save(page);
}

async function expectShown(page: Page, colours: Colour[]) {
  const avatar = page.getByRole('img', { name: 'Your picture' });
  await expect.poll(async () => quartersOf(await avatar.screenshot())).toEqual(colours);
}

async function expectStored(url: string, token: string, colours: Colour[] | null) {
  const stored = async () => storedPicture(url, token).then((picture) => picture && quartersOf(picture));
  await expect.poll(stored, { timeout: 20_000 }).toEqual(colours);
}

test('Home and a second device follow her picture as it changes', async ({ page, api, member, newDevice }) => {
  await signIn(page, member, '/profile');
  await expect(initials(page)).toHaveText('M');
  await openEditor(page);
  await auditScreen(page);
  await chooseFile(page, await cameraPhoto());
  await expect.poll(async () => quartersOf(await preview(page).screenshot())).toEqual(UPRIGHT);
  await auditScreen(page);
  await shoot(page, 'picture-crop');
  await save(page);
  await expectShown(page, UPRIGHT);
  await expectStored(api.url, member.token, UPRIGHT);

  const second = await newDevice();
  await signIn(second, member, '/profile');
  await expectShown(second, UPRIGHT);

  await setPicture(page, await plainPhoto('blue'));
  await expectStored(api.url, member.token, allOver('blue'));
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectShown(page, allOver('blue'));
  await second.reload();
  await expectShown(second, allOver('blue'));
  await setReachable(second, false);
  await second.reload();
  await expectShown(second, allOver('blue'));

  await page.getByRole('tab', { name: 'Profile' }).click();
  await openEditor(page);
  await shoot(page, 'picture');
  await button(page, 'Remove picture').click();
  await shoot(page, 'picture-remove');
  await button(page, 'Remove').click();
  await expect(initials(page)).toBeVisible();
  await expectStored(api.url, member.token, null);
  await setReachable(second, true);
  await second.reload();
  await expect(initials(second)).toBeVisible();
});

test('she chooses the square with the buttons alone, or by dragging', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await openEditor(page);
  await chooseFile(page, await cameraPhoto(6, 1200, 1200));
  await expect(button(page, 'Move photo left')).toBeDisabled();
  for (const name of ['Zoom in', 'Move photo left', 'Move photo down']) {
    while (await button(page, name).isEnabled()) await button(page, name).press('Enter');
  }
  expect(await quartersOf(await preview(page).screenshot())).toEqual(allOver('green'));
  await save(page);
  await expectStored(api.url, member.token, allOver('green'));

  await openEditor(page);
  await chooseFile(page, await blocks(['red', 'green', 'blue'], 3, 3000, 1000).jpeg().toBuffer());
  await preview(page).hover({ position: { x: 2, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(388, 200, { steps: 20 });
  await page.mouse.up();
  await save(page);
  await expectStored(api.url, member.token, allOver('red'));
});

test('cancelling, or a file that cannot be used, leaves her picture as it was', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await setPicture(page, await plainPhoto('green'));
  await openEditor(page);

  await chooseFile(page, null);
  await expect(button(page, 'Choose a photo')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const unusable = [
    ['notes.txt', Buffer.from('not a picture'), 'not a picture, or it is damaged'],
    ['photo.HEIC', Buffer.from('\0\0\0\x18ftypheic'), 'cannot open HEIC'],
    ['cut-short.jpg', (await cameraPhoto()).subarray(0, 3000), 'not a picture, or it is damaged'],
    ['huge.jpg', await blocks(['red'], 1, 9000, 8000).jpeg().toBuffer(), 'more than 70 megapixels'],
    ['empty.jpg', Buffer.alloc(0), 'not a picture, or it is damaged'],
  ] as const;
  for (const [name, file, cause] of unusable) {
    await chooseFile(page, file, name);
    await expect(page.getByRole('alert'), name).toContainText(cause);
  }
  await shoot(page, 'picture-unusable');

  await chooseFile(page, await plainPhoto('red'));
  await expect(preview(page)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard changes').click();
  await expect(button(page, 'Edit picture')).toBeVisible();
  await expectShown(page, allOver('green'));
  await expectStored(api.url, member.token, allOver('green'));
});

test('a picture chosen offline shows at once, outlasts a restart and uploads later', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await expect(initials(page)).toBeVisible();
  await setOffline(page, true);
  await setPicture(page, await plainPhoto('yellow'));
  await expectShown(page, allOver('yellow'));
  await expect(page.getByText('is sent when you are back online')).toBeVisible();

  await setReachable(page, false);
  await setOffline(page, false);
  await page.reload();
  await expectShown(page, allOver('yellow'));
  await expectStored(api.url, member.token, null);

  await setReachable(page, true);
  await expectStored(api.url, member.token, allOver('yellow'));
  await expect(page.getByText('is sent when you are back online')).toBeHidden();
});

test('a failed upload offers Retry, and a refused one brings back her old picture', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await page.route('**/api/avatar', (route) => route.fulfill({ status: 500, json: { error: 'server_error' } }));
  await setPicture(page, await plainPhoto('blue'));
  await expect(page.getByRole('alert')).toContainText('The server had a problem');
  await expectShown(page, allOver('blue'));
  await shoot(page, 'picture-failed');

  await page.unroute('**/api/avatar');
  await button(page, 'Retry').click();
  await expectStored(api.url, member.token, allOver('blue'));
  await expect(page.getByRole('alert')).toBeHidden();

  await page.route('**/api/avatar', (route) => route.fulfill({ status: 400, json: { error: 'not_an_image' } }));
  await setPicture(page, await plainPhoto('red'));
  await expect(page.getByRole('alert')).toContainText('not a picture, or it is damaged');
  await expectShown(page, allOver('blue'));
  await button(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('all eight EXIF orientations leave the device upright, with no place or camera', async ({ page, member }) => {
  const uploads = await watchUploads(page);
  await signIn(page, member, '/profile');
  for (let orientation = 1; orientation <= 8; orientation++) {
    const photo = await cameraPhoto(orientation);
    const original = await sharp(photo).metadata();
    expect(original.orientation).toBe(orientation);
    expect(original.exif?.includes('Test camera')).toBe(true);

    await setPicture(page, photo);
    await expect.poll(() => uploads.length).toBe(orientation);
    const upload = uploads.at(-1)!;
    expect(await quartersOf(upload), `orientation ${orientation}`).toEqual(UPRIGHT);
    const { format, width, height, exif, xmp, iptc } = await sharp(upload).metadata();
    expect({ format, width, height, exif, xmp, iptc }).toEqual({ format: 'jpeg', width: 512, height: 512 });
  }
});

test('huge, long, tiny, transparent and noisy photos all become a small square', async ({ page, member }) => {
  const uploads = await watchUploads(page);
  await signIn(page, member, '/profile');
  const photos = [
    ['48-megapixels.jpg', cameraPhoto(6, 6000, 8000), 512, UPRIGHT],
    ['panorama.jpg', blocks(['red', 'green', 'blue'], 3, 14_000, 2000).jpeg().toBuffer(), 512, allOver('green')],
    ['tiny.png', blocks(UPRIGHT, 2, 32, 32).png().toBuffer(), 32, UPRIGHT],
    ['one-pixel.png', blocks(['blue'], 1, 1, 1).png().toBuffer(), 1, allOver('blue')],
    ['transparent.png', clearPicture(), 512, allOver('white')],
    ['noise.png', noise(512, 512).png().toBuffer(), 512, null],
  ] as const;
  for (const [index, [name, photo, side, colours]] of photos.entries()) {
    await setPicture(page, await photo, name);
    await expect.poll(() => uploads.length).toBe(index + 1);
    const upload = uploads.at(-1)!;
    expect(await sharp(upload).metadata(), name).toMatchObject({ format: 'jpeg', width: side, height: side });
    expect(upload.length, name).toBeLessThan(100_000);
    if (colours) expect(await quartersOf(upload), name).toEqual(colours);
  }
});
