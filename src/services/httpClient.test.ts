import axios from 'axios';
import {createStubDevice} from '../../dev/device/createStubDevice';
import {createAccount, createTokens} from '../../jest/fixtures';
import {StubProblem, StubServer} from '../../jest/StubServer';
import {Session, TOKENS_KEY} from '../features/auth/Session';
import {isTransientError} from './apiError';
import {createRequestSender, UPLOAD_IDLE_TIMEOUT_MS} from './httpClient';

const UNAUTHENTICATED = new StubProblem(401, 'unauthenticated');

async function createTestContext({expiresInSeconds = 900} = {}) {
  const {keychain} = createStubDevice();
  const server = new StubServer();
  const userId = server.account.user.id;
  const tokens = createTokens(userId, {expiresInSeconds});
  const session = new Session(keychain, axios.create({adapter: server.adapter}));
  await session.signIn(tokens);
  const sendRequest = createRequestSender(session, userId);
  return {keychain, server, session, tokens, sendRequest, fetchAccount: () => sendRequest({url: '/me'})};
}

it('refreshes once for concurrent requests with an expired token', async () => {
  const {server, fetchAccount} = await createTestContext({expiresInSeconds: -1});

  await Promise.all([fetchAccount(), fetchAccount(), fetchAccount()]);

  expect(server.getRequests('refreshTokens')).toHaveLength(1);
});

it('repeats a request with a new token after a 401', async () => {
  const {server, tokens, fetchAccount} = await createTestContext();
  server.on('getAccount', ({accessToken}) =>
    accessToken === tokens.accessToken ? UNAUTHENTICATED : server.account,
  );

  expect(await fetchAccount()).toEqual({data: server.account});
});

it('saves refreshed tokens before using them', async () => {
  const {keychain, server, fetchAccount} = await createTestContext({expiresInSeconds: -1});
  let secretDuringRequest = null;
  server.on('getAccount', async () => {
    secretDuringRequest = await keychain.getSecret(TOKENS_KEY);
    return server.account;
  });

  await fetchAccount();

  expect(secretDuringRequest).toContain(server.getRequests('getAccount')[0].accessToken);
});

it('signs out when the refresh gets a 401', async () => {
  const {server, session, fetchAccount} = await createTestContext({expiresInSeconds: -1});
  server.on('refreshTokens', new StubProblem(401, 'invalid_refresh_token'));

  await fetchAccount();

  expect(session.getState()).toEqual({status: 'signedOut', reason: 'expired'});
});

it.each([
  ['another request keeps getting 401', 'getAccount', UNAUTHENTICATED],
  ['the refresh gets a 503', 'refreshTokens', new StubProblem(503, 'database_unavailable')],
] as const)('stays signed in when %s', async (_title, operation, problem) => {
  const {server, session, fetchAccount} = await createTestContext({expiresInSeconds: -1});
  server.on(operation, problem);

  await fetchAccount();

  expect(session.getState().status).toBe('signedIn');
});

it("sends nothing with the next user's token", async () => {
  const {server, session, fetchAccount} = await createTestContext();
  await session.signIn(createTokens(createAccount().user.id));

  await fetchAccount();

  expect(server.getRequests('getAccount')).toEqual([]);
});

it('stores no tokens from a refresh that ends after sign-out', async () => {
  const {keychain, server, session, fetchAccount} = await createTestContext({expiresInSeconds: -1});
  server.on('refreshTokens', async () => {
    await session.signOut();
    return createTokens(server.account.user.id);
  });

  await fetchAccount();

  expect(await keychain.getSecret(TOKENS_KEY)).toBeNull();
});

it('retries later when the keychain cannot store refreshed tokens', async () => {
  const {keychain, fetchAccount} = await createTestContext({expiresInSeconds: -1});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(keychain, 'setSecret').mockRejectedValue(new Error('errSecInteractionNotAllowed'));

  const {error} = await fetchAccount();

  expect(isTransientError(error)).toBe(true);
});

it('retries later when a proxy answers 200 with an HTML page', async () => {
  const {session, fetchAccount} = await createTestContext();
  session.publicClient.defaults.adapter = async () => ({
    status: 200,
    headers: {},
    data: '<h1>Maintenance</h1>',
  });

  const {error} = await fetchAccount();

  expect(isTransientError(error)).toBe(true);
});

describe('an upload', () => {
  async function sendUploadWithProgress(intervalMs: number) {
    const {session, sendRequest} = await createTestContext();
    session.publicClient.defaults.adapter = async ({onUploadProgress}) => {
      for (let index = 0; index < 10; index++) {
        await jest.advanceTimersByTimeAsync(intervalMs);
        onUploadProgress({});
      }
      return {status: 201, headers: {}, data: '{}'};
    };
    return sendRequest({url: '/invoices', method: 'POST', body: new FormData()});
  }

  beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick']}));
  afterEach(() => jest.useRealTimers());

  it('continues for as long as it makes progress', async () => {
    expect(await sendUploadWithProgress(UPLOAD_IDLE_TIMEOUT_MS - 1)).toEqual({data: {}});
  });

  it('fails after the idle timeout', async () => {
    expect(await sendUploadWithProgress(UPLOAD_IDLE_TIMEOUT_MS)).toMatchObject({
      error: {code: 'network_error'},
    });
  });
});
