/** Expo's picker never answers for a file that is not a picture, and its manipulator resizes in slow JavaScript. */
import {
  checkSize,
  PhotoError,
  PICTURE_GROUND,
  PREVIEW_QUALITY,
  refuseAsUnreadable,
  workingSize,
  type Photo,
  type Size,
} from './photo';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** An image element reads the size without decoding the pixels. */
function measure(file: File): Promise<Size> {
  const image = new Image();
  return new Promise<Size>((resolve, reject) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new PhotoError(/\.hei[cf]$/i.test(file.name) ? 'heic' : 'unreadable'));
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

function paint(
  size: Size,
  smoothing: ImageSmoothingQuality,
  draw: (context: CanvasRenderingContext2D) => void,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new PhotoError('unreadable');
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = PICTURE_GROUND;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = smoothing;
  draw(context);
  return canvas;
}

const toJpeg = (canvas: HTMLCanvasElement, quality: number): string =>
  canvas.toDataURL('image/jpeg', quality).replace(/^[^,]*,/, '');

/** Resolves to null when she cancels. */
export async function pickPhoto(): Promise<Photo | null> {
  const file = await chooseFile();
  if (!file) return null;
  checkSize(await measure(file));

  const whole = await createImageBitmap(file).catch(refuseAsUnreadable);
  const size = workingSize(whole);
  // The quick filter is enough for halving, and takes half the time.
  const smoothing = size.width * 2 >= whole.width ? 'low' : 'high';
  const working = paint(size, smoothing, (context) => context.drawImage(whole, 0, 0, size.width, size.height));
  whole.close();
  return {
    ...size,
    preview: toJpeg(working, PREVIEW_QUALITY),
    cut: async ({ x, y, side }, pixels, quality) => {
      const square = paint({ width: pixels, height: pixels }, 'high', (context) =>
        context.drawImage(working, x, y, side, side, 0, 0, pixels, pixels),
      );
      return toJpeg(square, quality);
    },
  };
}
