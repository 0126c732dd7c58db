import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { limits } from '@/api';

export const SQUARE_IMAGE_MIME_TYPE = 'image/png';

/** Crops the center square and resizes it. PNG keeps transparency, and the server reads no HEIC. */
async function convertToSquarePng(uri: string): Promise<string> {
  // The picker may report a size of 0, so the size comes from the decoded image.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const sideLength = Math.min(original.width, original.height);
  const square = await context
    .crop({
      originX: Math.floor((original.width - sideLength) / 2),
      originY: Math.floor((original.height - sideLength) / 2),
      width: sideLength,
      height: sideLength,
    })
    .resize({ width: limits.imageSizePixels, height: limits.imageSizePixels })
    .renderAsync();
  const savedImage = await square.saveAsync({ format: SaveFormat.PNG });
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const nativeObject of [context, original, square]) nativeObject.release();
  return savedImage.uri;
}

/** Returns the URI of a local file that is ready to upload, or null if the user cancels. */
export async function pickSquareImage(): Promise<string | null> {
  // The system picker needs no media library permission on either platform.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0] ? convertToSquarePng(assets[0].uri) : null;
}
