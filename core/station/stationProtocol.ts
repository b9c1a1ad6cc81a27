import { z } from 'zod';

import { payloadSchema, type Payload } from '../model/payload';
import { describeValidationError } from '../shop/shopProtocol';

import { encodeFrame } from './frames';

const PROTOCOL_VERSION = 1;

/** The loopback port on which an iPhone waits for the station. */
export const IPHONE_STATION_PORT = 27460;

export const MAX_SHOP_NAME_LENGTH = 100;

/** The longest wait for an acknowledgement, or for the rest of a frame. */
export const STATION_TIMEOUT_MS = 15_000;

const stationMessageSchema = z.union([
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.literal(PROTOCOL_VERSION),
    shopName: z.string().max(MAX_SHOP_NAME_LENGTH),
  }),
  z
    .object({
      type: z.literal('hello'),
      protocolVersion: z.number().refine(version => version !== PROTOCOL_VERSION),
    })
    .transform(() => ({ type: 'incompatibleHello' as const })),
  z.object({ type: z.literal('ack'), sessionId: z.string() }),
  z.object({ type: z.literal('error'), message: z.string() }),
]);

const sessionMessageSchema = z.object({ type: z.literal('session'), payload: payloadSchema });

export type StationMessage = z.infer<typeof stationMessageSchema>;

function parseMessage<Message>(body: Uint8Array, schema: z.ZodType<Message>): Message {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch {
    throw new SyntaxError(`frame of ${body.length} bytes is not valid UTF-8 JSON`);
  }
  const result = schema.safeParse(json);
  if (!result.success) throw new TypeError(describeValidationError(result.error));
  return result.data;
}

export function parseStationMessage(body: Uint8Array): StationMessage {
  return parseMessage(body, stationMessageSchema);
}

export function parseSessionMessage(body: Uint8Array): Payload {
  return parseMessage(body, sessionMessageSchema).payload;
}

export function encodeHello(shopName: string) {
  return encodeFrame({ type: 'hello', protocolVersion: PROTOCOL_VERSION, shopName });
}

export function encodeSession(payload: Payload) {
  return encodeFrame({ type: 'session', payload });
}

export function encodeAck(sessionId: string) {
  return encodeFrame({ type: 'ack', sessionId });
}

export function encodeError(message: string) {
  return encodeFrame({ type: 'error', message });
}
