import { addSampleContent } from './sampleContent';
import { createTestApp } from './testApp';

export async function openPrivacy(locationFields = {}) {
  const app = createTestApp();
  const profile = app.addProfile();
  addSampleContent(app.state, profile);
  const location = Object.assign(app.state.locations[0], { showPublic: false }, locationFields);
  await app.launch(`/profiles/${profile.id}/privacy`);
  return { app, location };
}
