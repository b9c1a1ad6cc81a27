import type { CodeRefusal, Payload, SendSessionReply, ValidateCodeReply } from '@probewise/core';

export const REQUEST_TIMEOUT_MS = 15_000;

/** `retryable`: no answer, or a temporary one. `rejected`: the same request would fail again. */
export type GatewayProblem =
  { status: 'retryable'; retryAfterSec?: number } | { status: 'rejected' };

/** `cause` is set for a code that the server knows, but no longer accepts. */
export interface CodeRefusalReply {
  status: 'invalid';
  cause?: CodeRefusal;
}

type GatewayReply<Reply> =
  Exclude<Reply, { status: 'invalid' }> | CodeRefusalReply | GatewayProblem;

/** Neither method rejects: every failure resolves to a `GatewayProblem`. */
export interface ShopGateway {
  validateCode: (code: string) => Promise<GatewayReply<ValidateCodeReply>>;
  sendSession: (code: string, payload: Payload) => Promise<GatewayReply<SendSessionReply>>;
}
