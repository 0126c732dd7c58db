// Runs the library's JavaScript; only its native modules and its native view are mocked.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import '@/i18n';
import { DateTimePicker } from './DateTimePicker';

const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDateDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenTimeDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.useFakeTimers();

const INITIAL_DATE = new Date('2027-03-01T09:00:00Z');
const SELECTED_DAY = new Date('2027-03-05T09:00:00Z');
const SELECTED_DATE = new Date('2027-03-05T17:30:00Z');

async function openPicker() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  await render(
    <PaperProvider>
      <DateTimePicker isOpen title="Start" initialValue={INITIAL_DATE} {...callbacks} />
    </PaperProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  return callbacks;
}

if (Platform.OS === 'android') {
  beforeEach(() => {
    mockOpenDateDialog
      .mockReset()
      .mockResolvedValue({ action: 'dateSetAction', timestamp: +SELECTED_DAY });
    mockOpenTimeDialog
      .mockReset()
      .mockResolvedValue({ action: 'timeSetAction', timestamp: +SELECTED_DATE });
  });

  test('the time dialog opens on the selected day and gives the result', async () => {
    const { onSelect } = await openPicker();

    expect(mockOpenDateDialog.mock.calls).toMatchObject([[{ value: +INITIAL_DATE }]]);
    expect(mockOpenTimeDialog.mock.calls).toMatchObject([[{ value: +SELECTED_DAY }]]);
    expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('canceling the time dialog selects nothing', async () => {
    mockOpenTimeDialog.mockResolvedValue({ action: 'dismissedAction' });

    const { onSelect, onDismiss } = await openPicker();

    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open counts as dismissed', async () => {
    mockOpenDateDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    const { onDismiss } = await openPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  function changeNativeValue(date) {
    const [picker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
    return fireEvent(picker, 'change', { nativeEvent: { timestamp: +date } });
  }

  test('Done selects the value of the picker', async () => {
    const { onSelect } = await openPicker();
    await changeNativeValue(SELECTED_DATE);

    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('Close selects nothing', async () => {
    const { onSelect, onDismiss } = await openPicker();
    await changeNativeValue(SELECTED_DATE);

    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}
