import { z } from 'zod';
import { defineRoutes } from './route';

export const systemRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server answers and its database accepts writes',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get this API’s OpenAPI document',
    access: 'public',
  },
});
