import { errorResponseSchema, SERVER_TIME_HEADER } from '@nearwell/shared';
import axios, { isCancel } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ApiError, NetworkError } from './errors';
import { getLocale } from '../localization/i18n';
import type { KeyPinning } from '../services/appServices';
import { markInsecure, markOffline, markOnline } from '../stores/connectionStore';
import { syncServerClock } from '../stores/serverClockStore';
import { getSessionToken } from '../stores/sessionStore';

const REQUEST_TIMEOUT_MS = 10_000;
/** The server time in a slower response, such as one that spans a suspension, is too old to use. */
const MAX_CLOCK_SYNC_ROUND_TRIP_MS = 5000;

interface HttpClientOptions {
  apiUrl: string;
  keyPinning: KeyPinning;
  onSessionRejected: () => void;
}

// Key pinning covers XMLHttpRequest but not fetch, so the adapter is not left to detection.
const axiosInstance = axios.create({
  adapter: 'xhr',
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
});

let options: HttpClientOptions | undefined;
let isPinningActive = Promise.resolve(false);

export function configureHttpClient(newOptions: HttpClientOptions): void {
  options = newOptions;
  isPinningActive = newOptions.keyPinning.initialize().then(
    () => true,
    () => false,
  );
}

/** Sends a request and returns its body, parsed by `schema`. */
export async function requestJson<Body>(
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  return schema.parse(await sendRequest(config));
}

/**
 * Every backend request goes through here. Rejects with an ApiError or a NetworkError, or with
 * axios's CanceledError once `config.signal` aborts.
 */
export async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
  if (!options || !(await isPinningActive)) {
    markInsecure();
    throw new NetworkError('Key pinning is not initialized, so the request was not sent');
  }

  const token = getSessionToken();
  const response = await receiveResponse({
    ...config,
    baseURL: options.apiUrl,
    headers: { 'Accept-Language': getLocale(), Authorization: token && `Bearer ${token}` },
  });

  if (response.status < 500) markOnline();
  // A read that fails on the server leaves the screen as outdated as a lost connection does.
  else if (response.config.method === 'get') markOffline();
  if (response.status < 400) return response.data;

  const error = new ApiError(response.status, errorResponseSchema.parse(response.data).error);
  // A late answer to an earlier session's request must not end the current session.
  if (error.code === 'unauthenticated' && token && token === getSessionToken()) {
    options.onSessionRejected();
  }
  throw error;
}

/** Resolves only with a response of our server, not with a proxy's error page. */
async function receiveResponse(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const sentAtMs = Date.now();
  try {
    const response = await axiosInstance.request<unknown>(config);
    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    if (typeof serverTime !== 'string') {
      throw new Error(`The ${response.status} response has no ${SERVER_TIME_HEADER} header`);
    }
    if (Date.now() - sentAtMs <= MAX_CLOCK_SYNC_ROUND_TRIP_MS) syncServerClock(serverTime);
    return response;
  } catch (error) {
    if (isCancel(error)) throw error;
    markOffline();
    throw new NetworkError(`No response to ${String(config.url)}`, { cause: error });
  }
}
