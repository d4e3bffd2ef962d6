import * as ImagePicker from 'expo-image-picker';

import type { PickedPhoto } from '../../adapters';
import { nativePhotos } from '../nativePhotos';

const mockImage = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);

async function pickHeicPhoto(width: number, height: number) {
  const asset = { uri: 'file:///a.jpg', fileName: 'a.jpg', mimeType: 'image/heic', width, height };
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return (await nativePhotos.pickPhoto('library')) as PickedPhoto;
}

it('uploads a JPEG for a HEIC photo named a.jpg', async () => {
  const appendSpy = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  (await pickHeicPhoto(800, 600)).createFormData();

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(appendSpy).toHaveBeenCalledWith('file', {
    uri: 'file:///converted.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
])('resizes a photo of %d × %d with %j', async (width, height, expectedCalls) => {
  await pickHeicPhoto(width, height);

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('reports a cancelled pick', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickPhoto('library')).toBe('cancelled');
});

it('reports denied camera access', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ImagePicker.CameraPermissionResponse);

  expect(await nativePhotos.pickPhoto('camera')).toBe('denied');
});
