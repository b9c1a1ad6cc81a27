import {
  sendSessionRequestSchema,
  validateCodeRequestSchema,
  type SendSessionReply,
  type ValidateCodeReply,
} from '@probewise/core';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { isDatabaseReachable, type Database } from '../database/connection';
import { findCode, getCodeState, type PairingCode } from '../database/pairingCodes';
import { storeSubmission } from '../database/submissions';
import type { FailureLimiter } from '../failureLimiter';

export function addApiRoutes(
  server: FastifyInstance,
  database: Database,
  codeLimiter: FailureLimiter
): void {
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
    const { code, payload } = sendSessionRequestSchema.parse(request.body);
    await codeLimiter.assertBelowLimit(request);
    const receipt = await storeSubmission(database, code, payload);
    if (receipt === undefined) return refuseCode(reply, await findCode(database, code));
    return { status: 'sent', ...receipt };
  });

  server.get('/health', async (_request, reply) => {
    const isHealthy = await isDatabaseReachable(database);
    return reply.code(isHealthy ? 200 : 503).send({ status: isHealthy ? 'ok' : 'unavailable' });
  });
}
