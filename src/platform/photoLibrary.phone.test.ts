import { offerPhoto } from '../../testing/phone/pictures';
import { cameraPhoto } from '../../testing/photos';
import { pickPhoto } from './photoLibrary';

test('an HDR photo from an iPhone opens', async () => {
  offerPhoto(await cameraPhoto(), { mimeType: 'image/heic', tenBit: true });
  await expect(pickPhoto()).resolves.toMatchObject({ preview: expect.stringMatching(/^\/9j\//) });
});
