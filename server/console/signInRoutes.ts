import { createHash } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getClientAddress } from '../clientAddress';
import type { Database, DatabaseConnection } from '../database/connection';
import {
  createConsoleSession,
  deleteConsoleSession,
  findSignedInShop,
  normalizeLogin,
} from '../database/shops';
import { createFailureLimiter } from '../failureLimiter';

import { renderSignIn } from './pages/signIn';
import { sendPage } from './replies';
import { formTextSchema, getCookieOptions } from './requests';

const SESSION_COOKIE = 'probewise_session';

/** Both limits apply to one client address. */
const MAX_FAILURES_PER_LOGIN = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

/** A path on this server. A browser reads `//` and `/\` as the start of another host. */
const LOCAL_PATH = /^\/(?![/\\])[!-~]*$/;

/** `next` is the page to show after signing in. */
const destinationSchema = z.object({ next: z.string().regex(LOCAL_PATH).catch('/') });

const signInFormSchema = destinationSchema.extend({
  login: formTextSchema.max(200),
  password: z.string().max(200),
});

function getSignInUrl({ method, url }: FastifyRequest): string {
  return method === 'GET' && url !== '/' ? `/sign-in?next=${encodeURIComponent(url)}` : '/sign-in';
}

export function requireSignIn(server: FastifyInstance, database: Database): void {
  server.addHook('onRequest', async (request, reply) => {
    request.shop = await findSignedInShop(database, request.cookies[SESSION_COOKIE] ?? '');
    if (request.shop === undefined) return reply.redirect(getSignInUrl(request), 303);
  });
}

export function addSignInRoutes(
  server: FastifyInstance,
  { database, pool }: DatabaseConnection
): void {
  const loginLimiter = createFailureLimiter(pool, 'login', MAX_FAILURES_PER_LOGIN);
  const addressLimiter = createFailureLimiter(pool, 'password', MAX_FAILURES_PER_ADDRESS);

  /** Counts a failure before it verifies `password`, so concurrent attempts cannot exceed a limit. */
  async function attemptSignIn(address: string, login: string, password: string) {
    // The hash bounds the key's length, and keeps a password typed as a login out of the table.
    const loginHash = createHash('sha256').update(normalizeLogin(login)).digest('hex');
    const loginKey = `${address}:${loginHash}`;
    await loginLimiter.addFailure(loginKey);
    await addressLimiter.addFailure(address);

    const token = await createConsoleSession(database, login, password);
    if (token !== null) {
      await loginLimiter.removeFailure(loginKey);
      await addressLimiter.removeFailure(address);
    }
    return token;
  }

  server.get('/sign-in', (request, reply) => {
    const { next } = destinationSchema.parse(request.query);
    return sendPage(reply, 'Sign in', csrfField => renderSignIn(csrfField, next));
  });

  server.post('/sign-in', async (request, reply) => {
    const { login, password, next } = signInFormSchema.parse(request.body);
    // Passwords are generated without spaces, so any around one came from copying it.
    const token = await attemptSignIn(getClientAddress(request), login, password.trim());
    if (token === null) {
      return sendPage(reply.code(401), 'Sign in', csrfField =>
        renderSignIn(csrfField, next, login)
      );
    }
    return reply.setCookie(SESSION_COOKIE, token, getCookieOptions(request)).redirect(next, 303);
  });

  server.post('/sign-out', async (request, reply) => {
    await deleteConsoleSession(database, request.cookies[SESSION_COOKIE] ?? '');
    return reply.clearCookie(SESSION_COOKIE, getCookieOptions(request)).redirect('/sign-in', 303);
  });
}
