import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, defineOwnerRoute, defineUserRoute, type Route} from '../../http/route.ts';
import {selectBusinessesByUser} from './queries.ts';
import {
  businessCreationSchema,
  businessPageSchema,
  businessParamsSchema,
  businessSchema,
  businessUpdateSchema,
} from './schemas.ts';
import {createBusiness, deleteBusiness, updateBusiness} from './service.ts';

export const businessRoutes: Route[] = [
  defineUserRoute({
    operationId: 'listBusinesses',
    summary: "List the user's businesses",
    method: 'get',
    path: '/businesses',
    response: createJsonResponse(businessPageSchema),
    handle: async ({pool, user}) => ({items: await selectBusinessesByUser(pool, user.id), nextCursor: null}),
  }),
  defineUserRoute({
    operationId: 'createBusiness',
    summary: 'Create a business that the user owns',
    method: 'post',
    path: '/businesses',
    body: businessCreationSchema,
    response: createJsonResponse(businessSchema, 201),
    handle: (scope, {body}) => createBusiness(scope, body),
  }),
  defineMemberRoute({
    operationId: 'getBusiness',
    summary: 'Get a business',
    method: 'get',
    path: '/businesses/{businessId}',
    params: businessParamsSchema,
    response: createJsonResponse(businessSchema),
    handle: async ({business}) => business,
  }),
  defineOwnerRoute({
    operationId: 'updateBusiness',
    summary: "Change a business's details or alert threshold",
    method: 'patch',
    path: '/businesses/{businessId}',
    params: businessParamsSchema,
    body: businessUpdateSchema,
    response: createJsonResponse(businessSchema),
    handle: (scope, {body}) => updateBusiness(scope, body),
  }),
  defineOwnerRoute({
    operationId: 'deleteBusiness',
    summary: 'Delete a business with all its records and files',
    method: 'delete',
    path: '/businesses/{businessId}',
    params: businessParamsSchema,
    response: emptyResponse,
    handle: deleteBusiness,
  }),
];
