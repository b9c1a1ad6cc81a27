import { analyzeDepthFrames } from '../recordings/analyzeDepthFrames';
import { readDepthRecording } from '../recordings/readDepthRecording';

import { printJsonLine, runCommand } from './runCommand';

runCommand(recordingPaths => {
  if (recordingPaths.length === 0) {
    throw new Error('Usage: npm run analyze:depth -- <recording directory>...');
  }
  for (const recordingPath of recordingPaths) {
    const { side, frames } = readDepthRecording(recordingPath);
    printJsonLine({ recordingPath, ...analyzeDepthFrames(side, frames) });
  }
});
