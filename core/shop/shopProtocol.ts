import { z } from 'zod';

const invalidReplySchema = z.object({ status: z.literal('invalid') });

export const validateCodeReplySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('valid'), shopName: z.string() }),
  invalidReplySchema,
]);

export const sendSessionReplySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('sent'), submissionId: z.string().min(1), shopName: z.string() }),
  invalidReplySchema,
]);

export type ValidateCodeReply = z.infer<typeof validateCodeReplySchema>;
export type SendSessionReply = z.infer<typeof sendSessionReplySchema>;
