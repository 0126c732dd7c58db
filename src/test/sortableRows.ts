import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './testApp';

/** The pressable part of a `SortableList` row. */
export const getRow = (title) => screen.getByRole('button', { name: new RegExp(`^${title},`) });

export function listRowTitles() {
  return screen
    .getAllByRole('button')
    .filter(({ props }) => props.accessibilityActions)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
}

/** `actionName` is moveUp or moveDown. */
export async function moveRow(title, actionName) {
  await fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
