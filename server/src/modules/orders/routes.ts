import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {sendOrderEmail} from './emailService.ts';
import {
  orderCreationSchema,
  orderEmailRequestSchema,
  orderGuideSchema,
  orderListQuerySchema,
  orderPageSchema,
  orderSchema,
  orderUpdateSchema,
} from './schemas.ts';
import {createOrder, deleteOrder, getOrder, getOrderGuide, listOrders, updateOrder} from './service.ts';

export const orderRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listOrders',
    summary: 'List or search orders, newest first',
    method: 'get',
    path: '/orders',
    query: orderListQuerySchema,
    response: createJsonResponse(orderPageSchema),
    handle: (scope, {query}) => listOrders(scope, query),
  }),
  defineMemberRoute({
    operationId: 'createOrder',
    summary: 'Create a draft order and assign its number',
    method: 'post',
    path: '/orders',
    body: orderCreationSchema,
    response: createJsonResponse(orderSchema, 201),
    handle: (scope, {body}) => createOrder(scope, body),
  }),
  defineMemberRoute({
    operationId: 'getOrder',
    summary: 'Get an order with its lines',
    method: 'get',
    path: '/orders/{id}',
    params: idParamsSchema,
    response: createJsonResponse(orderSchema),
    handle: ({pool, business}, {params}) => getOrder(pool, business.id, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateOrder',
    summary: "Change a draft's content, or an order's status",
    method: 'patch',
    path: '/orders/{id}',
    params: idParamsSchema,
    body: orderUpdateSchema,
    response: createJsonResponse(orderSchema),
    handle: (scope, {params, body}) => updateOrder(scope, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'deleteOrder',
    summary: 'Delete a draft order',
    method: 'delete',
    path: '/orders/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => deleteOrder(scope, params.id),
  }),
  defineMemberRoute({
    operationId: 'sendOrderEmail',
    summary: 'Email an order to its supplier and mark it sent',
    method: 'post',
    path: '/orders/{id}/send-email',
    params: idParamsSchema,
    body: orderEmailRequestSchema,
    response: createJsonResponse(orderSchema),
    handle: (scope, {params, body}) => sendOrderEmail(scope, params.id, body.version),
  }),
  defineMemberRoute({
    operationId: 'getOrderGuide',
    summary: 'List the products bought from a supplier, with last prices and usual quantities',
    method: 'get',
    path: '/suppliers/{id}/order-guide',
    params: idParamsSchema,
    response: createJsonResponse(orderGuideSchema),
    handle: (scope, {params}) => getOrderGuide(scope, params.id),
  }),
];
