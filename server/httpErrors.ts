import { describeValidationError, MAX_MESSAGE_BYTES } from '@probewise/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { isDatabaseReachable, type Database } from './database/connection';

/** Socket errors, and PostgreSQL's classes for connection, resources, object state and cancellation. */
const OUTAGE_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|55|57)/;

/** pg's errors for a pool whose connections all stay busy, and for a closed socket. They have no code. */
const OUTAGE_ERROR_MESSAGE = /^(timeout exceeded when trying to connect|Connection terminated)/;

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, number> = {}
  ) {
    super(message);
  }
}

async function classifyError(database: Database, error: FastifyError): Promise<HttpError> {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return new HttpError(400, describeValidationError(error));

  const { statusCode = 500, message, code } = error;
  if (statusCode === 413)
    return new HttpError(413, `The request body is over ${MAX_MESSAGE_BYTES} bytes.`);
  if (statusCode < 500) return new HttpError(statusCode, message);
  const isOutage = OUTAGE_ERROR_CODE.test(code) || OUTAGE_ERROR_MESSAGE.test(message);
  if (isOutage || !(await isDatabaseReachable(database))) {
    return new HttpError(503, 'The database is unavailable. Try again in a moment.');
  }
  return new HttpError(500, 'The server failed to handle the request.');
}

export function createErrorHandler(
  database: Database,
  sendError: (reply: FastifyReply, error: HttpError) => FastifyReply
) {
  return async (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const httpError = await classifyError(database, error);
    if (httpError.statusCode >= 500) {
      // A database error's other fields can quote a code or a note.
      request.log.error({ errorCode: error.code, stack: error.stack }, 'request failed');
    }
    return sendError(reply.code(httpError.statusCode).headers(httpError.headers), httpError);
  };
}
