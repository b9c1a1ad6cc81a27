import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { createConsoleSession, deleteConsoleSession, findSignedInShop } from '../database/shops';
import type { FailureLimiter } from '../failureLimiter';

import { renderSignIn } from './pages/signIn';
import { sendPage } from './replies';

const SESSION_COOKIE = 'probewise_session';

const credentialsSchema = z.object({
  login: z
    .string()
    .trim()
    .max(200)
    .regex(/^\P{Cc}*$/u, 'Remove the invisible control characters.'),
  password: z.string().max(200),
});

export function requireSignIn(server: FastifyInstance, database: Database): void {
  server.addHook('onRequest', async (request, reply) => {
    request.shop = await findSignedInShop(database, request.cookies[SESSION_COOKIE] ?? '');
    if (request.shop === undefined) return reply.redirect('/sign-in', 303);
  });
}

export function addSignInRoutes(
  server: FastifyInstance,
  database: Database,
  passwordLimiter: FailureLimiter
): void {
  server.get('/sign-in', (_request, reply) =>
    sendPage(reply, 'Sign in', csrfField => renderSignIn(csrfField))
  );

  server.post('/sign-in', async (request, reply) => {
    const { login, password } = credentialsSchema.parse(request.body);
    // The attempt counts as wrong until it is proven right, so parallel guesses cannot pass the limit.
    await passwordLimiter.addFailure(request);
    // Passwords are generated without spaces, so any around one came from copying it.
    const token = await createConsoleSession(database, login, password.trim());
    if (token === null)
      return sendPage(reply.code(401), 'Sign in', csrfField => renderSignIn(csrfField, login));

    await passwordLimiter.removeFailure(request);
    return reply.setCookie(SESSION_COOKIE, token).redirect('/', 303);
  });

  server.post('/sign-out', async (request, reply) => {
    await deleteConsoleSession(database, request.cookies[SESSION_COOKIE] ?? '');
    return reply.clearCookie(SESSION_COOKIE).redirect('/sign-in', 303);
  });
}
