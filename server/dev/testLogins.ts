import type {SignInCodes} from '../src/modules/auth/signInCodes.ts';

export const DEMO_EMAIL = 'demo@pricelark.example';
export const EMPTY_EMAIL = 'empty@pricelark.example';

/** The two test logins accept any code. Every other address goes through `signInCodes`. */
export function addTestLogins(signInCodes: SignInCodes): SignInCodes {
  const isTestLogin = (email: string): boolean => email === DEMO_EMAIL || email === EMPTY_EMAIL;
  return {
    async sendCode(email, ipAddress) {
      if (!isTestLogin(email)) await signInCodes.sendCode(email, ipAddress);
    },
    consumeCode: async (email, code) => isTestLogin(email) || signInCodes.consumeCode(email, code),
  };
}
