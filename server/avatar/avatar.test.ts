import { request } from 'node:http';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { aForm, FORM_HEADERS, uploadAvatar } from '../testing/client';
import { describeEngines, useServer } from '../testing/suites';

const plain = (width, height, background: string | object = 'teal', channels: 3 | 4 = 3) =>
  sharp({ create: { width, height, channels, background } });

/** Upright, it is red and green above blue and yellow. */
const quadrants = () =>
  sharp(Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(600, 800, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();

/** How a camera stores that picture under each EXIF orientation: a mirroring, then a clockwise turn. */
const STORED_AS = [
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
] as const;

async function cornerColours(jpeg) {
  const pixels = await sharp(jpeg).resize(2, 2, { kernel: 'nearest' }).raw().toBuffer();
  return [...pixels].map((value) => (value > 127 ? 1 : 0)).join('');
}

async function storedBy(call, file) {
  expect((await uploadAvatar(call, file)).status).toBe(200);
  return (await call('GET /avatar')).bytes;
}

describe('the stored picture', () => {
  const server = useServer('SQLite');
  let call;
  beforeAll(async () => ({ call } = await server.member()));
  const stored = (file) => storedBy(call, file);

  test.each(STORED_AS)('orientation %i comes out upright', async (orientation, mirrored, turn) => {
    const flipped = await sharp(await quadrants())
      .flop(mirrored)
      .toBuffer();
    const turned = await sharp(flipped).rotate(turn).toBuffer();
    const jpeg = await stored(await sharp(turned).withMetadata({ orientation }).jpeg().toBuffer());
    expect(await cornerColours(jpeg)).toBe('100010001110');
    expect((await sharp(jpeg).metadata()).orientation).toBeUndefined();
  });

  test('no place, camera or trailing data survives', async () => {
    const exif = { IFD0: { Make: 'PlantedCamera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
    const photo = await plain(800, 600).withExif(exif).jpeg().toBuffer();
    expect(photo.includes('PlantedCamera')).toBe(true);

    const jpeg = await stored(Buffer.concat([photo, Buffer.from('PlantedTail')]));
    const { exif: kept, xmp, iptc, icc } = await sharp(jpeg).metadata();
    expect([kept, xmp, iptc, icc].filter(Boolean)).toEqual([]);
    expect(jpeg.includes('Planted')).toBe(false);
  });

  test.each([
    ['48 megapixels', () => plain(8064, 6048).jpeg({ optimiseCoding: false }), 512],
    ['a panorama', () => plain(9000, 700).jpeg(), 512],
    ['a tiny one', () => plain(1, 1).png(), 1],
    ['a WebP', () => plain(300, 200).webp(), 200],
  ])('%s becomes a square JPEG', async (_name, picture, side) => {
    const jpeg = await stored(await picture().toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: side, height: side });
  });

  test('good pictures that arrive together are never refused', async () => {
    const photo = await plain(16, 16).jpeg().toBuffer();
    const block = jest.spyOn(sharp, 'block');
    await Promise.all(
      Array.from({ length: 16 }, async () => {
        for (let sent = 0; sent < 5; sent++) expect((await uploadAvatar(call, photo)).status).toBe(200);
      }),
    );
    // The race is too rare for one run to be sure of meeting it.
    expect(block.mock.calls.length).toBeLessThanOrEqual(1);
  });

  test('a large upload that stalls holds back no small one, and no large one once it is dropped', async () => {
    const large = await plain(600, 600).png({ compressionLevel: 0 }).toBuffer();
    const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const stalled = request(`${address}/api/avatar`, {
      method: 'POST',
      headers: { ...FORM_HEADERS, authorization: `Bearer ${(await server.member()).token}` },
    }).on('error', () => {});
    await new Promise((resolve) => stalled.write(aForm(large).subarray(0, -1000), resolve));

    await stored(await plain(9, 9).png().toBuffer());
    const waiting = stored(large);
    stalled.destroy();
    expect(await sharp(await waiting).metadata()).toMatchObject({ width: 512 });
  });

  test('transparency becomes white', async () => {
    const clear = await plain(64, 64, { r: 0, g: 0, b: 0, alpha: 0 }, 4).png().toBuffer();
    expect(await cornerColours(await stored(clear))).toBe('1'.repeat(12));
  });
});

describeEngines((engine) => {
  const server = useServer(engine);
  let call;
  beforeAll(async () => ({ call } = await server.member()));

  test('a file that cannot be used names its cause, and the old picture stays', async () => {
    const photo = await sharp(await quadrants())
      .jpeg()
      .toBuffer();
    const before = await storedBy(call, photo);
    expect(await cornerColours(before)).toBe('100010001110');
    const claimingToBe = async (side, progressive) => {
      const png = await plain(8, 8).png({ progressive }).toBuffer();
      for (const offset of [16, 20]) png.writeUInt32BE(side, offset);
      png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
      return png;
    };

    const files = [
      ['not_an_image', Buffer.from('a shopping list')],
      ['not_an_image', Buffer.alloc(0)],
      ['not_an_image', photo.subarray(0, photo.length / 2)],
      ['not_an_image', (await plain(2000, 2000).png().toBuffer()).subarray(0, 9000)],
      ['unsupported_image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
      ['unsupported_image', await plain(8, 8).gif().toBuffer()],
      ['unsupported_image', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0')],
      ['too_many_pixels', await claimingToBe(30_000, false)],
      ['too_many_pixels', await claimingToBe(8000, true)],
      ['too_large', Buffer.alloc(10 * 1024 * 1024 + 1)],
      ['too_large', Buffer.alloc(11 * 1024 * 1024)],
    ] as const;
    for (const [error, file] of files) expect((await uploadAvatar(call, file)).body.error).toBe(error);
    expect((await uploadAvatar(call, photo, 'picture')).body.error).toBe('invalid_input');
    expect((await call('POST /avatar', {})).body.error).toBe('invalid_input');
    expect((await call('GET /avatar')).bytes).toEqual(before);
  });

  test('replacing changes the address and keeps one row, and removing keeps none', async () => {
    const upload = async (colour) =>
      (await uploadAvatar(call, await plain(9, 9, colour).png().toBuffer())).body.avatarUri;
    const [first, second] = [await upload('red'), await upload('blue')];
    expect(second).toMatch(/^\/api\/avatar\?v=[\w-]+$/);
    expect(second).not.toBe(first);
    expect((await call('GET /profile')).body.avatarUri).toBe(second);
    expect(await server.database.query('select version from avatars')).toHaveLength(1);

    expect((await call('DELETE /avatar', '')).status).toBe(204);
    expect((await call('GET /profile')).body.avatarUri).toBeNull();
    expect((await call('GET /avatar')).status).toBe(404);
    expect(await server.database.query('select version from avatars')).toEqual([]);
  });
});
