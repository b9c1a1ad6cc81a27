import net, { type NetConnectOpts } from 'node:net';
import { promisify } from 'node:util';

import { build as buildPlist, parse as parsePlist } from 'plist';
import { z } from 'zod';

import type { PhoneConnection } from './transport';

/** Four little-endian uint32 fields: total length, protocol version, message type and tag. */
const HEADER_BYTES = 16;
const PLIST_PROTOCOL_VERSION = 1;
const PLIST_MESSAGE_TYPE = 8;
const REQUEST_TAG = 1;
const MAX_MESSAGE_BYTES = 65_536;
const REPLY_TIMEOUT_MS = 5000;

const CLIENT_FIELDS = { ClientVersionString: 'Probewise', ProgName: 'Probewise' };

const resultSchema = z.object({ MessageType: z.literal('Result'), Number: z.int() });

type UsbmuxRequest = Record<string, string | number>;

function encodeRequest(request: UsbmuxRequest): Buffer {
  const body = Buffer.from(buildPlist({ ...CLIENT_FIELDS, ...request }));
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32LE(HEADER_BYTES + body.length, 0);
  header.writeUInt32LE(PLIST_PROTOCOL_VERSION, 4);
  header.writeUInt32LE(PLIST_MESSAGE_TYPE, 8);
  header.writeUInt32LE(REQUEST_TAG, 12);
  return Buffer.concat([header, body]);
}

/** One socket to usbmuxd. After one request it carries either device events or a phone's bytes. */
export class UsbmuxConnection {
  private readonly socket: net.Socket;
  private readonly socketChunks: AsyncIterableIterator<Buffer>;
  private unreadBytes = Buffer.alloc(0);

  constructor(address: NetConnectOpts) {
    // A socket error also rejects the next read, where it is reported.
    this.socket = net.connect(address).on('error', () => undefined);
    this.socketChunks = this.socket.iterator({ destroyOnReturn: false });
  }

  private async readBytes(byteCount: number): Promise<Buffer> {
    while (this.unreadBytes.length < byteCount) {
      const chunk = await this.socketChunks.next();
      if (chunk.done === true) throw new Error('usbmuxd closed the connection');
      this.unreadBytes = Buffer.concat([this.unreadBytes, chunk.value]);
    }
    const bytes = this.unreadBytes.subarray(0, byteCount);
    this.unreadBytes = this.unreadBytes.subarray(byteCount);
    return bytes;
  }

  private async *readRemainingChunks(): AsyncGenerator<Buffer> {
    yield this.unreadBytes;
    yield* this.socketChunks;
  }

  async readMessage<Message>(schema: z.ZodType<Message>): Promise<Message> {
    const byteCount = (await this.readBytes(HEADER_BYTES)).readUInt32LE(0);
    if (byteCount <= HEADER_BYTES || byteCount > MAX_MESSAGE_BYTES) {
      throw new RangeError(`usbmuxd sent the invalid message length ${byteCount}`);
    }
    const body = await this.readBytes(byteCount - HEADER_BYTES);
    return schema.parse(parsePlist(body.toString()));
  }

  /** Resolves to true when usbmuxd accepts `request`, and to false when it refuses it. */
  async sendRequest(request: UsbmuxRequest): Promise<boolean> {
    const timeoutError = new Error(`usbmuxd did not reply within ${REPLY_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => this.socket.destroy(timeoutError), REPLY_TIMEOUT_MS);
    let isAccepted = false;
    try {
      this.socket.write(encodeRequest(request));
      isAccepted = (await this.readMessage(resultSchema)).Number === 0;
      return isAccepted;
    } finally {
      clearTimeout(timer);
      if (!isAccepted) this.closeSocket();
    }
  }

  /** The byte stream to the phone, once a `Connect` request has been accepted. */
  createTunnel(): PhoneConnection {
    return {
      chunks: this.readRemainingChunks(),
      writeBytes: promisify<Uint8Array>(this.socket.write.bind(this.socket)),
      closeConnection: () => {
        this.closeSocket();
        return Promise.resolve();
      },
      needsRepeatedHello: false,
    };
  }

  closeSocket(): void {
    this.socket.destroy();
  }
}
