import {randomInt, randomUUID} from 'node:crypto';
import {ApiClient} from './ApiClient';
import {fetchMessages, waitForSignInCode} from './inbox';

export const DEMO_EMAIL = 'demo@pricelark.example';

export interface User {
  email: string;
  tokens: {accessToken: string; refreshToken: string};
  /** Authorized as this user, with no business selected. */
  api: ApiClient;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@pricelark.example`;
}

/** The dev server trusts this header from loopback, so each test has its own per-IP rate limit. */
export function createForwardedForHeader(): Record<string, string> {
  return {'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`};
}

/** Signs in through the API. A new address creates the user. */
export async function authenticateUser(email = createEmailAddress()): Promise<User> {
  const api = new ApiClient(createForwardedForHeader());
  const messageCount = (await fetchMessages(email)).length;
  await api.post('/auth/code', {email});
  const code = email === DEMO_EMAIL ? '000000' : await waitForSignInCode(email, messageCount + 1);
  const tokens = await api.post('/auth/verify', {email, code});
  return {email, tokens, api: api.withHeaders({Authorization: `Bearer ${tokens.accessToken}`})};
}
