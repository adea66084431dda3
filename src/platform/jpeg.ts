/** A picture is held as base64 text, which the database stores and an image shows as it is. */

/** "RIFF" in base64. */
const WEBP_START = 'UklGR';

/** A JPEG, unless Android made it from a file that may be transparent: see `photoLibrary`. */
export const pictureType = (picture: string): string => (picture.startsWith(WEBP_START) ? 'image/webp' : 'image/jpeg');

export const pictureUri = (picture: string): string => `data:${pictureType(picture)};base64,${picture}`;

export function readJpeg(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
