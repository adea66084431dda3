import { jpegUri } from './jpeg';

/**
 * React Native's FormData takes no bytes, only an address with a name and a type.
 * Both platforms read a `data:` address, so the picture never has to be written to a file.
 */
export const formFile = (jpeg: string): Blob =>
  ({ uri: jpegUri(jpeg), name: 'picture.jpg', type: 'image/jpeg' }) as unknown as Blob;
