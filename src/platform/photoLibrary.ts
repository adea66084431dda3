import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { checkSize, PhotoError, PREVIEW_QUALITY, refuseAsUnreadable, workingSize, type Photo } from './photo';

const ANDROID_13 = 33;

async function mayOpenLibrary(): Promise<boolean> {
  // Older Android would answer for all of storage, which this app gives up and its picker does not need.
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13) return true;
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** Releasing by hand frees a large bitmap at once, and not at the next garbage collection. */
const render = (context: ImageManipulatorContext): Promise<ImageRef> =>
  context.renderAsync().finally(() => context.release());

/** Android's JPEG encoder turns transparency black, where iOS's turns it white. WebP keeps it. */
const formatFor = ({ mimeType }: ImagePickerAsset): SaveFormat =>
  Platform.OS === 'android' && mimeType !== 'image/jpeg' ? SaveFormat.WEBP : SaveFormat.JPEG;

async function encode(image: ImageRef, format: SaveFormat, quality: number): Promise<string> {
  const { uri, base64 } = await image.saveAsync({ format, compress: quality, base64: true });
  new File(uri).delete();
  return base64 ?? refuseAsUnreadable();
}

/** The manipulator turns a photo upright as it loads, so only then are its width and height certain. */
async function openPhoto(uri: string, format: SaveFormat): Promise<Photo> {
  const whole = await render(ImageManipulator.manipulate(uri)).catch(refuseAsUnreadable);
  const size = workingSize(whole);
  const working = await render(ImageManipulator.manipulate(whole).resize(size)).finally(() => whole.release());
  return {
    ...size,
    preview: await encode(working, format, PREVIEW_QUALITY),
    cut: async ({ x, y, side }, pixels, quality) => {
      const square = ImageManipulator.manipulate(working).crop({ originX: x, originY: y, width: side, height: side });
      return encode(await render(square.resize({ width: pixels, height: pixels })), format, quality);
    },
  };
}

/** Resolves to null when she cancels. */
export async function pickPhoto(): Promise<Photo | null> {
  if (!(await mayOpenLibrary())) throw new PhotoError('denied');
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // iOS would otherwise hand over a 10-bit HEIC as it is, which the manipulator cannot draw.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = picked.assets?.[0];
  if (!asset) return null;
  try {
    checkSize(asset);
    return await openPhoto(asset.uri, formatFor(asset));
  } finally {
    // The picker's copy in the cache still says where the photo was taken.
    new File(asset.uri).delete();
  }
}
