import { Paths } from 'expo-file-system';
import { provideErrorReporter } from '../errorReporter';
import { deleteTemporaryImages } from './temporaryImages';

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: jest.fn() } } }));

test('picked, cropped and shared images are deleted, and nothing else', () => {
  const names = new Set(['ImagePicker', 'ImageManipulator', 'rye-qr.png', 'sentry']);
  const entries = [...names].map((name) => ({ name, delete: () => names.delete(name) }));
  Paths.cache.list.mockReturnValue(entries);

  deleteTemporaryImages();

  expect([...names]).toEqual(['sentry']);
});

test('a file system error is reported instead of interrupting the log out', () => {
  const reporter = jest.fn();
  provideErrorReporter(reporter);
  Paths.cache.list.mockImplementation(() => {
    throw new Error('EIO');
  });

  deleteTemporaryImages();

  expect(reporter).toHaveBeenCalledTimes(1);
});
