import axios, {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import type {Session} from '../features/auth/Session';
import {logError} from '../utils/logError';
import {toApiError, type ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 30_000;

/** What a generated endpoint's `query` function returns. */
export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: {businessId?: string; idempotencyKey?: string};
  timeoutMs?: number;
}

export type ApiResult<Data = unknown> = {data: Data; error?: undefined} | {data?: undefined; error: ApiError};
export type SendRequest = (request: ApiRequest) => Promise<ApiResult>;

export function createAxiosClient(apiUrl: string): AxiosInstance {
  return axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
}

function toAxiosConfig({url, method, params, body, headers, timeoutMs}: ApiRequest): AxiosRequestConfig {
  return {
    url,
    method,
    params,
    data: body,
    timeout: timeoutMs,
    headers: {
      'X-Business-Id': headers?.businessId,
      'Idempotency-Key': headers?.idempotencyKey,
      // axios would otherwise label React Native's FormData as URL-encoded, which Android refuses.
      ...(body instanceof FormData && {'Content-Type': 'multipart/form-data'}),
    },
  };
}

async function toApiResult(url: string, response: Promise<{data: unknown}>): Promise<ApiResult> {
  try {
    return {data: (await response).data};
  } catch (error) {
    if (!isAxiosError(error)) logError(`Request to ${url} failed`, error);
    return {error: toApiError(error)};
  }
}

export function sendPublicRequest(session: Session, request: ApiRequest): Promise<ApiResult> {
  return toApiResult(request.url, session.publicClient.request(toAxiosConfig(request)));
}

/** The returned function sends as `userId`, and repeats a request once after refreshing on 401. */
export function createRequestSender(session: Session, userId: string): SendRequest {
  function sendWithToken(config: AxiosRequestConfig, accessToken: string): Promise<{data: unknown}> {
    const headers = {...config.headers, Authorization: `Bearer ${accessToken}`};
    return session.publicClient.request({...config, headers});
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
