import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { sharePng, shareUrl } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test('a URL is shared in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const expectedField = Platform.OS === 'ios' ? 'url' : 'message';

  await shareUrl('https://awning.example/rye');

  expect(share).toHaveBeenCalledWith({ [expectedField]: 'https://awning.example/rye' });
});

test('a PNG is decoded into a cache file and shared from there', async () => {
  await sharePng('iVBORw==', 'rye-qr.png');

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('iVBORw==', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/rye-qr.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
