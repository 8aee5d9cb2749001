import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createJsonResponse, emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {parseUpload, uploadSchema} from '../invoiceFiles/upload.ts';
import {invoiceListQuerySchema, invoicePageSchema} from './listSchemas.ts';
import {listInvoices} from './listService.ts';
import {getInvoice, previewInvoice} from './readService.ts';
import {
  confirmationRequestSchema,
  confirmationSchema,
  invoiceCreationSchema,
  invoicePreviewSchema,
  invoiceSchema,
  invoiceUpdateSchema,
} from './schemas.ts';
import {
  confirmInvoice,
  createInvoice,
  deleteInvoice,
  retryExtraction,
  updateInvoice,
  uploadInvoice,
} from './service.ts';

export const invoiceRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listInvoices',
    summary: 'List unconfirmed invoices, newest first, then confirmed ones by descending date',
    method: 'get',
    path: '/invoices',
    query: invoiceListQuerySchema,
    response: createJsonResponse(invoicePageSchema),
    handle: (scope, {query}) => listInvoices(scope, query),
  }),
  defineMemberRoute({
    operationId: 'createInvoice',
    summary: 'Upload pages for extraction (multipart), or enter an invoice manually (JSON)',
    method: 'post',
    path: '/invoices',
    body: invoiceCreationSchema,
    multipart: {schema: uploadSchema, parse: parseUpload},
    response: createJsonResponse(invoiceSchema, 201),
    handle: (scope, {body, request: {files}}) =>
      Array.isArray(files)
        ? uploadInvoice(scope, {id: body.id, contents: files.map(file => file.buffer)})
        : createInvoice(scope, body),
  }),
  defineMemberRoute({
    operationId: 'previewInvoice',
    summary: 'Get the matches, previous prices and duplicate of a draft, without saving it',
    method: 'post',
    path: '/invoices/preview',
    body: invoiceCreationSchema,
    response: createJsonResponse(invoicePreviewSchema),
    handle: (scope, {body}) => previewInvoice(scope, body),
  }),
  defineMemberRoute({
    operationId: 'getInvoice',
    summary: 'Get an invoice with its lines, which are matched to products while it is unconfirmed',
    method: 'get',
    path: '/invoices/{id}',
    params: idParamsSchema,
    response: createJsonResponse(invoiceSchema),
    handle: (scope, {params}) => getInvoice(scope, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateInvoice',
    summary: 'Save changes; a confirmed invoice is validated, and its prices and alerts are recomputed',
    method: 'patch',
    path: '/invoices/{id}',
    params: idParamsSchema,
    body: invoiceUpdateSchema,
    response: createJsonResponse(invoiceSchema),
    handle: (scope, {params, body}) => updateInvoice(scope, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'confirmInvoice',
    summary: 'Save changes, validate, and write price points and alerts in one transaction',
    method: 'post',
    path: '/invoices/{id}/confirm',
    params: idParamsSchema,
    body: confirmationRequestSchema,
    response: createJsonResponse(confirmationSchema),
    handle: (scope, {params, body}) => confirmInvoice(scope, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'retryExtraction',
    summary: 'Read the files of a failed invoice again',
    method: 'post',
    path: '/invoices/{id}/retry',
    params: idParamsSchema,
    response: createJsonResponse(invoiceSchema),
    handle: (scope, {params}) => retryExtraction(scope, params.id),
  }),
  defineMemberRoute({
    operationId: 'deleteInvoice',
    summary: 'Delete an invoice with its files, price points and alerts',
    method: 'delete',
    path: '/invoices/{id}',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (scope, {params}) => deleteInvoice(scope, params.id),
  }),
];
