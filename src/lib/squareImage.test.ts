import { mockPickedImage } from '@/test/imagePicker';
import { pickSquareImage } from './squareImage';

jest.mock('expo-image-picker');

test.each([
  [4032, 3024, { originX: 504, originY: 0, width: 3024, height: 3024 }],
  [601, 900, { originX: 0, originY: 149, width: 601, height: 601 }],
])('a %i×%i image is cropped to its center square', async (width, height, expectedRectangle) => {
  const { context } = mockPickedImage({ width, height });

  await pickSquareImage();

  expect(context.crop).toHaveBeenCalledWith(expectedRectangle);
});

test('the result is a 512 px PNG', async () => {
  const { context, image } = mockPickedImage();

  await pickSquareImage();

  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});
