import { View } from 'react-native';

function createMemoryStore() {
  let storedValue = null;
  return {
    read: async () => storedValue,
    write: async (value) => void (storedValue = value),
    remove: async () => void (storedValue = null),
  };
}

/** The pickers and the web view render a bare View with their props, for `fireEvent` to call. */
export function createTestServices(fakeApi) {
  return {
    sessionStore: createMemoryStore(),
    deviceAccountStore: createMemoryStore(),
    subscribeToConnectivity: fakeApi.subscribeToConnectivity,
    DateTimePicker: (props) => props.isOpen && <View testID="date-time-picker" {...props} />,
    HtmlView: (props) => <View testID="html-view" {...props} />,
    shareUrl: jest.fn(async () => {}),
    sharePng: jest.fn(async () => {}),
    deleteTemporaryImages: jest.fn(),
    createImageFormData: jest.fn(async (uri) => ({ uri })),
  };
}
