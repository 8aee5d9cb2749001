import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {definePublicRoute, defineUserRoute, type Route} from '../../http/route.ts';
import {
  accountSchema,
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from './schemas.ts';
import {deleteAccount, endSession, getAccount, refreshSession, signIn} from './service.ts';

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'requestCode',
    summary: 'Email a sign-in code',
    method: 'post',
    path: '/auth/code',
    body: codeRequestSchema,
    response: emptyResponse,
    handle: ({signInCodes}, {body, request}) => signInCodes.sendCode(body.email, request.ip ?? ''),
  }),
  definePublicRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for tokens',
    method: 'post',
    path: '/auth/verify',
    body: codeVerificationSchema,
    response: createJsonResponse(tokenPairSchema),
    handle: (dependencies, {body}) => signIn(dependencies, body.email, body.code),
  }),
  definePublicRoute({
    operationId: 'refreshTokens',
    summary: 'Rotate the tokens',
    method: 'post',
    path: '/auth/refresh',
    body: refreshRequestSchema,
    response: createJsonResponse(tokenPairSchema),
    handle: (dependencies, {body}) => refreshSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'signOut',
    summary: "End the refresh token's session",
    method: 'post',
    path: '/auth/sign-out',
    body: refreshRequestSchema,
    response: emptyResponse,
    handle: (dependencies, {body}) => endSession(dependencies, body.refreshToken),
  }),
  defineUserRoute({
    operationId: 'getAccount',
    summary: 'Get the user, their businesses and their invitations',
    method: 'get',
    path: '/me',
    response: createJsonResponse(accountSchema),
    handle: getAccount,
  }),
  defineUserRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the user and every business that they own',
    method: 'delete',
    path: '/me',
    response: emptyResponse,
    handle: deleteAccount,
  }),
];
