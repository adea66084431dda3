import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, phone, press, standIn } from '../../../testing/phone';
import { testOnBothPhones } from '../../../testing/phone/bothPhones';
import { imagePicker } from '../../../testing/phone/media';
import { cachedFiles, offerPhoto, sendFormsAsAPhone } from '../../../testing/phone/pictures';
import { allOver, cameraPhoto, clearPicture, quartersOf, storedPicture, UPRIGHT } from '../../../testing/photos';

async function openEditor() {
  const api = await standIn();
  const member = await api.createMember();
  const { native } = await launchApp({ member, path: '/profile' });
  sendFormsAsAPhone();
  await press('Add picture');
  return { api, member, native };
}

testOnBothPhones('with photo access denied she keeps her initials, and can open Settings', async () => {
  phone.answer = 'denied';
  offerPhoto(await cameraPhoto());
  const { native } = await openEditor();
  await press('Choose a photo');

  expect(await screen.findByText(/not allowed to open your photos/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your initials, M')).toBeOnTheScreen();
  await press('Open Settings');
  expect(native.Linking.openSettings).toHaveBeenCalled();

  phone.permissions.photos = 'granted';
  await press('Choose a photo');
  expect(await screen.findByLabelText(/as it will look in its circle/)).toBeOnTheScreen();
  expect(screen.queryByText(/not allowed/)).toBeNull();
});

testOnBothPhones('a picked photo is uploaded upright, leaves no file behind, and reaches a new phone', async () => {
  const { api, member, native } = await openEditor();
  if (Platform.OS === 'android') {
    // Android 12 refuses the storage permissions that the app has given up, yet its picker works.
    jest.spyOn(native.Platform, 'Version', 'get').mockReturnValue(31);
    phone.permissions.photos = 'denied';
  }
  offerPhoto(await cameraPhoto(6));
  await press('Choose a photo');
  await press('Zoom in');
  await press('Save');

  expect(await screen.findByLabelText('Your picture')).toBeOnTheScreen();
  await waitFor(async () => expect(await storedPicture(api.url, member.token)).not.toBeNull());
  expect(await quartersOf((await storedPicture(api.url, member.token))!)).toEqual(UPRIGHT);
  expect(cachedFiles()).toEqual([]);

  phone.keychain.clear();
  await launchApp({ member, path: '/profile' });
  expect(await screen.findByLabelText('Your picture')).toBeOnTheScreen();
});

testOnBothPhones('an unusable photo is refused with its cause, and a transparent one ends on white', async () => {
  const { api, member } = await openEditor();
  imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('The photo is not downloaded'));
  await press('Choose a photo');
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();

  offerPhoto(Buffer.from('not a picture'));
  await press('Choose a photo');
  expect(await screen.findByText(/not a picture, or it is damaged/)).toBeOnTheScreen();

  offerPhoto(await cameraPhoto(), { width: 16_320, height: 12_240 });
  await press('Choose a photo');
  expect(await screen.findByText(/more than 70 megapixels/)).toBeOnTheScreen();
  expect(cachedFiles()).toEqual([]);

  offerPhoto(await clearPicture(), { mimeType: 'image/png' });
  await press('Choose a photo');
  await press('Save');
  await waitFor(async () => expect(await storedPicture(api.url, member.token)).not.toBeNull());
  expect(await quartersOf((await storedPicture(api.url, member.token))!)).toEqual(allOver('white'));
});
