import {createFileResponse, createJsonResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {exportInvoiceLines, exportReport} from './exportService.ts';
import {lineExportQuerySchema, reportExportQuerySchema, reportQuerySchema, reportSchema} from './schemas.ts';
import {getReport} from './service.ts';

const csvResponse = createFileResponse(['text/csv']);

export const reportRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'getReport',
    summary: 'Sum confirmed invoices by supplier, category, month or year',
    method: 'get',
    path: '/reports',
    query: reportQuerySchema,
    response: createJsonResponse(reportSchema),
    handle: (scope, {query}) => getReport(scope, query),
  }),
  defineMemberRoute({
    operationId: 'exportReport',
    summary: "Export a report's rows as CSV",
    method: 'get',
    path: '/reports/export',
    query: reportExportQuerySchema,
    response: csvResponse,
    handle: (scope, {query}) => exportReport(scope, query, query.locale),
  }),
  defineMemberRoute({
    operationId: 'exportInvoiceLines',
    summary: 'Export the lines of confirmed invoices as CSV, in all currencies unless one is given',
    method: 'get',
    path: '/reports/invoice-lines',
    query: lineExportQuerySchema,
    response: csvResponse,
    handle: async (scope, {query}) => exportInvoiceLines(scope, query, query.locale),
  }),
];
