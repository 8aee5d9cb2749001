import {useState} from 'react';
import type {SignOutReason} from '../../features/auth/Session';
import {useRuntime} from '../../runtime/RuntimeContext';
import {createClientError, type ApiError} from '../../services/apiError';
import type {TokenPair} from '../../services/generatedApi';
import {sendPublicRequest} from '../../services/httpClient';
import {buildRequest} from '../../services/operations';
import {logError} from '../../utils/logError';

const RESEND_DELAY_MS = 30_000;

/** Each request resolves with its error, or with undefined when it succeeds. */
export interface SignInFlow {
  step: 'email' | 'code';
  /** The address that the last code was sent to. */
  email: string;
  /** Epoch milliseconds. */
  resendAllowedAt: number;
  signOutReason: SignOutReason | undefined;
  requestCode(email: string): Promise<ApiError | undefined>;
  verifyCode(code: string): Promise<ApiError | undefined>;
  changeEmail(): void;
}

export function useSignIn(): SignInFlow {
  const {session} = useRuntime();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [recipient, setRecipient] = useState('');
  const [resendAllowedAt, setResendAllowedAt] = useState(0);
  const sessionState = session.getState();

  async function requestCode(email: string): Promise<ApiError | undefined> {
    const {error} = await sendPublicRequest(session, buildRequest('requestCode', {body: {email}}));
    if (error === undefined) {
      setRecipient(email);
      setStep('code');
      setResendAllowedAt(Date.now() + RESEND_DELAY_MS);
    } else if (error.retryAfterSeconds !== undefined) {
      setResendAllowedAt(Date.now() + error.retryAfterSeconds * 1000);
    }
    return error;
  }

  async function verifyCode(code: string): Promise<ApiError | undefined> {
    const {data, error} = await sendPublicRequest(
      session,
      buildRequest('verifyCode', {body: {email: recipient, code}}),
    );
    if (error !== undefined) return error;
    try {
      await session.signIn(data as TokenPair);
      return undefined;
    } catch (keychainError) {
      logError('Saving the tokens in the keychain failed', keychainError);
      return createClientError('client_error');
    }
  }

  return {
    step,
    email: recipient,
    resendAllowedAt,
    signOutReason: sessionState.status === 'signedOut' ? sessionState.reason : undefined,
    requestCode,
    verifyCode,
    changeEmail: () => setStep('email'),
  };
}
