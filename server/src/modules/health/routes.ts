import {z} from 'zod';
import {ApiError} from '../../http/errors.ts';
import {createJsonResponse} from '../../http/responses.ts';
import {definePublicRoute, type Route} from '../../http/route.ts';
import {pingDatabase} from './queries.ts';

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    method: 'get',
    path: '/health',
    response: createJsonResponse(z.object({status: z.string()})),
    async handle({pool}) {
      await pingDatabase(pool).catch((cause: unknown) => {
        throw new ApiError('database_unavailable', 'database does not answer', {cause});
      });
      return {status: 'ok'};
    },
  }),
];
