import {OpenApiGeneratorV3, OpenAPIRegistry, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {idempotencyHeaderSchema} from './access.ts';
import {problemSchema} from './errorHandler.ts';
import {idSchema} from './fieldSchemas.ts';
import type {Route} from './route.ts';

function describeHeaders({access, method, path, operationId}: Route): z.ZodObject | undefined {
  if (operationId === 'createBusiness') return idempotencyHeaderSchema;
  if (access === 'public' || access === 'user') return undefined;
  return z.object({
    ...(!path.includes('{businessId}') && {'X-Business-Id': idSchema}),
    ...(method !== 'get' && idempotencyHeaderSchema.shape),
  });
}

function describeRoute(route: Route): RouteConfig {
  const {operationId, summary, method, path, params, query, body, multipart, response, access} = route;
  const content = body && {
    'application/json': {schema: body},
    ...(multipart && {'multipart/form-data': {schema: multipart.schema}}),
  };
  return {
    operationId,
    summary,
    method,
    path,
    'x-access': access,
    security: access === 'public' ? [] : [{bearerAuth: []}],
    request: {
      params,
      query,
      headers: describeHeaders(route),
      body: content && {required: !body.safeParse({}).success, content},
    },
    responses: {
      [response.status]: {description: 'Success', content: response.content},
      '4XX': {description: 'Refusal', content: {'application/problem+json': {schema: problemSchema}}},
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  routes.forEach(route => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: {title: 'Pricelark API', version: '0.1.0'},
  });
}
