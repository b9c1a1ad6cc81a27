import { normalizePairingCode, type Payload } from '@probewise/core';

import {
  REQUEST_TIMEOUT_MS,
  type CodeRefusalReply,
  type GatewayProblem,
  type ShopGateway,
} from '@/services/shop/shopGateway';

const SHOP_NAME = 'Stand-in Repairs';

/** A shop that accepts any well-formed code. */
export function createFakeShop(isOnline: () => Promise<boolean>) {
  const state = {
    /** When set, every request gets this reply. */
    forcedReply: null as GatewayProblem | CodeRefusalReply | null,
    /** When true, a session is stored but its reply never arrives. */
    isLosingReplies: false,
    latencyMs: 400,
    requests: [] as ('validateCode' | 'sendSession')[],
    receivedPayloads: [] as Payload[],
  };

  async function findRefusal(request: 'validateCode' | 'sendSession', code: string) {
    state.requests.push(request);
    const isTimedOut = state.latencyMs >= REQUEST_TIMEOUT_MS;
    await new Promise(resolve =>
      setTimeout(resolve, Math.min(state.latencyMs, REQUEST_TIMEOUT_MS))
    );
    if (isTimedOut || !(await isOnline())) return { status: 'retryable' as const };
    if (normalizePairingCode(code) === null) return { status: 'invalid' as const };
    return state.forcedReply;
  }

  const gateway: ShopGateway = {
    validateCode: async code =>
      (await findRefusal('validateCode', code)) ?? { status: 'valid', shopName: SHOP_NAME },
    sendSession: async (code, payload) => {
      const refusal = await findRefusal('sendSession', code);
      if (refusal !== null) return refusal;
      state.receivedPayloads.push(payload);
      if (state.isLosingReplies) return { status: 'retryable' };
      return { status: 'sent', submissionId: payload.session.id, shopName: SHOP_NAME };
    },
  };
  return { gateway, state };
}
