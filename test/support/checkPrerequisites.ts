import { runCommand } from '../../dev/commands/runCommand';
import { runAdminQuery } from '../../dev/shop/databases';

import { findChromium } from './findChromium';

runCommand(async () => {
  findChromium();
  await runAdminQuery('select 1');
});
