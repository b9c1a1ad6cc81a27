import { convertToError } from '@/utils/async';

import { analyzeToneFile } from '../audio/analyzeToneFile';

import { printJsonLine, runCommand } from './runCommand';

runCommand(filePaths => {
  if (filePaths.length === 0) throw new Error('Usage: npm run analyze:tone -- <wav>...');
  const errorMessages: string[] = [];
  for (const filePath of filePaths) {
    try {
      printJsonLine(analyzeToneFile(filePath));
    } catch (error) {
      errorMessages.push(`${filePath}: ${convertToError(error).message}`);
    }
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
});
