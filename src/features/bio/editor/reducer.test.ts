// Drives the reducer against a model of the server, with responses that are late or lost.
import * as fc from 'fast-check';
import { normalizeBio } from './measureBio';
import {
  createBioEditorState,
  hasConflict,
  hasUnconfirmedSave,
  hasUnsavedText,
  reduceBioEditor,
  selectDraft,
} from './reducer';

// Few distinct texts, so that sequences often return to an earlier one.
const textArbitrary = fc.constantFrom('', 'a', 'a ', 'b', 'c', 'c\r\n', 'd');
const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const singleDeviceSteps = [
  createStep('type', { text: textArbitrary }),
  createStep('save', { doesReachServer: fc.boolean() }),
  createStep('respond', { isLost: fc.boolean() }),
  createStep('discard'),
  createStep('restore', { text: textArbitrary.map(normalizeBio) }),
  createStep('undo'),
  createStep('confirm'),
  createStep('refetch', { staleness: fc.nat(2) }),
  createStep('restart', { staleness: fc.nat(2) }),
];
const USER_EDIT_TYPES = ['type', 'discard', 'restore', 'undo'];
const otherDeviceStep = createStep('saveOnOtherDevice', { text: textArbitrary.map(normalizeBio) });

function createSimulation() {
  const serverBios = ['a'];
  const getSavedBio = (staleness = 0) => {
    const bioVersion = Math.max(0, serverBios.length - 1 - staleness);
    return { bio: serverBios[bioVersion], bioVersion };
  };
  let state = createBioEditorState(getSavedBio(), undefined);
  let pendingResponse = null;
  const dispatch = (action) => (state = reduceBioEditor(state, action));

  function saveOnServer(sentText, baseVersion) {
    const isRepeated = sentText === getSavedBio().bio || sentText === serverBios[baseVersion + 1];
    if (!isRepeated && baseVersion !== getSavedBio().bioVersion) {
      return { type: 'saveConflicted', sentText, saved: getSavedBio() };
    }
    if (!isRepeated) serverBios.push(sentText);
    return { type: 'saveSucceeded', sentText, saved: getSavedBio() };
  }

  function sendText(sentText, doesReachServer) {
    const baseVersion = Math.max(state.baseVersion, state.saved.bioVersion);
    dispatch({ type: 'saveStarted', sentText, baseVersion });
    pendingResponse = doesReachServer
      ? saveOnServer(sentText, baseVersion)
      : { type: 'saveFailed' };
  }

  const stepHandlers = {
    type: ({ text }) => dispatch({ type: 'textTyped', text }),
    save: ({ doesReachServer }) =>
      pendingResponse ?? sendText(normalizeBio(state.text), doesReachServer),
    respond({ isLost }) {
      const response = pendingResponse;
      pendingResponse = null;
      if (response) dispatch(isLost ? { type: 'saveFailed' } : response);
      const isResent = response?.type === 'saveConflicted' && !isLost && !hasConflict(state);
      if (isResent) sendText(response.sentText, true);
    },
    discard: () => pendingResponse ?? dispatch({ type: 'draftDiscarded' }),
    restore: ({ text }) => dispatch({ type: 'draftReplaced', text }),
    undo: () => state.replacedDraft && dispatch({ type: 'replacementUndone' }),
    confirm: () => dispatch({ type: 'savedBioConfirmed', saved: getSavedBio() }),
    refetch: ({ staleness }) =>
      dispatch({ type: 'savedBioReceived', saved: getSavedBio(staleness) }),
    restart({ staleness }) {
      pendingResponse = null;
      state = createBioEditorState(
        getSavedBio(staleness),
        JSON.parse(JSON.stringify(selectDraft(state) ?? null)) ?? undefined,
      );
    },
    saveOnOtherDevice({ text }) {
      if (text !== getSavedBio().bio) serverBios.push(text);
    },
  };

  return { serverBios, getState: () => state, runStep: (step) => stepHandlers[step.type](step) };
}

function assertForSequences(stepArbitraries, assertSequence) {
  const sequenceArbitrary = fc.array(fc.oneof(...stepArbitraries), { maxLength: 40, size: 'max' });
  fc.assert(fc.property(sequenceArbitrary, assertSequence), { seed: 1, numRuns: 5000 });
}

test('typed text stays in the editor unless the server has saved it', () => {
  assertForSequences([...singleDeviceSteps, otherDeviceStep], (steps) => {
    const { serverBios, getState, runStep } = createSimulation();
    for (const step of steps) {
      const before = getState();
      runStep(step);
      if (USER_EDIT_TYPES.includes(step.type) || getState().text === before.text) continue;
      // Only a version from the draft's base onwards counts; an older equal text is a coincidence.
      expect(serverBios.slice(before.baseVersion)).toContain(normalizeBio(before.text));
    }
  });
});

test('text from another device is never overwritten before this device has received it', () => {
  assertForSequences([...singleDeviceSteps, otherDeviceStep], (steps) => {
    const { serverBios, getState, runStep } = createSimulation();
    for (const step of steps) {
      const before = getState();
      const versionCount = serverBios.length;
      runStep(step);
      if (step.type !== 'save' || serverBios.length === versionCount) continue;
      expect(Math.max(before.baseVersion, before.saved.bioVersion)).toBe(versionCount - 1);
    }
  });
});

test('after a refetch, the editor shows "saved" only for the text on the server', () => {
  assertForSequences([...singleDeviceSteps, otherDeviceStep], (steps) => {
    const { serverBios, getState, runStep } = createSimulation();

    for (const step of [...steps, { type: 'respond' }, { type: 'respond' }, { type: 'refetch' }])
      runStep(step);

    expect(hasUnsavedText(getState())).toBe(normalizeBio(getState().text) !== serverBios.at(-1));
  });
});

test('Undo returns the draft that Discard or Restore replaced', () => {
  assertForSequences([...singleDeviceSteps, otherDeviceStep], (steps) => {
    const { getState, runStep } = createSimulation();
    for (const step of [...steps, { type: 'type', text: 'typed' }]) runStep(step);

    for (const step of [{ type: 'discard' }, { type: 'restore', text: 'b' }, { type: 'undo' }])
      runStep(step);

    expect(getState().text).toBe('typed');
  });
});

// A restart with an outdated cache is excluded: the editor cannot know its own earlier saves.
const currentCacheSteps = [
  ...singleDeviceSteps.slice(0, -1),
  createStep('restart', { staleness: fc.constant(0) }),
];

test('on one device, "saved" is shown only for the text on the server, at every step', () => {
  assertForSequences(currentCacheSteps, (sequence) => {
    const { serverBios, getState, runStep } = createSimulation();
    for (const step of sequence) {
      runStep(step);
      const state = getState();
      if (state.request.status !== 'idle' || hasUnsavedText(state) || hasUnconfirmedSave(state))
        continue;
      expect(normalizeBio(state.text)).toBe(serverBios.at(-1));
    }
  });
});

test('a device never conflicts with its own saves', () => {
  assertForSequences(currentCacheSteps, (sequence) => {
    const { getState, runStep } = createSimulation();
    for (const step of sequence) {
      runStep(step);
      expect(hasConflict(getState())).toBe(false);
    }
  });
});
