/** The native side of a picture: sharp for the manipulator, and React Native's own FormData. */
import { Platform } from 'react-native';
import sharp, { type Sharp } from 'sharp';
import { CACHE } from './documents';
import { phone } from './state';

let filesMade = 0;

function cacheFile(bytes: Buffer): string {
  const uri = `${CACHE}/ImageManipulator/${filesMade++}.jpg`;
  phone.files.set(uri, bytes);
  return uri;
}

export const cachedFiles = (): string[] => [...phone.files.keys()];

/** The picker answers with a copy of this in the cache. */
export function offerPhoto(bytes: Buffer, facts: typeof phone.photo = {}): void {
  phone.photo = { bytes, width: 900, height: 1200, mimeType: 'image/jpeg', ...facts };
}

function manipulate(source: string | { bytes: Buffer }) {
  let bitmap = (async () =>
    typeof source === 'string' ? sharp(phone.files.get(source)).autoOrient().png().toBuffer() : source.bytes)();
  function transform(step: (picture: Sharp) => Sharp) {
    bitmap = bitmap.then((bytes) => step(sharp(bytes)).toBuffer());
    return context;
  }
  const context = {
    resize: (size: object) => transform((picture) => picture.resize({ ...size, fit: 'fill' })),
    crop: ({
      originX: left,
      originY: top,
      width,
      height,
    }: Record<'originX' | 'originY' | 'width' | 'height', number>) =>
      transform((picture) => picture.extract({ left, top, width, height })),
    release() {},
    async renderAsync() {
      // iOS draws every photo into a context of its own depth, and has none of 10 bits.
      if (Platform.OS === 'ios' && String(source).endsWith('ten-bit')) throw new Error('Image context has been lost');
      const bytes = await bitmap;
      const { width, height } = await sharp(bytes).metadata();
      async function saveAsync({ format, compress }: { format: 'jpeg' | 'webp'; compress: number }) {
        const background = Platform.OS === 'android' ? 'black' : 'white';
        const picture = format === 'jpeg' ? sharp(bytes).flatten({ background }) : sharp(bytes);
        const file = await picture.toFormat(format, { quality: compress * 100 }).toBuffer();
        return { uri: cacheFile(file), base64: file.toString('base64') };
      }
      return { bytes, width, height, saveAsync, release() {} };
    },
  };
  return context;
}

class PhoneFileReader {
  result = '';
  onload?: () => void;
  async readAsDataURL(blob: Blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload?.();
  }
}

jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const NodeFormData = FormData;
const PhoneFormData = require('react-native/Libraries/Network/FormData').default;
Object.assign(globalThis, { FormData: PhoneFormData, FileReader: PhoneFileReader });

/** Call it after a launch. As on a phone, a form's file is read from its `uri`, and needs a type. */
export function sendFormsAsAPhone(): void {
  const send = fetch;
  globalThis.fetch = (address, request) => {
    if (!(request?.body instanceof PhoneFormData)) return send(address, request);
    const body = new NodeFormData();
    for (const { fieldName, uri, name, type } of (request!.body as typeof PhoneFormData).getParts()) {
      if (!type) throw new TypeError('Binary FormData part needs a content-type header.');
      body.append(fieldName, new Blob([Buffer.from(uri.split(',')[1], 'base64')], { type }), name);
    }
    return send(address, { ...request, body });
  };
}
