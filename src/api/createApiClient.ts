import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { errorResponseSchema } from '@/types/api';
import { RequestError, type RequestFailure } from '@/types/errors';
import { addAbortListener } from '@/utils/addAbortListener';

export const API_TIMEOUT_MS = 8000;

export type ApiRequest = Omit<AxiosRequestConfig, 'signal'> & { signal?: AbortSignal };

/** Each method sends one request, never retries, and rejects with a `RequestError`. */
export interface ApiClient {
  baseUrl: string;
  sendRequest(request: ApiRequest): Promise<AxiosResponse<unknown>>;
  requestJson<Body>(schema: ZodType<Body>, request: ApiRequest): Promise<Body>;
}

function classifyStatus(status: number): RequestFailure {
  if (status === 429) return 'rateLimited';
  // 511 is "Network Authentication Required".
  if (status < 400 || status === 511) return 'foreignResponse';
  return status < 500 ? 'refused' : 'serverError';
}

function convertError(error: unknown, { url, signal }: ApiRequest): RequestError {
  const message = `Request to ${url} failed: ${String(error)}`;
  if (signal?.aborted) return new RequestError('cancelled', message);
  if (axios.isCancel(error)) return new RequestError('timeout', message);
  if (!axios.isAxiosError(error) || !error.response)
    return new RequestError('unreachable', message);

  const { status, data } = error.response;
  const apiCode = errorResponseSchema.safeParse(data).data?.code;
  return new RequestError(classifyStatus(status), message, apiCode);
}

/** A caller in Node passes `{ adapter: 'fetch' }`, since axios's `http` adapter returns no blobs. */
export function createApiClient(
  baseUrl: string,
  options?: Pick<AxiosRequestConfig, 'adapter'>,
): ApiClient {
  const http = axios.create({ baseURL: baseUrl, ...options });

  // On iOS the `timeout` of an XMLHttpRequest limits only inactivity, so an abort is the deadline.
  async function sendRequest({ timeout = API_TIMEOUT_MS, ...request }: ApiRequest) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeout);
    const removeAbortListener = addAbortListener(request.signal, abortRequest);
    try {
      return await http.request<unknown>({ ...request, signal: controller.signal });
    } catch (error) {
      throw convertError(error, request);
    } finally {
      clearTimeout(timer);
      removeAbortListener();
    }
  }

  async function requestJson<Body>(schema: ZodType<Body>, request: ApiRequest) {
    const result = schema.safeParse((await sendRequest(request)).data);
    if (result.success) return result.data;
    throw new RequestError('foreignResponse', `Response of ${request.url} violates its schema`);
  }

  return { baseUrl, sendRequest, requestJson };
}
