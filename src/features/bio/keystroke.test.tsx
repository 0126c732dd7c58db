import { screen } from '@testing-library/react-native';
import { addSampleContent } from '@/test/sampleContent';
import { createTestApp, enterText } from '@/test/testApp';

const mockRecordRender = jest.fn();

// Wraps each element that follows the editor's card in a Profiler, and records the screen's own renders.
jest.mock('@/components/DataScreen', () => {
  const { Children, Profiler } = require('react');
  const original = jest.requireActual('@/components/DataScreen');
  function DataScreen({ children, ...props }) {
    mockRecordRender('screen');
    const [editorCard, conflictSheet, ...otherContent] = Children.toArray(children);
    return (
      <original.DataScreen {...props}>
        <Profiler id="editor" onRender={mockRecordRender}>
          {editorCard}
          {conflictSheet}
        </Profiler>
        <Profiler id="otherContent" onRender={mockRecordRender}>
          {otherContent}
        </Profiler>
      </original.DataScreen>
    );
  }
  return { ...original, DataScreen };
});

test('a keystroke re-renders the editor only', async () => {
  const app = createTestApp();
  const profile = app.addProfile();
  addSampleContent(app.state, profile);
  await app.launch(`/profiles/${profile.id}/bio`);
  mockRecordRender.mockClear();

  for (const text of ['Fresh b', 'Fresh br', 'Fresh bre']) await enterText('Bio', text);

  expect(screen.getByText('Menu')).toBeOnTheScreen();
  expect(screen.getByText('9/300')).toBeOnTheScreen();
  expect(new Set(mockRecordRender.mock.calls.map(([id]) => id))).toEqual(new Set(['editor']));
});
