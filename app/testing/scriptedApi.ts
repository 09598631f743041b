import {
  ERROR_STATUSES,
  getErrorMessage,
  type ErrorCode,
  type RouteDefinition,
  type RouteResponse,
} from '@derkenar/contract';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'https://derkenar.test';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Reply = Pick<AxiosResponse, 'status' | 'data'>;
type Responder<Result> = (request: RecordedRequest) => Result | Promise<Result>;

export interface ScriptedApi {
  /** Sets the response of `route`, replacing any earlier one. */
  reply: <Route extends RouteDefinition>(
    route: Route,
    response?: RouteResponse<Route> | Responder<RouteResponse<Route>>,
  ) => void;
  replyWithError: (
    route: RouteDefinition,
    code: ErrorCode,
    fields?: Record<string, string>,
  ) => void;
  getRequests: (route: RouteDefinition) => RecordedRequest[];
}

function matchesRoute(route: RouteDefinition, { method, path }: RecordedRequest): boolean {
  return (
    route.method === method && new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path)
  );
}

/**
 * Replaces axios's transport, so the real API client runs against scripted replies.
 * A route without a reply fails as if the device were offline.
 */
export function createScriptedApi(): ScriptedApi {
  const responders = new Map<RouteDefinition, Responder<Reply>>();
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const url = new URL(`${API_URL}${config.url}`);
    const request = {
      method: String(config.method).toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const [, respond] = [...responders].find(([route]) => matchesRoute(route, request)) ?? [];
    // A timeout, which the client does not retry, leaves no timer running after the test.
    if (!respond) throw new AxiosError('No scripted reply', AxiosError.ECONNABORTED, config);
    const response = { ...(await respond(request)), statusText: '', headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError('Scripted error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    reply(route, response) {
      responders.set(route, async request => ({
        status: 200,
        data: response instanceof Function ? await response(request) : response,
      }));
    },
    replyWithError(route, code, fields) {
      const data = { code, message: getErrorMessage(code, 'tr'), fields };
      responders.set(route, () => ({ status: ERROR_STATUSES[code], data }));
    },
    getRequests: route => requests.filter(request => matchesRoute(route, request)),
  };
}
