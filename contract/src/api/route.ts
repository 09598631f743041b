import type { z } from 'zod';

/** One HTTP route. The server, its OpenAPI document and the app's client all derive from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `public` needs no token and `session` no profile. By default a route needs both. */
  access?: 'public' | 'session';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** True when the request is multipart form data with one field, `file`. */
  isUpload?: true;
  /** The JSON result. Without it the route answers 204 or sends its own content. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The parts of a request as a client writes them. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** The parts of a request after validation. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = Route extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** Keeps each route's exact type while checking its shape. */
export function defineRoutes<const Routes extends Record<string, RouteDefinition>>(
  routes: Routes,
): Routes {
  return routes;
}

/** Returns the path and query string of a request. Undefined and null query values are omitted. */
export function buildRouteUrl(
  route: RouteDefinition,
  input: { params?: unknown; query?: unknown } = {},
): string {
  const params = new Map(Object.entries(input.params ?? {}));
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const queryString = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
