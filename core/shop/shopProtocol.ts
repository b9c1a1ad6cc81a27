import { z } from 'zod';

import { payloadSchema } from '../model/payload';

import { normalizePairingCode } from './pairingCode';

/** A malformed code becomes the empty string, which no shop has issued. */
export const validateCodeRequestSchema = z.object({
  code: z
    .string()
    .max(100)
    .transform(text => normalizePairingCode(text) ?? ''),
});
export const sendSessionRequestSchema = validateCodeRequestSchema.extend({
  payload: payloadSchema,
});

/** The header of an `invalid` reply that gives its cause. */
export const CODE_STATE_HEADER = 'probewise-code-state';
export const codeRefusalSchema = z.enum(['unknown', 'expired', 'used', 'revoked']);

const invalidReplySchema = z.object({ status: z.literal('invalid') });

export const validateCodeReplySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('valid'), shopName: z.string() }),
  invalidReplySchema,
]);

export const sendSessionReplySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('sent'), submissionId: z.string().min(1), shopName: z.string() }),
  invalidReplySchema,
]);

export type CodeRefusal = z.infer<typeof codeRefusalSchema>;
export type ValidateCodeReply = z.infer<typeof validateCodeReplySchema>;
export type SendSessionReply = z.infer<typeof sendSessionReplySchema>;

/** An issue can quote a key of the input, which has no length limit of its own. */
const MAX_ISSUE_LENGTH = 200;

/** Names the first invalid fields, such as `payload.session.grade: …`. */
export function describeValidationError({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length === 0 ? message : `${path.join('.')}: ${message}`))
    .map(text => text.slice(0, MAX_ISSUE_LENGTH))
    .join('; ');
}
