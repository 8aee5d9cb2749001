import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import {authenticateMember, authenticateUser, type BusinessScope, type UserScope} from './access.ts';
import {parseJsonBody} from './jsonBody.ts';
import {ApiError} from './errors.ts';
import type {ResponseType} from './responses.ts';
import {parseInput} from './validation.ts';

type Access = 'public' | 'user' | 'member' | 'owner';
type ObjectSchema<Value> = z.ZodObject & z.ZodType<Value>;

interface RouteDescription<Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: /suppliers/{id}. */
  path: string;
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  /** A request without a body is parsed as {}. */
  body?: z.ZodType<Body>;
  /** Also accepts multipart/form-data. `parse` runs after the access check and fills request.body and request.files. */
  multipart?: {schema: z.ZodType; parse(request: Request, response: Response): Promise<void>};
  response: ResponseType<Result>;
}

interface RouteDefinition<Scope, Params, Query, Body, Result> extends RouteDescription<
  Params,
  Query,
  Body,
  Result
> {
  handle(
    scope: Scope,
    input: {params: Params; query: Query; body: Body; request: Request},
  ): Promise<NoInfer<Result>>;
}

/** One operation. Both the Express router and the OpenAPI file are built from these. */
export interface Route extends RouteDescription<unknown, unknown, unknown, never> {
  access: Access;
  respond(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

type RouteFactory<Scope> = <Params, Query, Body, Result>(
  definition: RouteDefinition<Scope, Params, Query, Body, Result>,
) => Route;

function parseParams<Params>(schema: z.ZodType<Params>, request: Request): Params {
  const result = schema.safeParse(request.params);
  if (result.success) return result.data;
  const names = result.error.issues.map(issue => issue.path.join('.')).join(', ');
  throw new ApiError('not_found', `path ${request.path} has an invalid parameter: ${names}`);
}

function createRouteFactory<Scope>(
  access: Access,
  authenticate: (dependencies: Dependencies, request: Request) => Promise<Scope>,
): RouteFactory<Scope> {
  return <Params, Query, Body, Result>(definition: RouteDefinition<Scope, Params, Query, Body, Result>) => ({
    ...definition,
    access,
    async respond(dependencies, request, response) {
      const scope = await authenticate(dependencies, request);
      if (definition.multipart && request.is('multipart/form-data'))
        await definition.multipart.parse(request, response);
      else if (definition.body) await parseJsonBody(request, response);
      // A route without one of these schemas has the type `unknown` for that input.
      const params = (definition.params && parseParams(definition.params, request)) as Params;
      const query = (definition.query && parseInput(definition.query, request.query)) as Query;
      const body = (definition.body && parseInput(definition.body, request.body ?? {})) as Body;
      const result = await definition.handle(scope, {params, query, body, request});
      await definition.response.send(response, result);
    },
  });
}

export const definePublicRoute = createRouteFactory<Dependencies>(
  'public',
  async dependencies => dependencies,
);

/** Requires an access token. */
export const defineUserRoute = createRouteFactory<UserScope>('user', authenticateUser);

/** Requires an access token and membership of the business in X-Business-Id. */
export const defineMemberRoute = createRouteFactory<BusinessScope>('member', (dependencies, request) =>
  authenticateMember(dependencies, request, {isOwnerRequired: false}),
);

export const defineOwnerRoute = createRouteFactory<BusinessScope>('owner', (dependencies, request) =>
  authenticateMember(dependencies, request, {isOwnerRequired: true}),
);
