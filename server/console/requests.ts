import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { FIRST_PAGE_CURSOR } from '../database/paging';
import type { Shop } from '../database/shops';
import { HttpError } from '../httpErrors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require signing in. */
    shop?: Shop;
  }
}

export const MAX_QUERY_LENGTH = 100;

/** A form's one-line field. PostgreSQL's `text` cannot hold a NUL. */
export const formTextSchema = z
  .string()
  .trim()
  .regex(/^\P{Cc}*$/u, 'Remove the invisible control characters.');

const idParametersSchema = z.object({ id: z.guid() });
const pageQuerySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

const searchQuerySchema = z.object({ q: z.string().trim().max(MAX_QUERY_LENGTH).default('') });

export function throwNotFound(): never {
  throw new HttpError(404, 'This page doesn’t exist, or it has been deleted.');
}

export function getShopId(request: FastifyRequest): string {
  if (request.shop === undefined)
    throw new Error(`route ${request.url} does not require signing in`);
  return request.shop.id;
}

export function readIdParameter(request: FastifyRequest): string {
  return idParametersSchema.safeParse(request.params).data?.id ?? throwNotFound();
}

export function readPageCursor(request: FastifyRequest): string {
  const query = pageQuerySchema.safeParse(request.query).data ?? throwNotFound();
  return query.before ?? FIRST_PAGE_CURSOR;
}

export function readSearchQuery(request: FastifyRequest): string {
  return searchQuerySchema.parse(request.query).q;
}

/** Reads `X-Forwarded-Proto` from any peer, because a false `https` affects only that peer's cookie. */
export function getCookieOptions({ headers }: FastifyRequest) {
  const secure = /https/i.test(String(headers['x-forwarded-proto']));
  return { path: '/', httpOnly: true, sameSite: 'lax', secure } as const;
}
