import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const RESIZED_IMAGE_URI = 'file:///cache/resized.png';

/**
 * The picker returns a photo of this size, and the manipulator saves it as `RESIZED_IMAGE_URI`.
 * The test file must call `jest.mock('expo-image-picker')`.
 */
export function mockPickedImage({ width = 4032, height = 3024 } = {}) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: RESIZED_IMAGE_URI })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  const launchPicker = jest
    .spyOn(ImagePicker, 'launchImageLibraryAsync')
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] });
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
  return { launchPicker, context, image };
}
