import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import { API_PATHS } from '../domain/api/routes';
import { ApiError, handleError } from './api-error';
import type { ServerConfig } from './config';
import { limitRequestRate } from './rate-limit';
import { createRoutes, type RouteOverrides } from './routes';

/** Closes the connections of clients that upload too slowly. */
const HTTP_OPTIONS = { headersTimeout: 10_000, requestTimeout: 30_000, connectionsCheckingInterval: 5000 };
/** Longer than the idle timeout of common load balancers, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Resolves when the server is listening. */
export async function startServer(config: ServerConfig, overrides: RouteOverrides = {}): Promise<Server> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins }));
  app.use(except(API_PATHS.health, limitRequestRate(config)));
  app.route('/', createRoutes(config, overrides));
  app.notFound((context) => handleError(new ApiError('route_not_found', 'unknown method or path'), context));
  app.onError(handleError);

  const server = createServer(
    { ...HTTP_OPTIONS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(config.port, config.host), 'listening');
  return server;
}
