export const formFile = (jpeg: string): Blob =>
  new Blob([Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' });
