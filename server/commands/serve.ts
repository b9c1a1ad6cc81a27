import { readConfig } from '../config';
import { createServer, serveUntilSignal } from '../createServer';

import { exitWithError } from './exitWithError';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const { server } = await createServer(config);
  await serveUntilSignal(server, config);
}

main().catch(exitWithError);
