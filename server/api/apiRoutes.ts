import {
  CODE_STATE_HEADER,
  sendSessionRequestSchema,
  validateCodeRequestSchema,
  type CodeRefusal,
  type SendSessionReply,
  type ValidateCodeReply,
} from '@probewise/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { getClientAddress } from '../clientAddress';
import { isDatabaseReachable, type DatabaseConnection } from '../database/connection';
import { createCodeLookup, getCodeState } from '../database/pairingCodes';
import { findSubmissionId, storeSubmission } from '../database/submissions';
import { createFailureLimiter } from '../failureLimiter';

/** Customers on a shop's Wi-Fi share one address, and there are 10^12 codes to guess from. */
const MAX_INVALID_CODE_COUNT = 200;

const compiledSendSessionSchema = z.compile(sendSessionRequestSchema, { strict: true });

/**
 * Both routes consult the limit after they look a code up. Checked before, a burst of guesses would
 * all pass it while none had been counted yet.
 */
export function addApiRoutes(server: FastifyInstance, connection: DatabaseConnection): void {
  const { database, pool } = connection;
  const findCode = createCodeLookup(pool);
  const codeLimiter = createFailureLimiter(pool, 'code', MAX_INVALID_CODE_COUNT);

  async function refuseCode(reply: FastifyReply, address: string, cause: CodeRefusal) {
    await codeLimiter.addFailure(address);
    reply.header(CODE_STATE_HEADER, cause).log.info({ cause }, 'code refused');
    return { status: 'invalid' } as const;
  }

  server.post('/codes/validate', async (request, reply): Promise<ValidateCodeReply> => {
    const { code } = validateCodeRequestSchema.parse(request.body);
    const address = getClientAddress(request);
    const pairingCode = await findCode(code);
    if (pairingCode === undefined) return refuseCode(reply, address, 'unknown');
    const state = getCodeState(pairingCode);
    if (state !== 'active') return refuseCode(reply, address, state);

    await codeLimiter.assertBelowLimit(address);
    return { status: 'valid', shopName: pairingCode.shopName };
  });

  server.post('/sessions', async (request, reply): Promise<SendSessionReply> => {
    const { code, payload } = compiledSendSessionSchema.parse(request.body);
    const address = getClientAddress(request);
    const pairingCode = await findCode(code);
    if (pairingCode === undefined) return refuseCode(reply, address, 'unknown');
    await codeLimiter.assertBelowLimit(address);

    const state = getCodeState(pairingCode);
    const isInactive = state === 'expired' || state === 'revoked';
    // An expired or revoked code still answers the retry of a request that it stored.
    const submissionId = isInactive
      ? await findSubmissionId(database, code, payload)
      : await storeSubmission(connection, pairingCode, payload);
    if (submissionId === undefined) return refuseCode(reply, address, isInactive ? state : 'used');
    return { status: 'sent', submissionId, shopName: pairingCode.shopName };
  });

  server.get('/health', async (_request, reply) => {
    const isHealthy = await isDatabaseReachable(database);
    return reply.code(isHealthy ? 200 : 503).send({ status: isHealthy ? 'ok' : 'unavailable' });
  });
}
