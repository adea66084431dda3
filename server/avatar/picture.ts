import type { Metadata } from 'sharp';

import { LIMITS } from '../../src/rules';
import { Refusal } from '../http/errors';
import type { AwaitTurn } from './turns';

/** Room for a 48-megapixel photo and a phone's widest panorama. */
const MOST_PIXELS = 70_000_000;

/** The most that a decoder may hold of one picture. */
const MOST_HELD_BYTES = 50e6;
/** About how many rows of a PNG are held while it shrinks, as measured. */
const PNG_ROWS_HELD = 1500;
const SMALL_PIXELS = 1024 ** 2;

const DECODERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

/** How HEIC, AVIF, GIF, TIFF, BMP and SVG begin. It only picks the message: their decoders are blocked. */
const OTHER_PICTURE = /^(.{4}ftyp(hei|hev|mif|msf|avi)|GIF8|II\*|MM.\*|BM|.*<svg)/s;

function unreadable(upload: Buffer): Refusal {
  return OTHER_PICTURE.test(upload.toString('latin1', 0, 512))
    ? new Refusal('unsupported_image', 'This kind of picture cannot be used. Send a JPEG, PNG or WebP.')
    : new Refusal('not_an_image', 'The file is not a picture, or it is damaged.');
}

type Sharp = (typeof import('sharp'))['default'];
let loading: Promise<Sharp> | undefined;

/**
 * On first use, since it takes more memory than the rest of the server. And only once: blocking is process-wide, so
 * doing it again would fail a picture that another thread is just opening.
 */
function loadSharp(): Promise<Sharp> {
  return (loading ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.concurrency(1);
    sharp.block({ operation: ['VipsForeignLoad'] });
    sharp.unblock({ operation: DECODERS });
    return sharp;
  }));
}

/** A plain JPEG shrinks as it is read. A progressive one, an interlaced PNG and a WebP may have to be held whole. */
function bytesHeld({ width, height, channels, depth, format, isProgressive, chromaSubsampling }: Metadata): number {
  if (format === 'jpeg') return isProgressive ? width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2) : 0;
  if (format === 'webp') return width * height * 4;
  const rows = Math.max(PNG_ROWS_HELD, isProgressive ? height : 0);
  return width * rows * channels * (depth === 'ushort' ? 2 : 1);
}

function checkSize(metadata: Metadata): void {
  if (metadata.width * metadata.height > MOST_PIXELS) {
    throw new Refusal('too_many_pixels', `The picture has more than ${MOST_PIXELS / 1e6} megapixels.`);
  }
  if (bytesHeld(metadata) > MOST_HELD_BYTES) {
    throw new Refusal(
      'too_many_pixels',
      'The picture has too many pixels for the way that it is saved. Send a smaller one.',
    );
  }
}

/** An upright square JPEG with no metadata, made from the upload's pixels alone. */
export async function toAvatar(upload: Buffer, awaitTurn: AwaitTurn): Promise<Buffer> {
  const sharp = await loadSharp();
  try {
    const metadata = await sharp(upload, { limitInputPixels: false }).metadata();
    checkSize(metadata);
    const { width, height } = metadata;
    if (width * height > SMALL_PIXELS) await awaitTurn();
    const short = Math.min(width, height);
    const centre = { left: (width - short) >> 1, top: (height - short) >> 1, width: short, height: short };
    const side = Math.min(LIMITS.avatarPixels, short);
    // Cut first and turned last, so that no step holds more pixels than it must.
    return await sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .extract(centre)
      .resize(side, side)
      .autoOrient()
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 85 })
      .timeout({ seconds: 10 })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(upload);
  }
}
