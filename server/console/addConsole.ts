import path from 'node:path';

import fastifyCookie from '@fastify/cookie';
import fastifyCsrf from '@fastify/csrf-protection';
import fastifyFormBody from '@fastify/formbody';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { REPORT_STYLES } from '@probewise/core';
import type { FastifyInstance } from 'fastify';

import type { DatabaseConnection } from '../database/connection';
import { createErrorHandler } from '../httpErrors';

import { addCheckupRoutes } from './checkupRoutes';
import { addCodeRoutes } from './codeRoutes';
import { sendErrorPage } from './replies';
import { throwNotFound } from './requests';
import { addSignInRoutes, requireSignIn } from './signInRoutes';

const STATIC_DIRECTORIES = [
  path.join(__dirname, 'public'),
  path.dirname(require.resolve('@expo-google-fonts/dm-sans/package.json')),
  path.dirname(require.resolve('@expo-google-fonts/ibm-plex-sans/package.json')),
  path.dirname(require.resolve('@expo-google-fonts/raleway/package.json')),
];

export async function addConsole(
  server: FastifyInstance,
  connection: DatabaseConnection
): Promise<void> {
  const { database } = connection;
  await server.register(fastifyHelmet, {
    // The reverse proxy owns HTTPS; the upgrade would break the console on plain loopback.
    contentSecurityPolicy: { directives: { styleSrc: ["'self'"], upgradeInsecureRequests: null } },
  });
  await server.register(fastifyFormBody);
  await server.register(fastifyCookie);
  await server.register(fastifyCsrf);
  await server.register(fastifyStatic, {
    root: STATIC_DIRECTORIES,
    prefix: '/static/',
    allowedPath: filePath => filePath.startsWith('/console.') || filePath.endsWith('.ttf'),
  });

  server.addHook('preHandler', (request, reply, done) => {
    if (request.method === 'POST' && !request.is404) server.csrfProtection(request, reply, done);
    else done();
  });
  server.setErrorHandler(createErrorHandler(database, sendErrorPage));
  server.setNotFoundHandler(throwNotFound);

  server.get('/static/report.css', (_request, reply) => reply.type('text/css').send(REPORT_STYLES));
  addSignInRoutes(server, connection);
  await server.register((signedInScope, _options, done) => {
    requireSignIn(signedInScope, database);
    addCheckupRoutes(signedInScope, database);
    addCodeRoutes(signedInScope, database);
    done();
  });
}
