import {AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import type {OpenAPIV3_1} from 'openapi-types';
import openApiDocument from '../server/openapi.json';
import type {Account, ErrorCode, FieldError} from '../src/services/generatedApi';
import type {Operation, OperationArgs, OperationReply} from '../src/services/operations';
import {createAccount, createEmptyValue, createTokens} from './fixtures';

export class StubProblem {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: {errors?: Pick<FieldError, 'path' | 'code'>[]; retryAfterSeconds?: number} = {},
  ) {}
}

/** The operation's arguments as the app passed them, and the two headers that are not arguments. */
export type StubRequest<Name extends Operation = Operation> = Exclude<OperationArgs<Name>, void> & {
  operation: Name;
  idempotencyKey?: string;
  accessToken?: string;
};

type StubReply<Name extends Operation> = OperationReply<Name> | StubProblem;
type Handler<Name extends Operation> = (
  request: StubRequest<Name>,
) => StubReply<Name> | Promise<StubReply<Name>>;

const ROUTES = Object.entries(openApiDocument.paths)
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem as Record<string, OpenAPIV3_1.OperationObject>).map(([method, definition]) => ({
      method,
      definition,
      parameterCount: path.split('{').length,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  )
  .sort((a, b) => a.parameterCount - b.parameterCount);

function createDefaultReply({responses = {}}: OpenAPIV3_1.OperationObject): unknown {
  const response = (responses[200] ?? responses[201]) as OpenAPIV3_1.ResponseObject | undefined;
  const schema = response?.content?.['application/json']?.schema;
  return schema === undefined ? '' : createEmptyValue(schema);
}

/** A multipart upload becomes `{id, pages}`, where each page is the stub file store's relative path. */
function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return {id: data.getAll('id')[0], pages: data.getAll('pages')};
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

/** Answers the app's requests by operationId. An operation with no handler gets its schema's empty value. */
export class StubServer {
  /** While false, each request fails as it does with no connection, and is not recorded. */
  isReachable = true;
  private readonly requests: {operation: string}[] = [];
  private readonly handlers = new Map<string, (request: never) => unknown>();

  constructor(public account: Account = createAccount()) {
    this.on('getAccount', () => this.account);
    this.on('verifyCode', () => createTokens(this.account.user.id));
    this.on('refreshTokens', () => createTokens(this.account.user.id));
  }

  on<Name extends Operation>(operation: Name, reply: Handler<Name> | StubReply<Name>): this {
    this.handlers.set(operation, typeof reply === 'function' ? (reply as Handler<Name>) : () => reply);
    return this;
  }

  getRequests<Name extends Operation>(operation: Name): StubRequest<Name>[] {
    return this.requests.filter(request => request.operation === operation) as StubRequest<Name>[];
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = await this.handleRequest(config);
    const response: AxiosResponse = {
      status: 200,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(reply),
    };
    if (!(reply instanceof StubProblem)) return response;

    const {status, code, details} = reply;
    const headers = {'retry-after': details.retryAfterSeconds};
    const problemResponse = {
      ...response,
      status,
      headers,
      data: JSON.stringify({status, code, errors: details.errors}),
    };
    throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, problemResponse);
  };

  private handleRequest({method, url = '', params, data, headers}: InternalAxiosRequestConfig): unknown {
    const route = ROUTES.find(candidate => candidate.method === method && candidate.pattern.test(url));
    if (route?.definition.operationId === undefined)
      throw new Error(`${method} ${url} is not in openapi.json`);
    const request = {
      operation: route.definition.operationId,
      businessId: headers['X-Business-Id'],
      idempotencyKey: headers['Idempotency-Key'],
      accessToken: headers.Authorization?.toString().replace('Bearer ', ''),
      body: parseBody(data),
      ...params,
      ...route.pattern.exec(url)?.groups,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.operation);
    return handler ? handler(request as never) : createDefaultReply(route.definition);
  }
}
