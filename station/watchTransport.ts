import { setTimeout as waitForDuration } from 'node:timers/promises';

import { serveConnection, type StationOptions } from './serveConnection';
import { describeError } from './stationLog';
import type { PhonePort, Transport } from './transports/transport';

/** Serves every phone on `transport` concurrently, and looks for new ones until `signal` aborts. */
export async function watchTransport(
  transport: Transport,
  options: StationOptions,
  signal?: AbortSignal
): Promise<void> {
  const busyPortNames = new Set<string>();
  const lastStatuses = new Map<string, string>();

  function printChangedStatus(subject: string, status: string): void {
    if (lastStatuses.get(subject) !== status) options.log.printStatus(`${subject}: ${status}`);
    lastStatuses.set(subject, status);
  }

  async function servePort({ name, openConnection }: PhonePort): Promise<void> {
    busyPortNames.add(name);
    try {
      const connection = await openConnection();
      if (connection !== null) await serveConnection(name, connection, options);
    } catch (error) {
      printChangedStatus(name, `cannot be opened: ${describeError(error)}`);
    }
    busyPortNames.delete(name);
  }

  while (signal?.aborted !== true) {
    try {
      const ports = await transport.listPorts();
      printChangedStatus(transport.name, 'ready');
      for (const port of ports) if (!busyPortNames.has(port.name)) void servePort(port);
    } catch (error) {
      printChangedStatus(transport.name, `unavailable: ${describeError(error)}`);
    }
    await waitForDuration(options.pollIntervalMs);
  }
}
