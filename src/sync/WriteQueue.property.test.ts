import axios, {AxiosError, type AxiosAdapter} from 'axios';
import fc from 'fast-check';
import {createStubDevice} from '../../dev/device/createStubDevice';
import {createTokens} from '../../jest/fixtures';
import type {FileStore, KeyValueStorage} from '../device/Device';
import {Session} from '../features/auth/Session';
import {createRequestSender} from '../services/httpClient';
import {createWriteQueue} from './createWriteQueue';
import {createWriteSender} from './sendWrite';

const USER_ID = 'user-1';
const RECORD_IDS = ['invoice-a', 'invoice-b'];
const FAULTS = ['none', 'lostRequest', 'lostResponse', 'timeout', 401, 408, 429, 500, 503] as const;
const MAX_BACKOFF_MS = 300_000;

type Fault = (typeof FAULTS)[number];
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.oneof(
  fc.record({type: fc.constant('scan' as const)}),
  fc.record({type: fc.constant('edit' as const), id: fc.constantFrom(...RECORD_IDS)}),
  fc.record({type: fc.constant('wait' as const), delayMs: fc.integer({min: 0, max: 5000})}),
  fc.record({type: fc.constant('connect' as const), isOnline: fc.boolean()}),
  fc.record({type: fc.constant('restart' as const)}),
);

function delay(delayMs: number) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Applies each idempotency key once, checks versions, and consumes one fault for each request. */
function createModelServer(faults: Fault[]) {
  const effects: string[] = [];
  const receivedPages: string[] = [];
  const versions = new Map(RECORD_IDS.map(id => [id, 1]));
  const replies = new Map<string, {fingerprint: string; data: object}>();

  function applyWrite(url: string, key: string, data: string | FormData): {status: number; data: object} {
    const fingerprint = data instanceof FormData ? String(data.get('id')) : data;
    const stored = replies.get(key);
    if (stored)
      return stored.fingerprint === fingerprint ? {status: 200, data: stored.data} : {status: 422, data: {}};

    let version = 1;
    if (data instanceof FormData) {
      effects.push(fingerprint);
      receivedPages.push(String(data.get('pages')));
    } else {
      const id = url.replace('/invoices/', '');
      const body = JSON.parse(data);
      if (body.version !== versions.get(id)) return {status: 409, data: {}};
      version = body.version + 1;
      versions.set(id, version);
      effects.push(body.number);
    }
    replies.set(key, {fingerprint, data: {version}});
    return {status: 200, data: {version}};
  }

  const adapter: AxiosAdapter = async config => {
    const isRefresh = config.url === '/auth/refresh';
    const fault = faults.shift() ?? 'none';
    await delay(20);
    if (fault === 'lostRequest') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    let reply: {status: number; data: object};
    if (typeof fault === 'number' && !(isRefresh && fault === 401)) reply = {status: fault, data: {}};
    else if (isRefresh) reply = {status: 200, data: createTokens(USER_ID)};
    else reply = applyWrite(config.url ?? '', config.headers['Idempotency-Key'], config.data);

    await delay(fault === 'timeout' ? 30_000 : 20);
    if (fault === 'timeout') throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    if (fault === 'lostResponse') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const response = {...reply, statusText: '', headers: {}, config};
    if (reply.status !== 200)
      throw new AxiosError('status', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
  return {adapter, effects, receivedPages};
}

async function runScenario(steps: Step[], faults: Fault[], killPoints: number[]) {
  const device = createStubDevice();
  const server = createModelServer([...faults]);
  const prematureDeletions: string[] = [];
  const expectedEffects: string[] = [];
  let ioCount = 0;
  let isOnline = true;

  /** One run of the app. A killed run never gets past its next storage, file or network call. */
  async function launchApp() {
    const run = {isAlive: true};
    async function performIo<Result>(operation: () => Promise<Result>): Promise<Result> {
      if (run.isAlive && killPoints.includes(++ioCount)) run.isAlive = false;
      return run.isAlive ? operation() : new Promise(() => {});
    }
    const storage: KeyValueStorage = {
      ...device.storage,
      setItem: (key, value) => performIo(() => device.storage.setItem(key, value)),
      removeItem: key => performIo(() => device.storage.removeItem(key)),
    };
    const fileStore: FileStore = {
      ...device.fileStore,
      appendToFormData: (...parameters) => performIo(() => device.fileStore.appendToFormData(...parameters)),
      deleteFile: file =>
        performIo(() => {
          if (!server.receivedPages.includes(file.relativePath)) prematureDeletions.push(file.relativePath);
          return device.fileStore.deleteFile(file);
        }),
    };

    const session = new Session(
      device.keychain,
      axios.create({adapter: config => performIo(() => server.adapter(config))}),
    );
    await session.signIn(createTokens(USER_ID));
    const sendWrite = createWriteSender(createRequestSender(session, USER_ID), fileStore);
    const queue = createWriteQueue({userId: USER_ID, storage, fileStore, sendWrite});
    await queue.load();
    queue.setOnline(isOnline);
    return Object.assign(run, {queue});
  }

  let app = await launchApp();
  async function advanceTime(delayMs: number) {
    await jest.advanceTimersByTimeAsync(delayMs);
    if (!app.isAlive) app = await launchApp();
  }

  for (const [index, step] of steps.entries()) {
    const name = `write-${index}-id`;
    const recordSuccess = () => expectedEffects.push(name);
    if (step.type === 'scan') {
      const page = await device.fileStore.storeFile({uri: '', name, mimeType: 'image/jpeg', byteCount: 1});
      const args = {body: {id: name}, pages: [page]};
      app.queue.enqueue({businessId: 'b', operation: 'uploadInvoice', args}).then(recordSuccess);
    }
    if (step.type === 'edit') {
      // The screen still holds the version that it first loaded.
      const args = {id: step.id, body: {version: 1, number: name}};
      app.queue.enqueue({businessId: 'b', operation: 'updateInvoice', args}).then(recordSuccess);
    }
    if (step.type === 'connect') app.queue.setOnline((isOnline = step.isOnline));
    if (step.type === 'restart') app.isAlive = false;
    await advanceTime(step.type === 'wait' ? step.delayMs : 0);
  }

  app.queue.setOnline((isOnline = true));
  for (let round = 0; round <= faults.length + killPoints.length; round++)
    await advanceTime(MAX_BACKOFF_MS * 2);
  return {
    effects: server.effects,
    expectedEffects,
    prematureDeletions,
    remainingWrites: app.queue.getSnapshot().writes,
  };
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick']}));
afterEach(() => jest.useRealTimers());

it('applies each accepted write exactly once and in order, and keeps each photo until the server has it', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
    fc.array(fc.constantFrom(...FAULTS), {maxLength: 20, size: 'max'}),
    fc.uniqueArray(fc.integer({min: 1, max: 60}), {maxLength: 6}),
    async (steps, faults, killPoints) => {
      const {effects, expectedEffects, prematureDeletions, remainingWrites} = await runScenario(
        steps,
        faults,
        killPoints,
      );

      expect(effects).toEqual(expectedEffects);
      expect(prematureDeletions).toEqual([]);
      expect(remainingWrites).toEqual([]);
    },
  );
  await fc.assert(
    property.afterEach(() => void jest.clearAllTimers()),
    {seed: 20270110, numRuns: 300},
  );
});
