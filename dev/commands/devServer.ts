import { startDevServer } from '../shop/startDevServer';

import { runCommand } from './runCommand';

runCommand(startDevServer);
