import {createHmac, timingSafeEqual} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';

const ACCESS_TOKEN_LIFETIME = '15m';

export interface Session {
  id: string;
  userId: string;
  /** Incremented by each refresh. */
  generation: number;
}

/** `purpose` separates the uses of one secret, so that a signature is valid for only one of them. */
export function createSignature(secret: string, purpose: string, payload: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${payload}`).digest('base64url');
}

export function createAccessToken(secret: string, session: Session): Promise<string> {
  return new SignJWT({sid: session.id})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(session.userId)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(Buffer.from(secret));
}

/** Returns the session id, or null when the token is invalid or expired. */
export async function verifyAccessToken(secret: string, accessToken: string): Promise<string | null> {
  try {
    const {payload} = await jwtVerify<{sid: string}>(accessToken, Buffer.from(secret), {
      algorithms: ['HS256'],
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Deterministic, so that a refresh whose response was lost can return the same successor again. */
export function createRefreshToken(
  secret: string,
  {id, generation}: Pick<Session, 'id' | 'generation'>,
): string {
  const payload = `${id}.${generation}`;
  return `${payload}.${createSignature(secret, 'refresh-token', payload)}`;
}

export function verifyRefreshToken(
  secret: string,
  refreshToken: string,
): Pick<Session, 'id' | 'generation'> | null {
  const [id = '', generationText] = refreshToken.split('.');
  const claims = {id, generation: Number(generationText)};
  const expected = Buffer.from(createRefreshToken(secret, claims));
  const actual = Buffer.from(refreshToken);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? claims : null;
}
