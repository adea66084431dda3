import { pictureType, pictureUri } from './jpeg';

/**
 * React Native's FormData takes no bytes, only an address with a name and a type.
 * Both platforms read a `data:` address, so the picture never has to be written to a file.
 */
export const formFile = (picture: string): Blob =>
  ({ uri: pictureUri(picture), name: 'picture', type: pictureType(picture) }) as unknown as Blob;
