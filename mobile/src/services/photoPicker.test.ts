import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);

it('opens the library while the camera permission is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a' }],
  } as never);

  expect(await expoPhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///a',
  });
});

it('reports a denied camera permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports the storage permission that Android 9 refuses at camera launch as a denial', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});
