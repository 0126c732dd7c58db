import { act, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { appendFakeRevision } from '../../dev/fakeApi/routes/bio';
import { advanceTime, createTestApp } from './testApp';

export async function openEditor(fields = {}) {
  const app = createTestApp();
  const profile = app.addProfile({ bio: 'Fresh bread', ...fields });
  const editorPath = `/profiles/${profile.id}/bio`;
  await app.launch(editorPath);
  const saveOnOtherDevice = (bio) => appendFakeRevision(app.state, profile, bio, 'Pixel 9');
  return { app, profile, editorPath, saveOnOtherDevice };
}

export const getField = () => screen.getByLabelText('Bio');

export async function refetchQueries() {
  await act(() => void queryClient.invalidateQueries());
  await advanceTime();
}
