import type { FastifyInstance } from 'fastify';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

const INITIALIZATION_CHANNEL = 'fastify.initialization';

interface RegisteredRoute {
  method: string;
  path: string;
  /** True for a route outside the OpenAPI document, such as a web page. */
  isHidden: boolean;
}

/** Runs `createServer`, and also returns the routes that it registers, without implicit HEAD routes. */
export async function recordRoutes<Server>(
  createServer: () => Promise<Server>,
): Promise<[Server, RegisteredRoute[]]> {
  const routes: RegisteredRoute[] = [];
  function addRouteHook(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', route => {
      for (const method of [route.method].flat().filter(name => name !== 'HEAD'))
        routes.push({ method, path: route.url, isHidden: !route.schema || 'hide' in route.schema });
    });
  }
  subscribe(INITIALIZATION_CHANNEL, addRouteHook);
  try {
    return [await createServer(), routes];
  } finally {
    unsubscribe(INITIALIZATION_CHANNEL, addRouteHook);
  }
}
