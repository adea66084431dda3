import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Metadata } from 'sharp';

import { LIMITS } from '../../src/rules';
import { Refusal } from '../http/errors';
import type { AwaitTurn } from './turns';

/** Room for a 48-megapixel photo and a phone's widest panorama. */
const MOST_PIXELS = 70_000_000;

/** The most that a decoder may hold of one picture. */
const MOST_HELD_BYTES = 75e6;
/** About how many rows of a PNG are held while it shrinks, as measured. */
const PNG_ROWS_HELD = 1500;
const SMALL_PIXELS = 1024 ** 2;

/** How HEIC, AVIF, GIF, TIFF, BMP and SVG begin. It only picks the message: their decoders are blocked. */
const OTHER_PICTURE = /^(.{4}ftyp(hei|hev|mif|msf|avi)|GIF8|II\*|MM.\*|BM|.*<svg)/s;

function unreadable(upload: Buffer): Refusal {
  return OTHER_PICTURE.test(upload.toString('latin1', 0, 512))
    ? new Refusal('unsupported_image', 'This kind of picture cannot be used. Send a JPEG, PNG or WebP.')
    : new Refusal('not_an_image', 'The file is not a picture, or it is damaged.');
}

/** A plain JPEG shrinks as it is read. A progressive one, an interlaced PNG and a WebP may have to be held whole. */
function bytesHeld({ width, height, channels, depth, format, isProgressive, chromaSubsampling }: Metadata): number {
  if (format === 'jpeg') return isProgressive ? width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2) : 0;
  if (format === 'webp') return width * height * 4;
  const rows = PNG_ROWS_HELD + (isProgressive ? height : 0);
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

/** Each of this process's threads would keep what a decoder had used there. A process that ends gives it all back. */
async function squareApart(upload: Buffer, side: number): Promise<Buffer> {
  const program = [join(__dirname, 'squareApart.js'), String(side)];
  const running = promisify(execFile)(process.execPath, program, { encoding: 'buffer', timeout: 30_000 });
  // If it ends before reading all, `running` rejects with the cause.
  running.child.stdin?.on('error', () => {}).end(upload);
  const { stdout } = await running;
  if (stdout.length === 0) throw unreadable(upload);
  return stdout;
}

export async function toAvatar(upload: Buffer, awaitTurn: AwaitTurn): Promise<Buffer> {
  // On first use, since it takes more memory than the rest of the server.
  const { measure, square } = await import('./square');
  const refuse = (): Promise<never> => Promise.reject(unreadable(upload));
  const metadata = await measure(upload).catch(refuse);
  checkSize(metadata);
  if (metadata.width * metadata.height <= SMALL_PIXELS) return square(upload, LIMITS.avatarPixels).catch(refuse);
  await awaitTurn();
  return squareApart(upload, LIMITS.avatarPixels);
}
