import {
  encodeAck,
  encodeHello,
  FrameDecoder,
  parseSessionMessage,
  type Payload,
} from '@probewise/core';

import { createStationLink } from '@/services/station/createStationLink';
import { createEmitter } from '@/utils/emitter';

/** A station at the far end of a cable. It speaks bytes, so the app's real link runs against it. */
export function createFakeStation() {
  const state = { isAttached: false, latencyMs: 400, receivedPayloads: [] as Payload[] };
  const data = createEmitter<Uint8Array>();
  const closures = createEmitter();
  let replyTimer: ReturnType<typeof setTimeout> | undefined;

  function setAttached(isAttached: boolean): void {
    state.isAttached = isAttached;
    clearTimeout(replyTimer);
    closures.emit();
    if (isAttached) data.emit(encodeHello('Stand-in Repairs'));
  }

  function receiveFrame(frame: Uint8Array): void {
    for (const body of new FrameDecoder().decodeChunk(frame)) {
      const payload = parseSessionMessage(body);
      state.receivedPayloads.push(payload);
      data.emit(encodeAck(payload.session.id));
    }
  }

  const link = createStationLink({
    requestListening: () => () => undefined,
    subscribeToData: data.subscribe,
    subscribeToClose: closures.subscribe,
    dropConnection: () => setAttached(state.isAttached),
    writeBytes: frame => {
      replyTimer = setTimeout(() => receiveFrame(frame), state.latencyMs);
      return Promise.resolve();
    },
  });
  return { link, state, setAttached, sendBytes: data.emit };
}
