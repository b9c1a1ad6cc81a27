import { analyzeMotionSamples } from '../motion/analyzeMotionSamples';
import { readMotionRecording } from '../motion/readMotionRecording';

import { printAnalyses, runCommand } from './runCommand';

runCommand(filePaths => {
  if (filePaths.length === 0) throw new Error('Usage: npm run analyze:motion -- <csv file>...');
  printAnalyses(filePaths, filePath => ({
    filePath,
    ...analyzeMotionSamples(readMotionRecording(filePath)),
  }));
});
