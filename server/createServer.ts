import { MAX_MESSAGE_BYTES } from '@probewise/core';
import closeWithGrace from 'close-with-grace';
import fastify, { type FastifyInstance } from 'fastify';

import { addApiRoutes } from './api/apiRoutes';
import type { ServerConfig } from './config';
import { addConsole } from './console/addConsole';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { createErrorHandler } from './httpErrors';
import { RequestLogController } from './RequestLogController';

/** Migrates the database and builds the server, without listening. */
export async function createServer(config: ServerConfig) {
  await migrateDatabase(config.DATABASE_URL);
  const connection = connectDatabase(config.DATABASE_URL);
  const { database } = connection;

  const server = fastify({
    bodyLimit: MAX_MESSAGE_BYTES,
    requestTimeout: 30_000,
    trustProxy: config.TRUST_PROXY,
    logger: {
      level: config.LOG_LEVEL,
      serializers: {
        req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions.url, ip }),
      },
    },
    logController: new RequestLogController(),
  });
  server.addHook('onClose', () => database.destroy());
  server.setErrorHandler(
    createErrorHandler(database, (reply, { message }) => reply.send({ message }))
  );

  addApiRoutes(server, connection);
  await server.register(scope => addConsole(scope, connection));
  return { server, database };
}

/** Serves until SIGINT or SIGTERM, then finishes the pending requests and exits. */
export async function serveUntilSignal(server: FastifyInstance, config: ServerConfig) {
  closeWithGrace(async ({ err, signal }) => {
    server.log[err === undefined ? 'info' : 'error'](
      { signal, stack: err?.stack },
      'shutting down'
    );
    // A connection that is busy now would otherwise stay open after its reply. 0 means no timeout.
    server.server.keepAliveTimeout = 1;
    await server.close();
  });
  return server.listen({ host: config.HOST, port: config.PORT });
}
