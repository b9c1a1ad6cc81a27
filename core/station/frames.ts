import { MAX_MESSAGE_BYTES } from '../model/payload';

const HEADER_BYTES = 4;

function assertFrameLength(byteCount: number): void {
  if (byteCount > MAX_MESSAGE_BYTES) {
    throw new RangeError(
      `frame length ${byteCount} exceeds the limit of ${MAX_MESSAGE_BYTES} bytes`
    );
  }
}

/** A frame is a big-endian uint32 byte count followed by UTF-8 JSON. */
export function encodeFrame(message: object): Uint8Array<ArrayBuffer> {
  const body = new TextEncoder().encode(JSON.stringify(message));
  assertFrameLength(body.length);
  const frame = new Uint8Array(HEADER_BYTES + body.length);
  new DataView(frame.buffer).setUint32(0, body.length);
  frame.set(body, HEADER_BYTES);
  return frame;
}

/** Reassembles frames from a byte stream that may split or join them anywhere. */
export class FrameDecoder {
  private buffer = new Uint8Array(HEADER_BYTES);
  private filledCount = 0;
  private isReadingBody = false;

  get hasPartialFrame(): boolean {
    return this.isReadingBody || this.filledCount > 0;
  }

  /** Yields the body of each frame that `chunk` completes. After a throw the stream is unusable. */
  *decodeChunk(chunk: Uint8Array): Generator<Uint8Array> {
    let offset = 0;
    for (;;) {
      const part = chunk.subarray(offset, offset + this.buffer.length - this.filledCount);
      this.buffer.set(part, this.filledCount);
      this.filledCount += part.length;
      offset += part.length;
      if (this.filledCount < this.buffer.length) return;

      const { buffer, isReadingBody } = this;
      const nextLength = isReadingBody ? HEADER_BYTES : new DataView(buffer.buffer).getUint32(0);
      assertFrameLength(nextLength);
      this.buffer = new Uint8Array(nextLength);
      this.filledCount = 0;
      this.isReadingBody = !isReadingBody;
      if (isReadingBody) yield buffer;
    }
  }
}
