import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineOwnerRoute, defineUserRoute, type Route} from '../../http/route.ts';
import {selectMemberships} from './queries.ts';
import {invitationRequestSchema, membershipPageSchema, membershipSchema} from './schemas.ts';
import {acceptInvitation, declineInvitation, inviteMember, removeMember} from './service.ts';

export const memberRoutes: Route[] = [
  defineOwnerRoute({
    operationId: 'listMembers',
    summary: 'List the members and open invitations',
    method: 'get',
    path: '/members',
    response: createJsonResponse(membershipPageSchema),
    handle: async ({pool, business}) => ({
      items: await selectMemberships(pool, business.id),
      nextCursor: null,
    }),
  }),
  defineOwnerRoute({
    operationId: 'inviteMember',
    summary: 'Invite a staff member by email',
    method: 'post',
    path: '/members',
    body: invitationRequestSchema,
    response: createJsonResponse(membershipSchema, 201),
    handle: (scope, {body}) => inviteMember(scope, body.email),
  }),
  defineOwnerRoute({
    operationId: 'removeMember',
    summary: 'Remove a staff member or withdraw an invitation',
    method: 'delete',
    path: '/members/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => removeMember(scope, params.id),
  }),
  defineUserRoute({
    operationId: 'acceptInvitation',
    summary: 'Join the business that sent an invitation',
    method: 'post',
    path: '/invitations/{id}/accept',
    params: idParamsSchema,
    response: createJsonResponse(membershipSchema),
    handle: (scope, {params}) => acceptInvitation(scope, params.id),
  }),
  defineUserRoute({
    operationId: 'declineInvitation',
    summary: 'Decline an invitation',
    method: 'delete',
    path: '/invitations/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => declineInvitation(scope, params.id),
  }),
];
