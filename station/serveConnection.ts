import { setTimeout as waitForDuration } from 'node:timers/promises';

import {
  createResultTranslator,
  encodeAck,
  encodeError,
  encodeHello,
  FrameDecoder,
  parseSessionMessage,
  STATION_TIMEOUT_MS,
} from '@probewise/core';

import { describeCheckup } from './describeCheckup';
import { describeError, type StationLog } from './stationLog';
import { storeCheckup } from './storeCheckup';
import type { PhoneConnection } from './transports/transport';

export interface StationOptions {
  shopName: string;
  outputDirectory: string;
  pollIntervalMs: number;
  log: StationLog;
}

const t = createResultTranslator();

/** Resolves to the frame that answers `body`. */
async function receiveCheckup(
  portName: string,
  body: Uint8Array,
  { outputDirectory, log }: StationOptions
) {
  try {
    const payload = parseSessionMessage(body);
    log.printCheckup(describeCheckup(t, payload, await storeCheckup(t, outputDirectory, payload)));
    return encodeAck(payload.session.id);
  } catch (error) {
    log.printStatus(`${portName}: checkup not stored: ${describeError(error)}`);
    return encodeError(describeError(error));
  }
}

async function sendHellos(
  connection: PhoneConnection,
  options: StationOptions,
  signal: AbortSignal
) {
  do {
    // A write to an accessory completes only when the app reads it.
    await connection.writeBytes(encodeHello(options.shopName));
    await waitForDuration(options.pollIntervalMs, undefined, { signal });
  } while (connection.needsRepeatedHello);
}

/** Serves one phone until its connection ends. */
export async function serveConnection(
  portName: string,
  connection: PhoneConnection,
  options: StationOptions
): Promise<void> {
  const decoder = new FrameDecoder();
  const helloController = new AbortController();
  // A failed write also ends the reads below, where it is reported.
  const ignoreError = () => undefined;
  sendHellos(connection, options, helloController.signal).catch(ignoreError);

  let cause = 'the connection ended in the middle of a frame';
  const readTimeoutTimer = setTimeout(() => {
    if (!decoder.hasPartialFrame) return;
    options.log.printStatus(`${portName}: no data for ${STATION_TIMEOUT_MS / 1000} s`);
    void connection.closeConnection();
  }, STATION_TIMEOUT_MS).unref();

  try {
    for await (const chunk of connection.chunks) {
      readTimeoutTimer.refresh();
      for (const body of decoder.decodeChunk(chunk)) {
        await connection.writeBytes(await receiveCheckup(portName, body, options));
      }
    }
  } catch (error) {
    cause = describeError(error);
    readTimeoutTimer.refresh();
    if (decoder.hasPartialFrame) await connection.writeBytes(encodeError(cause)).catch(ignoreError);
  }

  if (decoder.hasPartialFrame) options.log.printStatus(`${portName}: checkup not stored: ${cause}`);
  clearTimeout(readTimeoutTimer);
  helloController.abort();
  await connection.closeConnection();
}
