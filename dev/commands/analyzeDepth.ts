import { analyzeDepthFrames } from '../recordings/analyzeDepthFrames';
import { readDepthRecording } from '../recordings/readDepthRecording';

import { printAnalyses, runCommand } from './runCommand';

runCommand(recordingPaths => {
  if (recordingPaths.length === 0) {
    throw new Error('Usage: npm run analyze:depth -- <recording directory>...');
  }
  printAnalyses(recordingPaths, recordingPath => {
    const { side, frames } = readDepthRecording(recordingPath);
    return { recordingPath, ...analyzeDepthFrames(side, frames) };
  });
});
