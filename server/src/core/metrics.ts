import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from './context';
import { OperatorError } from './errors';
import { defineRowQuery } from './query';

const DURATION_BUCKETS = [0.005, 0.02, 0.05, 0.2, 1, 5];

const countJobs = defineRowQuery(
  () => sql<{ due: number; running: number; failed: number }>`
    select
      count(*) filter (where locked_at is null and run_at <= now() and attempts < max_attempts)::int as due,
      count(locked_at)::int as running,
      count(last_error)::int as failed
    from graphile_worker.jobs`,
);

function createRegistry(app: FastifyInstance, { database, realtime }: ServerContext): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'derkenar_request_duration_seconds',
    help: 'Time to answer an HTTP request or a socket event.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS,
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  realtime.observeEvents((route, status, durationMs) =>
    requestDuration.observe({ method: 'SOCKET', route, status }, durationMs / 1000),
  );

  new Gauge({
    name: 'derkenar_sockets',
    help: 'Open Socket.IO connections.',
    registers,
    collect() {
      this.set(realtime.getSocketCount());
    },
  });
  new Gauge({
    name: 'derkenar_event_link_up',
    help: '1 while connected to the service that carries socket events between instances.',
    registers,
    collect() {
      this.set(Number(realtime.isLinkUp()));
    },
  });
  new Gauge({
    name: 'derkenar_database_waiting_queries',
    help: 'Queries and transactions that wait for a database connection.',
    registers,
    collect() {
      this.set(database.getWaitingCount());
    },
  });
  new Gauge({
    name: 'derkenar_jobs',
    help: 'Background jobs of all instances. Absent while the database is unreachable.',
    labelNames: ['state'],
    registers,
    async collect() {
      const counts = await countJobs(database).catch(() => undefined);
      this.reset();
      if (counts) for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
    },
  });
  return registry;
}

/** Serves Prometheus metrics on a listener of their own until `app` closes. Call it before `listen`. */
export async function serveMetrics(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { config, logger } = context;
  const registry = createRegistry(app, context);
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      text => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      (error: unknown) => {
        logger.error({ err: error }, 'metrics collection failed');
        response.writeHead(500).end();
      },
    );
  });
  await once(server.listen(config.metricsPort, config.metricsHost), 'listening').catch(
    (error: Error) => {
      throw new OperatorError(`Cannot listen on METRICS_HOST and METRICS_PORT: ${error.message}`);
    },
  );
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
