import { analyzeToneFile } from '../audio/analyzeToneFile';

import { printAnalyses, runCommand } from './runCommand';

runCommand(filePaths => {
  if (filePaths.length === 0) throw new Error('Usage: npm run analyze:tone -- <wav>...');
  printAnalyses(filePaths, analyzeToneFile);
});
