import { LIMITS } from '../../src/rules';
import { Refusal } from '../http/errors';

/** Room for a 48-megapixel photo and a phone's widest panorama. */
const MOST_PIXELS = 70_000_000;

const DECODERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

/** How HEIC, AVIF, GIF, TIFF, BMP and SVG begin. It only picks the message: their decoders are blocked. */
const OTHER_PICTURE = /^(.{4}ftyp(hei|hev|mif|msf|avi)|GIF8|II\*|MM.\*|BM|.*<svg)/s;

function unreadable(upload: Buffer): Refusal {
  return OTHER_PICTURE.test(upload.toString('latin1', 0, 512))
    ? new Refusal('unsupported_image', 'This kind of picture cannot be used. Send a JPEG, PNG or WebP.')
    : new Refusal('not_an_image', 'The file is not a picture, or it is damaged.');
}

/** An upright square JPEG with no metadata, made from the upload's pixels alone. */
export async function toAvatar(upload: Buffer): Promise<Buffer> {
  // Loaded on first use, since it takes more memory than the rest of the server.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });

  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > MOST_PIXELS) {
      throw new Refusal('too_many_pixels', `The picture has more than ${MOST_PIXELS / 1e6} megapixels.`);
    }
    const side = Math.min(LIMITS.avatarPixels, width, height);
    return await sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(side, side)
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 85 })
      .timeout({ seconds: 10 })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(upload);
  }
}
