import axios, {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import type {Session} from '../features/auth/Session';
import {logError} from '../utils/logError';
import {createClientError, toApiError, type ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 30_000;
/** Progress stops at the socket's buffer, so this also covers draining it and the server's checks of the files. */
export const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

/** What a generated endpoint's `query` function returns. */
export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: {businessId?: string; idempotencyKey?: string};
}

export type ApiResult<Data = unknown> = {data: Data; error?: undefined} | {data?: undefined; error: ApiError};
export type SendRequest = (request: ApiRequest) => Promise<ApiResult>;

export function createAxiosClient(apiUrl: string): AxiosInstance {
  return axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
}

function toAxiosConfig({url, method, params, body, headers}: ApiRequest): AxiosRequestConfig {
  return {
    url,
    method,
    params,
    data: body,
    headers: {
      'X-Business-Id': headers?.businessId,
      'Idempotency-Key': headers?.idempotencyKey,
    },
  };
}

/** Has no limit on the total time, which would fail every attempt at a large file on a slow connection. */
async function sendUpload(client: AxiosInstance, config: AxiosRequestConfig): Promise<{data: unknown}> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await client.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimer,
    });
  } finally {
    clearTimeout(timer);
  }
}

async function toApiResult(url: string, response: Promise<{data: unknown}>): Promise<ApiResult> {
  try {
    const {data} = await response;
    // The API answers with JSON or no body. A proxy's page with status 200 must not count as an accepted write.
    return typeof data === 'string' && data !== ''
      ? {error: createClientError('unexpected_response')}
      : {data};
  } catch (error) {
    if (isAxiosError(error)) return {error: toApiError(error)};
    logError(`Request to ${url} failed`, error);
    return {error: createClientError('client_error')};
  }
}

export function sendPublicRequest(session: Session, request: ApiRequest): Promise<ApiResult> {
  return toApiResult(request.url, session.publicClient.request(toAxiosConfig(request)));
}

/** The returned function sends as `userId`, and repeats a request once after refreshing on 401. */
export function createRequestSender(session: Session, userId: string): SendRequest {
  function sendWithToken(config: AxiosRequestConfig, accessToken: string): Promise<{data: unknown}> {
    const headers = {...config.headers, Authorization: `Bearer ${accessToken}`};
    return config.data instanceof FormData
      ? sendUpload(session.publicClient, {...config, headers})
      : session.publicClient.request({...config, headers});
  }

  async function sendWithRefresh(config: AxiosRequestConfig): Promise<{data: unknown}> {
    const accessToken = await session.getAccessToken(userId);
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      return sendWithToken(config, await session.getAccessToken(userId, accessToken));
    }
  }

  return request => toApiResult(request.url, sendWithRefresh(toAxiosConfig(request)));
}
