import {generatedApi} from './generatedApi';
import type {ApiRequest} from './httpClient';

type Endpoints = typeof generatedApi.endpoints;

/** An operationId of server/openapi.json. */
export type Operation = keyof Endpoints;
export type OperationArgs<Name extends Operation> = Endpoints[Name]['Types']['QueryArg'];
export type OperationReply<Name extends Operation> = Endpoints[Name]['Types']['ResultType'];

export type QueryOperation = {
  [Name in Operation]: Endpoints[Name]['Types'] extends {QueryDefinition: unknown} ? Name : never;
}[Operation];
export type MutationOperation = Exclude<Operation, QueryOperation>;

export interface ListPage<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}
export type ListOperation = {
  [Name in QueryOperation]: OperationReply<Name> extends ListPage ? Name : never;
}[QueryOperation];
export type ListItem<Name extends ListOperation> =
  OperationReply<Name> extends ListPage<infer Item> ? Item : never;

/** An operation's arguments without `businessId`, which the hooks supply. */
export type ScopedArgs<Name extends Operation> =
  OperationArgs<Name> extends object ? Omit<OperationArgs<Name>, 'businessId'> : Record<string, never>;

type RequestBuilder = (args: unknown) => ApiRequest;

const requestBuilders = new Map<string, RequestBuilder>();

// enhanceEndpoints is RTK Query's public way to reach an endpoint's definition.
generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map(name => [
      name,
      (definition: {query: RequestBuilder}) => requestBuilders.set(name, definition.query),
    ]),
  ),
});

export function isOperation(name: string): name is Operation {
  return requestBuilders.has(name);
}

export function buildRequest(operation: Operation, args: unknown): ApiRequest {
  const build = requestBuilders.get(operation);
  if (build === undefined) throw new Error(`operation "${operation}" is not a generated endpoint`);
  return build(args);
}
