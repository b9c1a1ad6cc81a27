import { z } from 'zod';

import { timestampSchema } from './session';

const TRANSFER_ERRORS = [
  'invalid_code',
  'unreachable',
  'rejected',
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
  sentAt: timestampSchema.optional(),
  /** On the code channel, it is known once the server has validated the code. */
  shopName: z.string().optional(),
});

export type ShopTransfer = z.infer<typeof shopTransferSchema>;
export type TransferError = (typeof TRANSFER_ERRORS)[number];
