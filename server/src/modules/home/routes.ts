import {createJsonResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {homeSchema} from './schemas.ts';
import {getHome} from './service.ts';

export const homeRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'getHome',
    summary: 'Get the figures, alerts and invoices of the Home screen',
    method: 'get',
    path: '/home',
    response: createJsonResponse(homeSchema),
    handle: getHome,
  }),
];
