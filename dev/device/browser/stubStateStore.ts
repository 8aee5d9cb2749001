import {DEFAULT_STUB_STATE, STUB_STATE_STORAGE_KEY, type StubState, type StubStateStore} from '../stubState';

// Reads localStorage on every call, because the preview frame and Playwright write to it too.
function getState(): StubState {
  return {...DEFAULT_STUB_STATE, ...JSON.parse(localStorage.getItem(STUB_STATE_STORAGE_KEY) ?? '{}')};
}

export const stubStateStore: StubStateStore = {
  getState,
  setState: changes =>
    localStorage.setItem(STUB_STATE_STORAGE_KEY, JSON.stringify({...getState(), ...changes})),
};
