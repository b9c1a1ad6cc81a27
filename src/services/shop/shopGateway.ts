import type { Payload, SendSessionReply, ValidateCodeReply } from '@probewise/core';

export const REQUEST_TIMEOUT_MS = 15_000;

/** `retryable`: no answer, or a temporary one. `rejected`: the same request would fail again. */
export type GatewayProblem =
  { status: 'retryable'; retryAfterSec?: number } | { status: 'rejected' };

/** Neither method rejects: every failure resolves to a `GatewayProblem`. */
export interface ShopGateway {
  validateCode: (code: string) => Promise<ValidateCodeReply | GatewayProblem>;
  sendSession: (code: string, payload: Payload) => Promise<SendSessionReply | GatewayProblem>;
}
