import {
  buildRouteUrl,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@derkenar/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';

type UncheckedInput = { params?: unknown; query?: unknown; body?: unknown } & Pick<
  InjectOptions,
  'headers' | 'remoteAddress'
>;

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(app: FastifyInstance, token?: string) {
  /** Sends any input and returns the response, whatever its status. */
  function send(route: RouteDefinition, input: UncheckedInput = {}) {
    return app.inject({
      method: route.method,
      url: buildRouteUrl(route, input),
      payload: input.body as InjectOptions['payload'],
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...input.headers },
      remoteAddress: input.remoteAddress,
    });
  }

  /** Sends a request that must succeed, and returns its result. */
  async function call<Route extends RouteDefinition>(
    route: Route,
    input?: Partial<RouteInput<Route>>,
  ): Promise<RouteResponse<Route>> {
    const response = await send(route, input);
    if (response.statusCode >= 300) {
      throw new Error(
        `${route.method} ${route.path} returned ${response.statusCode}: ${response.body}`,
      );
    }
    return (route.response ? response.json() : undefined) as RouteResponse<Route>;
  }

  /** Sends any input and returns its status with the fields of the error, if there is one. */
  async function getOutcome(route: RouteDefinition, input?: UncheckedInput) {
    const response = await send(route, input);
    return {
      status: response.statusCode,
      ...(response.statusCode >= 400 && response.json<object>()),
    };
  }

  return { token, send, call, getOutcome };
}
