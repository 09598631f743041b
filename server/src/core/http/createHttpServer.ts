import { maxHeaderSize } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_JSON_BODY_BYTES } from '@derkenar/contract';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Config } from '../config';
import { createInputError, RequestError } from '../errors';
import { sendError } from './errorHandler';
import { DEFAULT_HEADERS } from './securityHeaders';

const IDLE_CHECK_INTERVAL_MS = 100;
const UNUSED_CHECK_INTERVAL_MS = 1000;

function configureBodyParsing(app: FastifyInstance): void {
  // Many clients send the JSON content type with requests that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new RequestError('malformed_request'), undefined),
  );
}

function configureSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => data => {
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };
    // A malformed id names no item.
    if (httpPart === 'params') return { error: new RequestError('not_found') };
    return { error: createInputError(result.error) };
  });
  // Parsing drops every field that the contract does not declare.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return data => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(data));
  });
}

// Node closes idle connections once, so one whose request finishes later would delay the shutdown.
// It never counts a connection as idle before its first request.
function closeIdleConnectionsOnShutdown(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  app.server.on('connection', connection => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  function closeUnusedConnections(): void {
    for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
  }

  const timers: NodeJS.Timeout[] = [];
  app.addHook('preClose', async () => {
    timers.push(
      setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
      setInterval(closeUnusedConnections, UNUSED_CHECK_INTERVAL_MS),
    );
  });
  app.addHook('onClose', async () => timers.forEach(clearInterval));
}

/** Creates Fastify with the conventions that every route shares. */
export async function createHttpServer(
  config: Config,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // Fastify's own request log holds the URL, and with it search text.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 5 * 60 * 1000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
    // A request that arrives during shutdown is served, with `Connection: close`.
    return503OnClosing: false,
    // The default of 10 s also applies to the hooks that drain the server.
    pluginTimeout: 0,
    // The schemas judge parameters, so that an overlong id gets 404 like any other malformed one.
    routerOptions: { maxParamLength: maxHeaderSize },
  });
  configureBodyParsing(app);
  configureSchemas(app);
  closeIdleConnectionsOnShutdown(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new RequestError('not_found'), request, reply),
  );

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime * 10) / 10,
      },
      'request completed',
    );
    done();
  });

  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 7200,
    });
  }
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Derkenar API', version: '1' },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
