import type { Page } from '@playwright/test';
import { getButton } from './app';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A 12-megapixel JPEG of noise, which compresses to more than the upload limit. */
export async function createPhotoFile(page: Page): Promise<ImageFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const imageData = new ImageData(canvas.width, canvas.height);
    imageData.data.set(
      imageData.data.map((_, index) => (index % 4 === 3 ? 255 : Math.random() * 256)),
    );
    canvas.getContext('2d')?.putImageData(imageData, 0, 0);
    return canvas.toDataURL('image/jpeg');
  });
  return convertToImageFile(dataUrl, 'image/jpeg');
}

/** A landscape PNG of a ring on a transparent background. */
export async function createLogoFile(page: Page): Promise<ImageFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
    const context = Object.assign(canvas.getContext('2d')!, { lineWidth: 90, strokeStyle: 'peru' });
    context.arc(450, 300, 160, 0, 2 * Math.PI);
    context.stroke();
    return canvas.toDataURL('image/png');
  });
  return convertToImageFile(dataUrl, 'image/png');
}

function convertToImageFile(dataUrl: string, mimeType: string): ImageFile {
  const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
  return { name: mimeType.replace('/', '.'), mimeType, buffer: Buffer.from(base64, 'base64') };
}

/** Presses Choose image or Change, and answers the file dialog. */
export async function chooseImageFile(page: Page, file: ImageFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose image|Change)$/).click();
  await (await fileChooser).setFiles(file);
}

/** The size of the image at `url`, and the alpha value of its top left pixel. */
export async function inspectImage(page: Page, url: string) {
  const base64 = (await (await page.request.get(url)).body()).toString('base64');
  return page.evaluate(async (dataUrl) => {
    const bitmap = await createImageBitmap(await (await fetch(dataUrl)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const cornerAlpha = context.getImageData(0, 0, 1, 1).data[3];
    return { width: bitmap.width, height: bitmap.height, cornerAlpha };
  }, `data:;base64,${base64}`);
}
