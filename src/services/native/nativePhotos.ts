import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotosAdapter } from '../adapters';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** The picker returns HEIC on iOS whatever the file is named, so every photo is re-encoded. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}

function createFormData(uri: string): FormData {
  const formData = new FormData();
  // React Native streams a part of this shape from disk. The DOM types do not describe it.
  formData.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return formData;
}

export const nativePhotos: PhotosAdapter = {
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'denied';
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) {
      return 'cancelled';
    }
    const uri = await convertToJpeg(asset);
    return { uri, createFormData: () => createFormData(uri) };
  },
};
