import {
  sendSessionRequestSchema,
  validateCodeRequestSchema,
  type SendSessionReply,
  type ValidateCodeReply,
} from '@probewise/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { isDatabaseReachable, type DatabaseConnection } from '../database/connection';
import { findCode, getCodeState, type PairingCode } from '../database/pairingCodes';
import { findReceipt, storeSubmission } from '../database/submissions';
import type { FailureLimiter } from '../failureLimiter';

const compiledSendSessionSchema = z.compile(sendSessionRequestSchema, { strict: true });

export function addApiRoutes(
  server: FastifyInstance,
  connection: DatabaseConnection,
  codeLimiter: FailureLimiter
): void {
  const { database } = connection;

  async function refuseCode(reply: FastifyReply, pairingCode: PairingCode | undefined) {
    await codeLimiter.addFailure(reply.request);
    const cause = pairingCode === undefined ? 'unknown' : getCodeState(pairingCode);
    reply.header('Probewise-Code-State', cause).log.info({ cause }, 'code refused');
    return { status: 'invalid' } as const;
  }

  server.post('/codes/validate', async (request, reply): Promise<ValidateCodeReply> => {
    const body = validateCodeRequestSchema.parse(request.body);
    await codeLimiter.assertBelowLimit(request);
    const pairingCode = await findCode(database, body.code);
    if (pairingCode === undefined || getCodeState(pairingCode) !== 'active') {
      return refuseCode(reply, pairingCode);
    }
    return { status: 'valid', shopName: pairingCode.shopName };
  });

  server.post('/sessions', async (request, reply): Promise<SendSessionReply> => {
    const { code, payload } = compiledSendSessionSchema.parse(request.body);
    const isBelowLimit = codeLimiter.buildBelowLimitCondition(request);
    const receipt = await storeSubmission(connection, code, payload, isBelowLimit);
    if (receipt !== undefined) return { status: 'sent', ...receipt };

    await codeLimiter.assertBelowLimit(request);
    const earlierReceipt = await findReceipt(database, code, payload);
    if (earlierReceipt !== undefined) return { status: 'sent', ...earlierReceipt };
    return refuseCode(reply, await findCode(database, code));
  });

  server.get('/health', async (_request, reply) => {
    const isHealthy = await isDatabaseReachable(database);
    return reply.code(isHealthy ? 200 : 503).send({ status: isHealthy ? 'ok' : 'unavailable' });
  });
}
