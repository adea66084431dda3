/** The square that she is choosing, kept inside the photo whatever she does. */
import type { Photo, Size, Square } from '@/platform/photo';
import { LIMITS } from '@/rules';

const MOST_ZOOM = 4;
/** Leaves room for the form around it, under 100 kB. */
const MOST_BYTES = 95_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
/** The first is enough for nearly any photo; the rest are for grain and noise. */
const QUALITIES = [0.8, 0.6, 0.4, 0.25, 0.1];

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

export function centredSquare({ width, height }: Size): Square {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: (height - side) / 2, side };
}

/** `right` and `down` are shares of the square's side. */
export function moveSquare({ width, height }: Size, { x, y, side }: Square, right: number, down: number): Square {
  return { x: clamp(x + right * side, 0, width - side), y: clamp(y + down * side, 0, height - side), side };
}

/** Zooms in about the square's centre, or out for a factor under 1. */
export function zoomSquare(size: Size, square: Square, factor: number): Square {
  const widest = centredSquare(size).side;
  const side = clamp(square.side / factor, Math.max(1, widest / MOST_ZOOM), widest);
  const inset = (square.side - side) / 2;
  return moveSquare(size, { x: square.x + inset, y: square.y + inset, side }, 0, 0);
}

/** The picture that is kept and sent, as base64. A small photo is never enlarged. */
export async function cutPicture(photo: Photo, { x, y, side }: Square): Promise<string> {
  const whole = { x: Math.floor(x), y: Math.floor(y), side: Math.floor(side) };
  const pixels = Math.min(whole.side, LIMITS.avatarPixels);
  let picture = '';
  for (const quality of QUALITIES) {
    picture = await photo.cut(whole, pixels, quality);
    if (picture.length * BYTES_PER_BASE64_CHARACTER <= MOST_BYTES) break;
  }
  return picture;
}
