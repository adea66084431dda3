/** A picture is held as base64 text, which the database stores and an image shows as it is. */

export const jpegUri = (jpeg: string): string => `data:image/jpeg;base64,${jpeg}`;

export function readJpeg(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
