import axios, {isAxiosError, type AxiosInstance} from 'axios';
import {jwtDecode} from 'jwt-decode';
import {z} from 'zod';
import type {Keychain, Unsubscribe} from '../../device/Device';
import {logError} from '../../utils/logError';

export const TOKENS_KEY = 'tokens';
/** An access token this close to its expiry is refreshed before use. */
const EXPIRY_MARGIN_MS = 30_000;

const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
const claimsSchema = z.object({sub: z.string(), exp: z.number()});

export type Tokens = z.infer<typeof tokensSchema>;
export type SignOutReason = 'expired' | 'accountDeleted';
export type SessionState =
  {status: 'signedIn'; userId: string} | {status: 'signedOut'; reason?: SignOutReason};

function decodeClaims({accessToken}: Tokens): z.infer<typeof claimsSchema> {
  return claimsSchema.parse(jwtDecode(accessToken));
}

/** Owns the tokens. They are saved in the keychain before any request uses them. */
export class Session {
  private tokens: Tokens | null = null;
  private state: SessionState = {status: 'signedOut'};
  private pendingRefresh: Promise<Tokens> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly keychain: Keychain,
    /** Sends requests with no Authorization header. */
    readonly publicClient: AxiosInstance,
  ) {}

  async restore(): Promise<void> {
    const secret = await this.keychain.getSecret(TOKENS_KEY);
    if (secret === null) return;
    try {
      this.activate(tokensSchema.parse(JSON.parse(secret)));
    } catch {
      // The parse error is not logged, because its message can quote a token.
      logError('Session.restore', new Error(`Keychain entry "${TOKENS_KEY}" is malformed`));
    }
  }

  getState(): SessionState {
    return this.state;
  }

  getRefreshToken(): string | null {
    return this.tokens?.refreshToken ?? null;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async signIn(tokens: Tokens): Promise<void> {
    await this.keychain.setSecret(TOKENS_KEY, JSON.stringify(tokens));
    this.activate(tokens);
  }

  async signOut(reason?: SignOutReason): Promise<void> {
    await this.keychain.deleteSecret(TOKENS_KEY);
    this.tokens = null;
    this.pendingRefresh = null;
    this.setState({status: 'signedOut', reason});
  }

  /**
   * Resolves with an access token of `userId`, refreshed if it is about to expire or equals
   * `rejectedToken`. Rejects once that user has signed out, so no request runs as the next user.
   */
  async getAccessToken(userId: string, rejectedToken?: string): Promise<string> {
    const {tokens, state} = this;
    if (tokens === null || state.status !== 'signedIn' || state.userId !== userId) {
      throw new axios.CanceledError(`userId ${userId} is not signed in`);
    }
    const isExpiring = decodeClaims(tokens).exp * 1000 - Date.now() < EXPIRY_MARGIN_MS;
    if (!isExpiring && tokens.accessToken !== rejectedToken) return tokens.accessToken;

    this.pendingRefresh ??= this.refreshTokens(tokens);
    return (await this.pendingRefresh).accessToken;
  }

  private async refreshTokens(previous: Tokens): Promise<Tokens> {
    try {
      const {data} = await this.publicClient.post('/auth/refresh', {refreshToken: previous.refreshToken});
      const tokens = tokensSchema.parse(data);
      if (this.tokens !== previous) throw new axios.CanceledError('The session ended during the refresh');
      await this.keychain.setSecret(TOKENS_KEY, JSON.stringify(tokens));
      if (this.tokens !== previous) throw new axios.CanceledError('The session ended during the refresh');
      this.tokens = tokens;
      this.pendingRefresh = null;
      return tokens;
    } catch (error) {
      if (this.tokens === previous) {
        if (isAxiosError(error) && error.response?.status === 401) await this.signOut('expired');
        this.pendingRefresh = null;
      }
      throw error;
    }
  }

  private activate(tokens: Tokens): void {
    const userId = decodeClaims(tokens).sub;
    this.tokens = tokens;
    this.setState({status: 'signedIn', userId});
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
