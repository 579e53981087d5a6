import createClient, { type Client } from 'openapi-fetch';

import type { Connectivity, ServerTransport, Services } from '@/lib/device/Services';
import { AppError } from '@/lib/domain/errors';

import { getBackoffDelay } from './backoff';
import { createResponseError } from './errors';
import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_COUNT = 2;
const NO_CONTENT = 204;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** One request. It is called again for each retry, so it must be idempotent. */
export type ApiCall<Data> = (client: Client<paths>) => Promise<ApiResult<Data>>;

export interface RequestOptions {
  secret?: string;
  timeoutMs?: number;
  retryCount?: number;
}

export function createAuthorizationHeaders(secret: string): Record<string, string> {
  return { Authorization: `Bearer ${secret}` };
}

export function assertOnline(connectivity: Connectivity): void {
  if (!connectivity.isOnline()) throw new AppError('offline', 'The phone has no network');
}

/** The timeout covers the response body as well as the headers. */
function sendOnce<Data>(
  server: ServerTransport,
  call: ApiCall<Data>,
  { secret, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  // No middleware: it requires `instanceof Response`, which Expo's fetch responses fail.
  const client = createClient<paths>({
    baseUrl: server.baseUrl,
    fetch: (request) => server.fetch(request),
    headers: secret === undefined ? undefined : createAuthorizationHeaders(secret),
    signal: controller.signal,
  });
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The request timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    call(client)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the response body. Retries a timeout, a network error or a 5xx. Rejects with `AppError`. */
export async function sendRequest<Data>(
  { server, connectivity }: Pick<Services, 'server' | 'connectivity'>,
  call: ApiCall<Data>,
  options: RequestOptions = {},
): Promise<Data> {
  const { retryCount = DEFAULT_RETRY_COUNT } = options;
  for (let attemptCount = 1; ; attemptCount++) {
    assertOnline(connectivity);
    const canRetry = attemptCount <= retryCount;
    const result = await sendOnce(server, call, options).catch((cause: unknown) => {
      assertOnline(connectivity);
      if (canRetry) return null;
      throw new AppError('server_unavailable', `No response to ${attemptCount} attempts`, {
        cause,
      });
    });
    if (result) {
      const { data, error, response } = result;
      if (data !== undefined || response.status === NO_CONTENT) return data as Data;
      if (response.status < 500 || !canRetry) throw createResponseError(response.status, error);
    }
    await new Promise((resolve) => setTimeout(resolve, getBackoffDelay(attemptCount)));
  }
}
