/** Photos made on the spot, and ways to tell from pixels what became of them. */
import sharp, { type Sharp } from 'sharp';

const COLOURS = {
  red: [230, 30, 30],
  green: [30, 200, 60],
  blue: [30, 60, 230],
  yellow: [240, 220, 30],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export type Colour = keyof typeof COLOURS;

/** Top left, top right, bottom left, bottom right. Every turn or mirroring gives another order. */
export const UPRIGHT: Colour[] = ['red', 'green', 'blue', 'yellow'];

const PLACE = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 0/1' };

/** Blocks of colour in reading order, stretched to a size. */
export function blocks(colours: Colour[], across: number, width: number, height: number): Sharp {
  const raw = { width: across, height: colours.length / across, channels: 3 as const };
  const pixels = Buffer.from(colours.flatMap((colour) => COLOURS[colour]));
  return sharp(pixels, { raw }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

export const plainPhoto = (colour: Colour): Promise<Buffer> => blocks([colour], 1, 800, 600).jpeg().toBuffer();

export const clearPicture = (): Promise<Buffer> => blocks(['black'], 1, 600, 600).ensureAlpha(0).png().toBuffer();

/** For each EXIF orientation, the order in which a camera stores the blocks of `UPRIGHT`. */
const STORED_ORDERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** A photo that shows as `UPRIGHT` only if its orientation is obeyed, and that says where it was taken. */
export function cameraPhoto(orientation = 1, width = 900, height = 1200): Promise<Buffer> {
  const stored = [...STORED_ORDERS[orientation - 1]!].map((index) => UPRIGHT[Number(index)]!);
  const picture = orientation > 4 ? blocks(stored, 2, height, width) : blocks(stored, 2, width, height);
  return picture
    .withExif({ IFD0: { Make: 'Test camera' }, IFD3: PLACE })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Seeded noise, the hardest thing for a JPEG. Coarse `grain` survives shrinking. */
export function noise(width: number, height: number, grain = 1): Sharp {
  const raw = { width: Math.round(width / grain), height: Math.round(height / grain), channels: 3 as const };
  let seed = 1;
  const pixels = new Uint8Array(raw.width * raw.height * 3).map(() =>
    (seed = (seed * 48271) % 2147483647) & 64 ? 255 : 0,
  );
  return sharp(pixels, { raw }).resize(width, height, { kernel: 'nearest' });
}

/** The nearest named colour in the middle of each quarter, in the order of `UPRIGHT`. */
export async function quartersOf(picture: Buffer): Promise<Colour[]> {
  const pixels = await sharp(picture).resize(10, 10, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [22, 27, 72, 77].map((at) => {
    const distance = (colour: Colour): number =>
      Math.hypot(...COLOURS[colour].map((value, channel) => value - pixels[at * 3 + channel]!));
    return (Object.keys(COLOURS) as Colour[]).sort((a, b) => distance(a) - distance(b))[0]!;
  });
}

export const allOver = (colour: Colour): Colour[] => [colour, colour, colour, colour];

/** The picture that the server holds for this token, or null. */
export async function storedPicture(serverUrl: string, token: string): Promise<Buffer | null> {
  const response = await fetch(`${serverUrl}/api/avatar`, { headers: { authorization: `Bearer ${token}` } });
  return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
}
