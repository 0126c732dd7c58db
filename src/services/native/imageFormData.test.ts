import { createImageFormData } from './imageFormData';

// Jest's global is Node's FormData; a phone has React Native's.
beforeAll(() => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});

test('the file part has the file name and type that Android and the server require', async () => {
  const formData = await createImageFormData('file:///cache/resized.png', 'image/png');

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///cache/resized.png',
      headers: {
        'content-disposition': expect.stringContaining('name="file"; filename="image"'),
        'content-type': 'image/png',
      },
    },
  ]);
});
