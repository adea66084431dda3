/** What the phone's photo library and its browser twin have in common. */

import { palettes } from '@/theme';

/** What shows through a transparent picture, in either appearance. The server fills it in with the same. */
export const PICTURE_GROUND = palettes.light.card;

/** Room for a 64-megapixel photo and a phone's widest panorama. */
export const MOST_MEGAPIXELS = 70;

/** A third of the shorter side still fills a picture, and the longer side fits any phone's graphics memory. */
const WORKING_SIDES = { shorter: 1536, longer: 4096 };
export const PREVIEW_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** In a photo's pixels, from its top left corner. */
export interface Square {
  x: number;
  y: number;
  side: number;
}

/** An upright, reduced copy of the photo that she picked. It lives in memory only, and holds nothing but pixels. */
export interface Photo extends Size {
  /** All of it, encoded as base64. */
  preview: string;
  /** A square of it encoded likewise, `pixels` wide. */
  cut: (square: Square, pixels: number, quality: number) => Promise<string>;
}

type PhotoFault = 'denied' | 'unreadable' | 'heic' | 'tooManyPixels';

export class PhotoError extends Error {
  override name = 'PhotoError';

  constructor(readonly fault: PhotoFault) {
    super(fault);
  }
}

export function refuseAsUnreadable(): never {
  throw new PhotoError('unreadable');
}

/** Refuses before decoding, which is what would exhaust the memory. */
export function checkSize({ width, height }: Size): void {
  if (width * height > MOST_MEGAPIXELS * 1e6) throw new PhotoError('tooManyPixels');
}

export function workingSize({ width, height }: Size): Size {
  const { shorter, longer } = WORKING_SIDES;
  const scale = Math.min(1, shorter / Math.min(width, height), longer / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
