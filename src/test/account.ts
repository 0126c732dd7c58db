import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';
import { createFakeSession } from '../../dev/fakeApi/routes/auth';
import { advanceTime, OWNER_EMAIL, pressButton } from './testApp';

/** Another of the platform's apps signs in on the device of `app`, and registers it. */
export async function addSecondApp(app) {
  const { deviceToken } = app;
  createFakeSession(app.state, { email: OWNER_EMAIL, appId: 'invoices', deviceToken });
  await app.services.deviceAccountStore.write({ deviceToken });
}

export async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** iOS shows the system action sheet; Android draws one in React. */
export async function selectLogOutOption(optionName) {
  if (Platform.OS === 'ios') {
    const showSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
    await pressButton('Log out');
    const [{ options, disabledButtonIndices }, selectOption] = showSheet.mock.lastCall;
    const index = options.indexOf(optionName);
    if (!disabledButtonIndices.includes(index)) await act(() => void selectOption(index));
  } else {
    await pressButton('Log out');
    await advanceTime(500);
    await pressButton(optionName);
  }
  await advanceTime(500);
}
