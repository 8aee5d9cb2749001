import {act} from '@testing-library/react-native';
import {z} from 'zod';
import {createAccount} from '../../../jest/fixtures';
import {renderBusinessHook} from '../../../jest/renderBusinessHook';
import {StubServer} from '../../../jest/StubServer';
import {useDraftStore} from './useDrafts';

const NOTE_DRAFT = {name: 'note', version: 1, schema: z.object({text: z.string()})};

async function saveDrafts(...ids: string[]) {
  const {result, server, device, stop} = await renderBusinessHook(() => useDraftStore(NOTE_DRAFT));
  act(() => ids.forEach(id => result.current.saveDraft(id, {text: id})));
  await stop();
  return {server, device};
}

afterEach(() => jest.restoreAllMocks());

it('restores a draft after a restart', async () => {
  const {result} = await renderBusinessHook(() => useDraftStore(NOTE_DRAFT), await saveDrafts('a'));

  expect(result.current.loadDraft('a')).toEqual({text: 'a'});
});

it('restores the other drafts when one is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {server, device} = await saveDrafts('a', 'b');
  const key = (await device.storage.getAllKeys()).find(candidate => candidate.endsWith('/note/a'));
  await device.storage.setItem(String(key), '{');

  const {result} = await renderBusinessHook(() => useDraftStore(NOTE_DRAFT), {server, device});

  expect(['a', 'b'].map(result.current.loadDraft)).toEqual([undefined, {text: 'b'}]);
});

it('ignores a draft of another version', async () => {
  const nextVersion = {...NOTE_DRAFT, version: 2};

  const {result} = await renderBusinessHook(() => useDraftStore(nextVersion), await saveDrafts('a'));

  expect(result.current.loadDraft('a')).toBeUndefined();
});

it('hides a draft from a colleague on the same phone', async () => {
  const {server, device} = await saveDrafts('a');
  const colleagueServer = new StubServer(createAccount({businesses: server.account.businesses}));

  const {result} = await renderBusinessHook(() => useDraftStore(NOTE_DRAFT), {
    server: colleagueServer,
    device,
  });

  expect(result.current.loadDraft('a')).toBeUndefined();
});
