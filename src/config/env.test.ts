import { parseEnvironment } from './env';

test.each(['https://awning.example', 'https://awning.example/', 'https://awning.example/api/v1'])(
  '%s yields the API URL',
  (EXPO_PUBLIC_API_URL) => {
    expect(parseEnvironment({ EXPO_PUBLIC_API_URL }).apiUrl).toBe('https://awning.example/api/v1');
  },
);

test.each([undefined, '', 'http://awning.example', 'awning.example'])(
  '%j is rejected by name',
  (EXPO_PUBLIC_API_URL) => {
    expect(() => parseEnvironment({ EXPO_PUBLIC_API_URL })).toThrow('EXPO_PUBLIC_API_URL');
  },
);
