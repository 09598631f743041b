import {
  errorResponseSchema,
  type ParsedRouteInput,
  type RouteDefinition,
  type RouteResponse,
} from '@derkenar/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { RequestError } from '../errors';
import type { Authenticate, Session, Viewer } from '../session';
import { getBearerToken } from './bearerToken';

/** Answered even past capacity, so that a supervisor does not restart a busy instance. */
export const LIVENESS_PATH = '/health/live';

type Caller<Route extends RouteDefinition> = Route extends { access: 'public' }
  ? unknown
  : Route extends { access: 'session' }
    ? { session: Session }
    : { session: Session; viewer: Viewer };

type HandlerInput<Route extends RouteDefinition> = ParsedRouteInput<Route> &
  Caller<Route> & { request: FastifyRequest; reply: FastifyReply };

export interface Router {
  /** For plugins and for pages that are not part of the JSON API. */
  app: FastifyInstance;
  /** Serves a route of the contract. The caller and the input are checked before `handler` runs. */
  handle<Route extends RouteDefinition>(
    route: Route,
    handler: (input: HandlerInput<Route>) => Promise<RouteResponse<Route>>,
  ): void;
}

function buildSchema(route: RouteDefinition): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.response && { 200: route.response }),
      '4xx': errorResponseSchema,
      '5xx': errorResponseSchema,
    },
  };
}

export function createRouter(
  app: FastifyInstance,
  authenticate: Authenticate,
  assertCapacity: () => void,
): Router {
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.url !== LIVENESS_PATH) assertCapacity();
    done();
  });
  app.decorateRequest('session', null);
  return {
    app,
    handle(route, handler) {
      app.route({
        method: route.method,
        url: route.path,
        schema: buildSchema(route),
        // onRequest runs before the body is read.
        async onRequest(request) {
          if (route.access === 'public') return;
          const session = await authenticate(getBearerToken(request));
          if (route.access !== 'session' && !session.viewer)
            throw new RequestError('profile_required');
          request.setDecorator('session', session);
        },
        async handler(request, reply) {
          const session = request.getDecorator<Session | null>('session');
          const { params, query, body } = request;
          const input = { params, query, body, session, viewer: session?.viewer, request, reply };
          const result = await handler(input as unknown as HandlerInput<typeof route>);
          if (route.response) return result;
          return reply.sent ? reply : reply.code(204).send();
        },
      });
    },
  };
}
