import createConfig from '../../app.config';
import { expo } from '../../app.json';

function createConfigWithGroup(accessGroup) {
  process.env.EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP = accessGroup;
  return createConfig({ config: expo });
}

afterEach(() => delete process.env.EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP);

test('without an access group the configuration is app.json', () => {
  expect(createConfigWithGroup('')).toEqual(expo);
});

test("the app's private group precedes the shared one, so it is the default", () => {
  const { ios } = createConfigWithGroup('ABCDE12345.app.awning.shared');

  expect(ios.entitlements['keychain-access-groups']).toEqual([
    '$(AppIdentifierPrefix)app.awning.mobile',
    'ABCDE12345.app.awning.shared',
  ]);
});

test.each(['app.awning.shared', 'ABCDE12345.app.awning.mobile'])('%s is rejected', (group) => {
  expect(() => createConfigWithGroup(group)).toThrow(/EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP/);
});
