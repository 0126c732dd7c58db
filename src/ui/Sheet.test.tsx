import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import '@/i18n';
import { sizes, spacing } from '@/theme';
import { Sheet } from './Sheet';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.useFakeTimers();

const KEYBOARD_HEIGHT = 260;

async function renderSheet(props) {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );
  await render(<Sheet isOpen title="Country" onClose={jest.fn()} {...props} />, {
    wrapper: PaperProvider,
  });
}

test('a sheet opens at the bottom while the keyboard is still closing', async () => {
  await renderSheet();

  expect(screen.getByLabelText('Country')).toHaveStyle({ marginBottom: spacing.sm });
});

test('a full-height sheet ends above the keyboard', async () => {
  await renderSheet({ isFullHeight: true });

  expect(screen.getByLabelText('Country')).toHaveStyle({
    marginBottom: KEYBOARD_HEIGHT + spacing.sm,
  });
});

test('on a tablet the sheet is centered at the content width', async () => {
  Dimensions.set({ window: { width: 1024, height: 1366, scale: 2, fontScale: 1 } });

  await renderSheet();

  const outerViewId = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface';
  expect(screen.getByTestId(outerViewId)).toHaveStyle({
    width: sizes.contentMaxWidth,
    alignSelf: 'center',
  });
});
