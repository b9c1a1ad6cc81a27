import {
  CODE_STATE_HEADER,
  codeRefusalSchema,
  sendSessionReplySchema,
  validateCodeReplySchema,
} from '@probewise/core';
import axios, { HttpStatusCode, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import {
  REQUEST_TIMEOUT_MS,
  type CodeRefusalReply,
  type GatewayProblem,
  type ShopGateway,
} from './shopGateway';

const RETRYABLE_CLIENT_ERRORS: number[] = [
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

function classifyProblem({ status, headers }: AxiosResponse): GatewayProblem {
  const isClientError = status >= 400 && status < 500;
  if (isClientError && !RETRYABLE_CLIENT_ERRORS.includes(status)) return { status: 'rejected' };
  const retryAfterSec = Number(headers['retry-after']);
  return retryAfterSec > 0 ? { status: 'retryable', retryAfterSec } : { status: 'retryable' };
}

function readRefusal({ headers }: AxiosResponse): CodeRefusalReply {
  const cause = codeRefusalSchema.catch('unknown').parse(headers[CODE_STATE_HEADER]);
  return cause === 'unknown' ? { status: 'invalid' } : { status: 'invalid', cause };
}

export function createShopGateway(baseUrl: string): ShopGateway {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });

  async function postJson<Reply extends { status: string }>(
    path: string,
    body: object,
    replySchema: z.ZodType<Reply>
  ): Promise<Reply | CodeRefusalReply | GatewayProblem> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.post(path, body, { signal }).catch(() => null);
    if (response === null) return { status: 'retryable' };
    // A captive portal also answers 200, so only the protocol's own reply counts.
    const reply = replySchema.safeParse(response.data);
    if (response.status !== 200 || !reply.success) return classifyProblem(response);
    return reply.data.status === 'invalid' ? readRefusal(response) : reply.data;
  }

  return {
    validateCode: code => postJson('/codes/validate', { code }, validateCodeReplySchema),
    sendSession: (code, payload) =>
      postJson('/sessions', { code, payload }, sendSessionReplySchema),
  };
}
