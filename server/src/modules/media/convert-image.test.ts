import sharp from 'sharp';
import { expect, test } from 'vitest';
import { convertImage } from './convert-image.ts';

const createImage = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const createNoiseImage = () =>
  sharp({
    create: {
      width: 200,
      height: 200,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

test.each(['jpeg', 'png', 'webp'] as const)('a %s becomes a 512 px square WebP', async (format) => {
  const file = await createImage(900, 300).toFormat(format).toBuffer();

  const metadata = await sharp(await convertImage(file)).metadata();

  expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 512 });
});

test('EXIF orientation is applied', async () => {
  const whiteHalf = await createImage(32, 64, 'white').png().toBuffer();
  const file = await createImage(64, 64, 'black')
    .composite([{ input: whiteHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const [topRightRed] = await sharp(await convertImage(file))
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(topRightRed).toBeGreaterThan(240);
});

test('metadata is removed', async () => {
  const file = await createImage(64, 64)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const { exif, icc } = await sharp(await convertImage(file)).metadata();

  expect({ exif, icc }).toEqual({ exif: undefined, icc: undefined });
});

test('transparency is kept', async () => {
  const file = await createImage(64, 64, 'transparent').png().toBuffer();

  expect((await sharp(await convertImage(file)).stats()).isOpaque).toBe(false);
});

test.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF', await createImage(8, 8).gif().toBuffer()],
  ['text', Buffer.from('Opening hours')],
  ['an empty file', Buffer.alloc(0)],
  ['a JPEG signature alone', Buffer.from('ffd8ff', 'hex')],
])('%s is image_unsupported', async (_, file) => {
  await expect(convertImage(file)).rejects.toMatchObject({ code: 'image_unsupported' });
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'a truncated %s is image_unsupported',
  async (format) => {
    const file = await createNoiseImage().toFormat(format).toBuffer();

    const conversion = convertImage(file.subarray(0, Math.floor(file.length / 2)));

    await expect(conversion).rejects.toMatchObject({ code: 'image_unsupported' });
  },
);

test('more than 50 megapixels is image_too_large', async () => {
  const file = await createImage(10_000, 5001).png({ compressionLevel: 1 }).toBuffer();

  await expect(convertImage(file)).rejects.toMatchObject({ code: 'image_too_large' });
});
