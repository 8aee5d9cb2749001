import {test as baseTest, expect} from '@playwright/test';
import {TOKENS_KEY} from '../../src/features/auth/Session';
import {KEYCHAIN_KEY_PREFIX} from '../../dev/device/stubState';
import type {ApiClient} from './ApiClient';
import {API_URL} from './environment';
import {StubDevice} from './StubDevice';
import {authenticateUser, createForwardedForHeader, type User} from './users';

/** Chromium logs this for each 4xx, 5xx and offline request, which the app is expected to handle. */
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;

interface Fixtures {
  /** Option: the body of POST /businesses for the `business` fixture. */
  businessFields: object;
  /** Option: console errors that do not fail the test. */
  expectedConsoleError: RegExp | null;
  /** A new user, who has no business unless the test also uses `business`, `api` or `signIn`. */
  user: User;
  business: {id: string; name: string; currency: string};
  /** Authorized as `user`, for `business`. */
  api: ApiClient;
  device: StubDevice;
  /** Opens the app with the tokens of `user`, who owns `business`. */
  signIn(): Promise<void>;
  /** Opens the app with the tokens of any user, or signed out. */
  openApp(user?: User): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  businessFields: [{}, {option: true}],
  expectedConsoleError: [null, {option: true}],

  page: async ({page, expectedConsoleError}, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const text = message.text();
      const isExpected = NETWORK_ERROR_PATTERN.test(text) || expectedConsoleError?.test(text);
      if (message.type() === 'error' && !isExpected) errors.push(text);
    });

    const forwardedForHeader = createForwardedForHeader();
    await page.route(`${API_URL}/auth/*`, route =>
      route.fallback({headers: {...route.request().headers(), ...forwardedForHeader}}),
    );
    // Any document of the preview's origin gives access to its localStorage before the app starts.
    await page.goto('/samples.json');
    await page.evaluate(apiUrl => sessionStorage.setItem('apiUrl', apiUrl), API_URL);

    await use(page);
    expect(errors, 'page errors and console errors').toEqual([]);
  },

  user: async ({}, use) => use(await authenticateUser()),

  business: async ({user, businessFields}, use) => {
    const defaultFields = {name: 'The Copper Pot', currency: 'GBP', timeZone: 'Europe/London'};
    await use(await user.api.post('/businesses', {...defaultFields, ...businessFields}));
  },

  api: ({user, business}, use) => use(user.api.withBusiness(business.id)),

  device: ({page}, use) => use(new StubDevice(page)),

  openApp: ({page}, use) =>
    use(async user => {
      if (user) {
        const entry = [KEYCHAIN_KEY_PREFIX + TOKENS_KEY, JSON.stringify(user.tokens)];
        await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
      }
      await page.goto('/');
    }),

  signIn: ({user, business: _business, openApp}, use) => use(() => openApp(user)),
});

export {expect};
