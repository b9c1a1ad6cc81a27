import { createAnalyzer } from '@/diagnostics/depth/createAnalyzer';
import { summarizeAnalysis } from '@/diagnostics/depth/summarizeAnalysis';
import type { DepthCameraSide, DepthFrame } from '@/services/depth/depthServices';

/** Feeds every frame to the app's analyzer, and returns its verdict after the last one. */
export function analyzeDepthFrames(side: DepthCameraSide, frames: readonly DepthFrame[]) {
  const analyzer = createAnalyzer(side);
  for (const frame of frames) analyzer.addFrame(frame);
  const { verdict, reason } = analyzer.getAssessment();
  return { verdict, reason, measured: summarizeAnalysis(analyzer) };
}
