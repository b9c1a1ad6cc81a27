import { analyzeCameraFrames } from '../recordings/analyzeCameraFrames';
import { readCameraClip } from '../recordings/readCameraClip';

import { printAnalyses, runCommand } from './runCommand';

runCommand(recordingPaths => {
  if (recordingPaths.length === 0) {
    throw new Error('Usage: npm run analyze:camera -- <clip directory>...');
  }
  printAnalyses(recordingPaths, recordingPath => ({
    recordingPath,
    ...analyzeCameraFrames(readCameraClip(recordingPath).frames),
  }));
});
