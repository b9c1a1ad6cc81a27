import { z } from 'zod';

import { codeRefusalSchema } from '../shop/shopProtocol';

import { timestampSchema } from './session';

const TRANSFER_ERRORS = [
  'invalid_code',
  'unreachable',
  'rejected',
  'cancelled',
  'payload_unreadable',
  'station_disconnected',
  'station_timeout',
  'station_error',
] as const;

export const shopTransferSchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  channel: z.enum(['code', 'usb']),
  code: z.string().optional(),
  status: z.enum(['queued', 'sending', 'sent', 'failed']),
  attempts: z.int().nonnegative(),
  lastError: z.enum(TRANSFER_ERRORS).optional(),
  /** The server's cause of an `invalid_code`. */
  codeRefusal: codeRefusalSchema.optional(),
  sentAt: timestampSchema.optional(),
  /** The server has asked for no further attempt before this time. */
  retryAt: timestampSchema.optional(),
  /** On the code channel, it is known once the server has validated the code. */
  shopName: z.string().optional(),
  /** The session's revision in the payload. */
  revision: z.int().optional(),
  /** True once the session has changed since that revision. */
  isOutdated: z.boolean().optional(),
  /** True when a payload left for this code and no reply came, so the shop may have it. */
  hasUnansweredRequest: z.boolean().optional(),
  /** True when it failed after a later transfer of its session had started, until it is dismissed. */
  isFailureUnacknowledged: z.boolean().optional(),
});

export type ShopTransfer = z.infer<typeof shopTransferSchema>;
