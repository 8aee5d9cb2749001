import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {
  categoryBatchSchema,
  categoryCreationSchema,
  categoryPageSchema,
  categorySchema,
  categoryUpdateSchema,
} from './schemas.ts';
import {
  createCategories,
  createCategory,
  deleteCategory,
  getCategory,
  listCategories,
  renameCategory,
} from './service.ts';

export const categoryRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listCategories',
    summary: 'List all categories by name',
    method: 'get',
    path: '/categories',
    response: createJsonResponse(categoryPageSchema),
    handle: ({pool, business}) => listCategories(pool, business.id),
  }),
  defineMemberRoute({
    operationId: 'createCategory',
    summary: 'Create a category',
    method: 'post',
    path: '/categories',
    body: categoryCreationSchema,
    response: createJsonResponse(categorySchema, 201),
    handle: (scope, {body}) => createCategory(scope, body),
  }),
  defineMemberRoute({
    operationId: 'createCategories',
    summary: 'Create several categories, skipping names that exist, and list all categories',
    method: 'post',
    path: '/categories/batch',
    body: categoryBatchSchema,
    response: createJsonResponse(categoryPageSchema, 201),
    handle: (scope, {body}) => createCategories(scope, body.categories),
  }),
  defineMemberRoute({
    operationId: 'getCategory',
    summary: 'Get a category',
    method: 'get',
    path: '/categories/{id}',
    params: idParamsSchema,
    response: createJsonResponse(categorySchema),
    handle: ({pool, business}, {params}) => getCategory(pool, business.id, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateCategory',
    summary: 'Rename a category',
    method: 'patch',
    path: '/categories/{id}',
    params: idParamsSchema,
    body: categoryUpdateSchema,
    response: createJsonResponse(categorySchema),
    handle: (scope, {params, body}) => renameCategory(scope, params.id, body.name),
  }),
  defineMemberRoute({
    operationId: 'deleteCategory',
    summary: 'Delete a category; its products become uncategorised',
    method: 'delete',
    path: '/categories/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => deleteCategory(scope, params.id),
  }),
];
