import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { version } from './config.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/open.js';
import { errorHandler, invalidInput } from './http/errors.js';
import {
  ignoreEmptyBodies,
  MAX_BODY_BYTES,
  MAX_SOCKET_MESSAGE_BYTES,
  refuseDeepBodies,
} from './http/limits.js';
import { guardRoutes } from './http/rules.js';
import { serveWebApp } from './http/webApp.js';
import { createJobRunner } from './jobs/runner.js';
import { withRuntime } from './runtime.js';
import { importFromSubjects } from './subjects.js';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      // The print bridge may be at any address in the shop, and a kitchen screen may be on plain HTTP.
      connectSrc: ['*', 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Cloud POS', version },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? undefined);
    return error ? { error: invalidInput(error) } : { value: data };
  };

// Given up front, these spare Fastify from loading its own. A response schema documents and does not filter.
const SCHEMA_COMPILERS = {
  buildValidator: () => validatorCompiler,
  buildSerializer: () => () => JSON.stringify,
};

// A database error's other properties can quote the row that failed.
const serializeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

// The route's pattern stands for the address, whose query may hold a customer's name or phone.
async function logAnswer({ log, method, routeOptions }, { statusCode, elapsedTime }) {
  log.debug(
    { route: `${method} ${routeOptions.url}`, status: statusCode, ms: Math.round(elapsedTime) },
    'Answered',
  );
}

async function registerSubjects(app, subjects) {
  app.addHook('onRoute', guardRoutes(app.runtime));
  app.addHook('onRequest', ignoreEmptyBodies);
  if (app.runtime.config.logLevel === 'debug') app.addHook('onResponse', logAnswer);
  app.addHook('preValidation', refuseDeepBodies);
  for (const { subject, routes } of subjects) {
    app.register(async (scope) => {
      scope.addHook('onRoute', (route) => {
        route.schema.tags ??= [subject];
      });
      await app.run(() => routes(scope));
    });
  }
}

/** Opens and migrates the database and returns the Fastify server, not yet listening and with jobs stopped. */
export async function buildServer({ config, clock = Date, logStream }) {
  const app = Fastify({
    logger: { level: config.logLevel, stream: logStream, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
    exposeHeadRoutes: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: (_address, hop) => hop < config.trustedProxies,
    schemaController: { compilersFactory: SCHEMA_COMPILERS },
    frameworkErrors: errorHandler({}),
  });
  const [database, subjects] = await Promise.all([openDatabase(config), importFromSubjects('routes.js')]);
  const runtime = { config, clock, database, log: app.log };
  app.decorate('runtime', runtime);
  app.decorate('run', (work, accountId) => withRuntime(runtime, work, accountId));
  const jobs = (await importFromSubjects('jobs.js')).flatMap((subject) => subject.jobs);
  app.decorate('jobs', createJobRunner(runtime, jobs));
  app.decorateRequest('caller', null);
  app.addHook('onClose', async () => {
    await app.jobs.stop();
    await database.close();
  });

  try {
    await app.run(migrate);
    app.setErrorHandler(errorHandler(Object.assign({}, ...subjects.map(({ statuses }) => statuses))));
    app.addHook('onRequest', (request, reply, next) => setSecurityHeaders(request.raw, reply.raw, next));
    // Any origin may call: requests carry a bearer token, and no cookie is ever set.
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
    await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
    await app.register(websocket, {
      options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
      errorHandler: (_error, socket) => socket.terminate(),
      // A polite close would wait half a minute for each tablet that has left the network.
      preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
    });
    await serveWebApp(app, config);
    await app.register((api) => registerSubjects(api, subjects));
    await app.ready();
  } catch (error) {
    await database.close();
    throw error;
  }
  return app;
}
