import {z} from 'zod';
import {MAX_NOTE_LENGTH} from '../../domain/limits.ts';
import {createTextSchema, idParamsSchema} from '../../http/fieldSchemas.ts';
import {emptyResponse} from '../../http/responses.ts';
import {defineMemberRoute, type Route} from '../../http/route.ts';
import {getSupplier} from '../suppliers/service.ts';
import {deliverSupplierEmail} from './delivery.ts';

const priceInquirySchema = z
  .object({text: createTextSchema(MAX_NOTE_LENGTH).min(1)})
  .meta({id: 'PriceInquiry'});

export const supplierEmailRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'sendPriceInquiry',
    summary: 'Email a question about a price to a supplier',
    method: 'post',
    path: '/suppliers/{id}/price-inquiries',
    params: idParamsSchema,
    body: priceInquirySchema,
    response: emptyResponse,
    handle: (scope, {params: {id}, body: {text}}) =>
      deliverSupplierEmail(scope, {
        async composeEmail(client) {
          const supplier = await getSupplier(client, scope.business.id, id);
          return {to: supplier.email, subject: `A question about a price, from ${scope.business.name}`, text};
        },
        recordDelivery: async () => null,
      }),
  }),
];
