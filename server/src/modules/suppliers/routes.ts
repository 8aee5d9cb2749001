import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {nameListQuerySchema} from '../products/nameSearch.ts';
import {supplierDetailSchema} from './detailSchemas.ts';
import {getSupplierDetail} from './detailService.ts';
import {supplierCreationSchema, supplierPageSchema, supplierSchema, supplierUpdateSchema} from './schemas.ts';
import {createSupplier, deleteSupplier, listSuppliers, updateSupplier} from './service.ts';

export const supplierRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listSuppliers',
    summary: 'List suppliers by name',
    method: 'get',
    path: '/suppliers',
    query: nameListQuerySchema,
    response: createJsonResponse(supplierPageSchema),
    handle: (scope, {query}) => listSuppliers(scope, query),
  }),
  defineMemberRoute({
    operationId: 'createSupplier',
    summary: 'Create a supplier',
    method: 'post',
    path: '/suppliers',
    body: supplierCreationSchema,
    response: createJsonResponse(supplierSchema, 201),
    handle: (scope, {body}) => createSupplier(scope, body),
  }),
  defineMemberRoute({
    operationId: 'getSupplier',
    summary: 'Get a supplier with its spend, products and recent invoices',
    method: 'get',
    path: '/suppliers/{id}',
    params: idParamsSchema,
    response: createJsonResponse(supplierDetailSchema),
    handle: (scope, {params}) => getSupplierDetail(scope, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateSupplier',
    summary: 'Change or archive a supplier',
    method: 'patch',
    path: '/suppliers/{id}',
    params: idParamsSchema,
    body: supplierUpdateSchema,
    response: createJsonResponse(supplierSchema),
    handle: (scope, {params, body}) => updateSupplier(scope, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'deleteSupplier',
    summary: 'Delete a supplier that no invoice or order uses',
    method: 'delete',
    path: '/suppliers/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => deleteSupplier(scope, params.id),
  }),
];
