import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { createBacklogWaiter } from './acceptBacklog';
import { DATA_ROUTES } from './dataRoutes';
import { registerProbes } from './probes';
import { BUILD_TIMEOUT_MS, createBuildQueue, type BuildQueue } from './buildQueue';
import { registerDocumentation } from './documentation';
import { handleError } from './errorHandler';
import { HttpProblem } from './HttpProblem';
import { registerProtection } from './protection';
import { registerDataRoute, type DataRouteDependencies } from './registerDataRoute';
import { createRequestScheduler } from './requestScheduler';
import { rejectUnknownParameters } from './unknownParameters';

const MAX_CONNECTIONS = 10_000;
const REQUEST_TIMEOUT_MS = 30_000;

/** Closes a connection whose client does not read. It outlasts the longest wait for a build. */
const INACTIVITY_TIMEOUT_MS = BUILD_TIMEOUT_MS + 5000;

/** No route reads a body. */
const MAX_BODY_BYTES = 1024;

export interface AppOptions extends Omit<DataRouteDependencies, 'buildQueue' | 'waitForBacklog'> {
  logger: FastifyBaseLogger;
  buildQueue?: BuildQueue;
  inactivityTimeoutMs?: number;
}

/** Assembles the API. The caller owns `database`, and keeps `cache` informed of changes. */
export async function buildApp({
  logger,
  buildQueue = createBuildQueue(),
  inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS,
  ...dependencies
}: AppOptions): Promise<FastifyInstance> {
  const { database, settings } = dependencies;
  const app = fastify({
    loggerInstance: logger,
    // The privacy policy promises that no client address is logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: () => logger,
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: inactivityTimeoutMs,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
    // Fastify's own 503 would skip CORS and the problem format. The request is answered instead.
    return503OnClosing: false,
  });
  app.server.maxConnections = MAX_CONNECTIONS;
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  const scheduleRequest = createRequestScheduler();
  app.addHook('onRequest', (_request, _reply, done) => scheduleRequest(done));
  rejectUnknownParameters(app);
  await registerProtection(app, settings);
  await registerDocumentation(app);

  const waitForBacklog = createBacklogWaiter(app.server);
  for (const route of DATA_ROUTES) {
    registerDataRoute(app, route, { ...dependencies, buildQueue, waitForBacklog });
  }
  registerProbes(app, database);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new HttpProblem(404, 'No such route. See /docs.');
  });
  return app;
}
