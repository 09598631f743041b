import {
  errorResponseSchema,
  type ErrorCode,
  type ParsedRouteInput,
  type RouteDefinition,
  type RouteResponse,
} from '@derkenar/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Admission } from '../admission';
import { RequestError } from '../errors';
import { requireViewer, type Authenticate, type Session, type Viewer } from '../session';
import { getBearerToken } from './bearerToken';

/** Answered even past capacity, so that a supervisor does not restart a busy instance. */
export const LIVENESS_PATH = '/health/live';

const INPUT_ERROR_CODES: ErrorCode[] = ['invalid_input', 'not_found'];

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
  /** Serves a read whose `handler` checks the caller, by passing `token` to a `defineAuthenticatedQuery`. */
  handleUnverified<Route extends RouteDefinition & { method: 'GET'; access?: undefined }>(
    route: Route,
    handler: (input: ParsedRouteInput<Route> & { token: unknown }) => Promise<RouteResponse<Route>>,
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
  admitRequest: Admission['admitRequest'],
): Router {
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.url === LIVENESS_PATH) done();
    else admitRequest(request.socket, done);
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
          if (route.access !== 'session') requireViewer(session);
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
    handleUnverified(route, handler) {
      app.get(route.path, { schema: buildSchema(route), attachValidation: true }, async request => {
        const token = getBearerToken(request);
        try {
          if (request.validationError) throw request.validationError;
          const input = { params: request.params, query: request.query, token };
          return await handler(input as unknown as Parameters<typeof handler>[0]);
        } catch (error) {
          // As in `handle`, a refusal of the caller precedes a refusal of the input.
          if (error instanceof RequestError && INPUT_ERROR_CODES.includes(error.code))
            requireViewer(await authenticate(token));
          throw error;
        }
      });
    },
  };
}
