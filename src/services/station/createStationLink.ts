import {
  encodeSession,
  FrameDecoder,
  parseStationMessage,
  STATION_TIMEOUT_MS,
  type Payload,
  type StationMessage,
} from '@probewise/core';

import { raceWithTimeout } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';

import type { ByteStream, Station, StationLink, StationSendResult } from './stationLink';

interface PendingSend {
  sessionId: string;
  resolve: (result: StationSendResult) => void;
}

export function createStationLink(stream: ByteStream): StationLink {
  const attachments = createEmitter<Station>();
  const detachments = createEmitter();
  const enqueueSend = createSerialQueue();
  let decoder = new FrameDecoder();
  let station: Station | null = null;
  let pendingSend: PendingSend | null = null;

  function handleDisconnection(): void {
    pendingSend?.resolve('station_disconnected');
    decoder = new FrameDecoder();
    station = null;
    detachments.emit();
  }

  function resetConnection(): void {
    handleDisconnection();
    stream.dropConnection();
  }

  function handleMessage(message: StationMessage): void {
    if (message.type === 'error') {
      pendingSend?.resolve('station_error');
    } else if (message.type === 'ack') {
      if (message.sessionId === pendingSend?.sessionId) pendingSend.resolve('sent');
    } else if (station === null) {
      station =
        message.type === 'hello'
          ? { isCompatible: true, shopName: message.shopName }
          : { isCompatible: false };
      attachments.emit(station);
    }
  }

  stream.subscribeToClose(handleDisconnection);
  stream.subscribeToData(chunk => {
    try {
      for (const body of decoder.decodeChunk(chunk)) handleMessage(parseStationMessage(body));
    } catch {
      pendingSend?.resolve('station_error');
      resetConnection();
    }
  });

  const isConnected = () => station?.isCompatible === true;

  async function sendPayload(payload: Payload): Promise<StationSendResult> {
    if (!isConnected()) return 'station_disconnected';
    // The user may leave the screen whose request keeps the connection alive.
    const releaseListening = stream.requestListening();
    const reply = new Promise<StationSendResult>(resolve => {
      pendingSend = { sessionId: payload.session.id, resolve };
      stream.writeBytes(encodeSession(payload)).catch(() => resolve('station_disconnected'));
    });
    const result = await raceWithTimeout(reply, STATION_TIMEOUT_MS);
    pendingSend = null;
    releaseListening();
    // On the same connection, a late acknowledgement could be taken for that of the retry.
    if (result === null) resetConnection();
    return result ?? 'station_timeout';
  }

  return {
    isConnected,
    getStation: () => station,
    requestListening: stream.requestListening,
    onAttach: attachments.subscribe,
    onDetach: detachments.subscribe,
    send: payload => enqueueSend(() => sendPayload(payload)),
  };
}
