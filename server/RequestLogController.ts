import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one `info` line per request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error == null) reply.log.info(fields, 'request completed');
    else reply.log.error({ ...fields, stack: error.stack }, 'request errored');
  }
}
