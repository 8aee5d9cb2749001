import {z} from 'zod';
import {MAX_PAGE_COUNT} from '../../domain/limits.ts';
import {requireRecord} from '../../http/errors.ts';
import {idParamsSchema} from '../../http/fieldSchemas.ts';
import {createFileResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {selectFile, selectPageImage} from './queries.ts';

const imageParamsSchema = idParamsSchema.extend({n: z.coerce.number().int().min(1).max(MAX_PAGE_COUNT)});

export const invoiceFileRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'getInvoiceFile',
    summary: 'Get the nth uploaded file, starting at 1',
    method: 'get',
    path: '/invoices/{id}/image/{n}',
    params: imageParamsSchema,
    response: createFileResponse(['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'application/pdf']),
    handle: async ({pool, business}, {params: {id, n}}) =>
      requireRecord(
        await selectFile(pool, {businessId: business.id, invoiceId: id}, n),
        'file',
        `${id}/${n}`,
      ),
  }),
  defineMemberRoute({
    operationId: 'getInvoicePageImage',
    summary: 'Get the upright image of the nth page, to which bounding boxes refer',
    method: 'get',
    path: '/invoices/{id}/pages/{n}',
    params: imageParamsSchema,
    response: createFileResponse(['image/jpeg']),
    handle: async ({pool, business}, {params: {id, n}}) =>
      requireRecord(
        await selectPageImage(pool, {businessId: business.id, invoiceId: id}, n),
        'page',
        `${id}/${n}`,
      ),
  }),
];
