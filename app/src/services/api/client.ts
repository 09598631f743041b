import {
  buildRouteUrl,
  getErrorMessage,
  mediaRoutes,
  type Locale,
  type Photo,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@derkenar/contract';
import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, isSafeRequestError } from 'axios-retry';
import { ApiError, convertAxiosError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;
const READ_RETRY_COUNT = 2;

/** A multipart file: a Blob, or the descriptor from which React Native streams a local file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

interface ApiClientOptions {
  baseUrl: string;
  /** Fixed for the client's lifetime, so that no request is ever sent as another account. */
  token?: string;
  getLocale: () => Locale;
  /** Called when the server answers 401 to a request that carried `token`. */
  onUnauthorized?: () => void;
  /** The limit for a call, retries included, and for an upload that makes no progress. */
  timeoutMs?: number;
}

interface CallOptions {
  signal?: AbortSignal;
}

interface UploadOptions extends CallOptions {
  query?: object;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

type CallArguments<Route extends RouteDefinition> = keyof RouteInput<Route> extends never
  ? [input?: Record<string, never>, options?: CallOptions]
  : [input: RouteInput<Route>, options?: CallOptions];

type ReachabilityListener = (isReachable: boolean) => void;

/** Every failed request rejects with an `ApiError`. */
export interface ApiClient {
  call: <Route extends RouteDefinition>(
    route: Route,
    ...callArguments: CallArguments<Route>
  ) => Promise<RouteResponse<Route>>;
  upload: <Route extends RouteDefinition>(
    route: Route,
    file: UploadFile,
    options?: UploadOptions,
  ) => Promise<RouteResponse<Route>>;
  uploadPhoto: (file: UploadFile, options?: UploadOptions) => Promise<Photo>;
  getLocale: () => Locale;
  /** Returns the bearer header for a URL of this server, and undefined for any other. */
  getAuthHeaders: (url: string) => Record<string, string> | undefined;
  /** Reports after each request whether the API answered. Returns the unsubscribe function. */
  subscribeToReachability: (listener: ReachabilityListener) => () => void;
}

export function createApiClient({
  baseUrl,
  token,
  getLocale,
  onUnauthorized,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  // The trailing slash ends the authority, so a prefix match cannot reach another host or port.
  const urlPrefix = baseUrl.replace(/\/*$/, '/');
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : undefined;
  const listeners = new Set<ReachabilityListener>();
  const http = createAxios({ baseURL: urlPrefix, allowAbsoluteUrls: false, timeout: timeoutMs });
  axiosRetry(http, {
    retries: READ_RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: error =>
      isSafeRequestError(error) && error.response?.status !== 429 && !isCancel(error),
  });

  function reportFailure(error: ApiError): ApiError {
    if (error.code !== 'cancelled') listeners.forEach(listener => listener(error.isFromServer));
    if (token && error.code === 'unauthorized') onUnauthorized?.();
    return error;
  }

  async function sendRequest<Route extends RouteDefinition>(
    route: Route,
    config: AxiosRequestConfig,
  ): Promise<RouteResponse<Route>> {
    const headers = { ...config.headers, ...authHeaders, 'Accept-Language': getLocale() };
    const { data, status } = await http
      .request<unknown>({ ...config, method: route.method, headers })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        const apiError = convertAxiosError(error);
        if (apiError.status !== 413 || apiError.isFromServer) throw reportFailure(apiError);
        // A reverse proxy's size limit is as final as the server's.
        const code = 'payload_too_large';
        throw new ApiError({ code, status: 413, message: getErrorMessage(code, getLocale()) });
      });
    // A captive portal or a misconfigured proxy can answer 200 with a page of its own.
    const isExpectedBody = route.response ? typeof data === 'object' && data !== null : !data;
    if (!isExpectedBody) {
      const message = `Response to ${route.method} ${route.path} has an unexpected body`;
      throw reportFailure(new ApiError({ code: 'invalid_response', message, status }));
    }
    listeners.forEach(listener => listener(true));
    return (route.response ? data : undefined) as RouteResponse<Route>;
  }

  async function upload<Route extends RouteDefinition>(
    route: Route,
    file: UploadFile,
    { query, signal, onProgress }: UploadOptions = {},
  ): Promise<RouteResponse<Route>> {
    const data = new FormData();
    data.append('file', file as Blob);
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let stallTimer = setTimeout(abortUpload, timeoutMs);
    signal?.addEventListener('abort', abortUpload);
    if (signal?.aborted) abortUpload();
    try {
      return await sendRequest(route, {
        url: buildRouteUrl(route, { query }),
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: event => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, timeoutMs);
          onProgress?.(event.progress ?? 0);
        },
      });
    } catch (error) {
      if (!controller.signal.aborted || signal?.aborted) throw error;
      const message = `Upload made no progress for ${timeoutMs} ms`;
      throw reportFailure(new ApiError({ code: 'timeout', message }));
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortUpload);
    }
  }

  return {
    call: (route, ...[input, options]) => {
      const parts: { params?: unknown; query?: unknown; body?: unknown } = input ?? {};
      return sendRequest(route, {
        url: buildRouteUrl(route, parts),
        data: parts.body,
        // False stops axios from declaring a form body on a request that has none.
        headers: { 'Content-Type': parts.body === undefined ? false : 'application/json' },
        signal: options?.signal,
      });
    },
    upload,
    uploadPhoto: (file, options) => upload(mediaRoutes.uploadPhoto, file, options),
    getLocale,
    getAuthHeaders: url => (url.startsWith(urlPrefix) ? authHeaders : undefined),
    subscribeToReachability: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
