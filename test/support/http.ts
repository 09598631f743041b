import { buildRouteUrl, type RouteDefinition } from '@derkenar/contract';

export async function postJson(url: string, body: object) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Sends a request of the contract over the network, whatever its outcome. */
export function fetchRoute(
  baseUrl: string,
  token: string | undefined,
  route: RouteDefinition,
  { body, ...input }: { params?: unknown; query?: unknown; body?: unknown } = {},
) {
  const isForm = body instanceof FormData;
  return fetch(baseUrl + buildRouteUrl(route, input), {
    method: route.method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(!isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
}
