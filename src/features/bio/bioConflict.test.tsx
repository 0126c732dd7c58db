import { fireEvent, screen, within } from '@testing-library/react-native';
import { getField, openEditor, refetchQueries } from '@/test/bioEditor';
import { advanceTime, enterText, getButton, pressButton } from '@/test/testApp';

describe('a conflict', () => {
  async function createConflict() {
    const editor = await openEditor();
    await enterText('Bio', 'My draft');
    editor.saveOnOtherDevice('Other text');
    await refetchQueries();
    return editor;
  }

  test('does not arise when there is no draft', async () => {
    const { saveOnOtherDevice } = await openEditor();
    saveOnOtherDevice('Other text');

    await refetchQueries();

    expect(getField()).toHaveDisplayValue('Other text');
  });

  test('shows both texts', async () => {
    await createConflict();

    const sheet = within(screen.getByLabelText('Your bio changed elsewhere'));
    expect(sheet.getByText('My draft')).toBeOnTheScreen();
    expect(sheet.getByText('Other text')).toBeOnTheScreen();
  });

  test('waits for the editor while another screen is open', async () => {
    const { saveOnOtherDevice } = await openEditor();
    await enterText('Bio', 'My draft');
    await pressButton('Appearance');
    saveOnOtherDevice('Other text');

    await refetchQueries();

    expect(screen.queryByText('Your bio changed elsewhere')).not.toBeOnTheScreen();
  });

  test('with a database that was restored from a backup can be resolved', async () => {
    const { app, profile } = await openEditor();
    const backup = {
      profile: { ...profile },
      revisions: app.state.bioRevisionsByProfileId.get(profile.id),
    };
    await enterText('Bio', 'Second version');
    await pressButton('Save');
    Object.assign(profile, backup.profile);
    app.state.bioRevisionsByProfileId.set(profile.id, backup.revisions);

    await enterText('Bio', 'My draft');
    await pressButton('Save');
    await pressButton('Save my draft');

    expect(profile.bio).toBe('My draft');
    expect(screen.getByText('Saved and live')).toBeOnTheScreen();
  });

  test('keeps the draft when its sheet is closed', async () => {
    await createConflict();

    await pressButton('Close');
    await advanceTime(1000);

    expect(getField()).toHaveDisplayValue('My draft');
    expect(getButton('Compare')).toBeEnabled();
  });
});

describe('Undo brings the draft back after', () => {
  const replacements = {
    Discard: () => pressButton('Discard'),
    async Restore() {
      await pressButton('History');
      await pressButton('Restore');
    },
    async 'Keep the saved one'({ saveOnOtherDevice }) {
      saveOnOtherDevice('Other text');
      await pressButton('Save');
      await pressButton('Keep the saved one');
    },
  };

  test.each([
    ['Discard', 'Second version'],
    ['Restore', 'Fresh bread'],
    ['Keep the saved one', 'Other text'],
  ])('%s', async (replacementName, expectedText) => {
    const editor = await openEditor();
    await enterText('Bio', 'Second version');
    await pressButton('Save');
    await enterText('Bio', 'My draft');
    await replacements[replacementName](editor);
    await advanceTime(1000);
    expect(getField()).toHaveDisplayValue(expectedText);

    await fireEvent.press(getButton('Undo'));

    expect(getField()).toHaveDisplayValue('My draft');
  });
});

describe('Discard after a save without a response', () => {
  async function sendWithoutResponse(failedRequestPattern) {
    const editor = await openEditor();
    editor.app.failRequests(failedRequestPattern, 'ETIMEDOUT');
    await enterText('Bio', 'Sent text');
    await pressButton('Save');
    return editor;
  }

  test('shows "Saved and live" once the server confirms that nothing changed', async () => {
    await sendWithoutResponse(/PUT/);

    await pressButton('Discard');

    expect(screen.getByText('Saved and live')).toBeOnTheScreen();
  });

  test('keeps the old text as a draft when the save was applied', async () => {
    const { saveOnOtherDevice: applySave } = await sendWithoutResponse(/PUT/);
    applySave('Sent text');

    await pressButton('Discard');

    expect(getField()).toHaveDisplayValue('Fresh bread');
    expect(screen.getByText('Draft kept on this phone')).toBeOnTheScreen();
  });

  test('says that the save is unconfirmed while the server is unreachable', async () => {
    await sendWithoutResponse(/./);

    await pressButton('Discard');

    expect(screen.getByText('Last save not confirmed')).toBeOnTheScreen();
  });
});
