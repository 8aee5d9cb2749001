import type {Request} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import {getLocalDate} from '../domain/calendar.ts';
import {selectUserBySession, type User} from '../modules/auth/queries.ts';
import {verifyAccessToken} from '../modules/auth/tokens.ts';
import {selectBusinessForMember} from '../modules/businesses/queries.ts';
import type {Business} from '../modules/businesses/schemas.ts';
import {ApiError} from './errors.ts';
import {idSchema} from './fieldSchemas.ts';
import {parseInput} from './validation.ts';

export interface UserScope extends Dependencies {
  user: User;
  idempotency?: {key: string; requestTarget: string};
}

/** The first argument of every service function that reads or writes business data. */
export interface BusinessScope extends UserScope {
  business: Business;
  /** The current date (YYYY-MM-DD) in the business's time zone. */
  today: string;
}

const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const idempotencyHeaderSchema = z.object({
  [IDEMPOTENCY_HEADER]: z.string().min(1).max(200).optional(),
});

export async function authenticateUser(dependencies: Dependencies, request: Request): Promise<UserScope> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const sessionId = accessToken && (await verifyAccessToken(dependencies.jwtSecret, accessToken));
  // The session is read on every request, so that signing out or deleting the account takes effect at once.
  const user = sessionId && (await selectUserBySession(dependencies.pool, sessionId));
  if (!user) throw new ApiError('unauthenticated', 'access token is missing, invalid or expired');
  const {[IDEMPOTENCY_HEADER]: key} = parseInput(idempotencyHeaderSchema, {
    [IDEMPOTENCY_HEADER]: request.get(IDEMPOTENCY_HEADER),
  });
  const idempotency = key ? {key, requestTarget: `${request.method} ${request.path}`} : undefined;
  return {...dependencies, user, idempotency};
}

/** A route with a {businessId} path parameter takes the business from there, and the others from the header. */
export async function authenticateMember(
  dependencies: Dependencies,
  request: Request,
  {isOwnerRequired}: {isOwnerRequired: boolean},
): Promise<BusinessScope> {
  const scope = await authenticateUser(dependencies, request);
  const requestedId = request.params.businessId ?? request.get('X-Business-Id');
  if (requestedId === undefined) throw new ApiError('malformed_request', 'X-Business-Id header is missing');
  const {data: businessId} = idSchema.safeParse(requestedId);
  const business = businessId && (await selectBusinessForMember(scope.pool, businessId, scope.user.id));
  if (!business)
    throw new ApiError(
      'business_not_found',
      `business ${requestedId} does not exist or the caller is not a member`,
    );
  if (isOwnerRequired && business.role !== 'owner') {
    throw new ApiError('owner_required', `operation requires role owner, caller has role ${business.role}`);
  }
  return {...scope, business, today: getLocalDate(new Date(), business.timeZone)};
}
