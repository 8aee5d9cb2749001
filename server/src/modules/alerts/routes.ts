import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {
  alertListQuerySchema,
  alertUpdateSchema,
  markAllReadSchema,
  priceAlertPageSchema,
  priceAlertSchema,
} from './schemas.ts';
import {getAlert, listAlerts, markAllAlertsRead, setAlertRead} from './service.ts';

export const alertRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listAlerts',
    summary: 'List price alerts',
    method: 'get',
    path: '/alerts',
    query: alertListQuerySchema,
    response: createJsonResponse(priceAlertPageSchema),
    handle: (scope, {query}) => listAlerts(scope, query),
  }),
  defineMemberRoute({
    operationId: 'markAllAlertsRead',
    summary: 'Mark the alerts created until an instant as read',
    method: 'post',
    path: '/alerts/mark-all-read',
    body: markAllReadSchema,
    response: emptyResponse,
    handle: (scope, {body}) => markAllAlertsRead(scope, body.createdUntil),
  }),
  defineMemberRoute({
    operationId: 'getAlert',
    summary: 'Get a price alert',
    method: 'get',
    path: '/alerts/{id}',
    params: idParamsSchema,
    response: createJsonResponse(priceAlertSchema),
    handle: ({pool, business}, {params}) => getAlert(pool, business, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateAlert',
    summary: 'Mark an alert as read or unread',
    method: 'patch',
    path: '/alerts/{id}',
    params: idParamsSchema,
    body: alertUpdateSchema,
    response: createJsonResponse(priceAlertSchema),
    handle: (scope, {params, body}) => setAlertRead(scope, params.id, body.read),
  }),
];
