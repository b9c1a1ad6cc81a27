import type { Measured } from '@probewise/core';

import type { DepthAssessment } from './assessment';
import type { DepthAnalyzer } from './DepthAnalyzer';
import { RearAnalyzer } from './RearAnalyzer';
import { EVIDENCE_LIMITS, FACE_LIMITS, REAR_LIMITS, STREAM_LIMITS } from './thresholds';

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function convertToPercent(share: number): number {
  return Math.round(share * 100);
}

function summarizeRear(analyzer: RearAnalyzer, { figures }: DepthAssessment): Measured {
  return {
    depthNoisePercent: roundToTenth(figures.noiseShare * 100),
    depthMaxNoisePercent: roundToTenth(REAR_LIMITS.maxNoiseShare * 100),
    depthMotionPercent: convertToPercent(figures.motionShare ?? 0),
    depthMinMotionPercent: convertToPercent(REAR_LIMITS.minMotionShare),
    depthCoverageMap: analyzer.createCoverageMap(),
  };
}

/** Relief and size describe a person, so only the outcome of their checks is kept. */
function summarizeFace({ figures, violations }: DepthAssessment): Measured {
  const noise = {
    faceNoiseMm: roundToTenth(figures.noiseShare * figures.distanceMm),
    faceMaxNoiseMm: FACE_LIMITS.maxNoiseMm,
  };
  if (violations.includes('excess_noise')) return noise;

  const shape = {
    ...noise,
    hasFaceRelief: !violations.includes('flat_face'),
    faceMinReliefMm: FACE_LIMITS.minReliefMm,
  };
  if (figures.faceSizeMm === 0) return shape;

  return {
    ...shape,
    hasHumanFaceSize: !violations.includes('wrong_scale'),
    faceMinSizeCm: FACE_LIMITS.minSizeMm / 10,
    faceMaxSizeCm: FACE_LIMITS.maxSizeMm / 10,
  };
}

/** The figures that a result keeps, each with its limit. One that was not measured is left out. */
export function summarizeAnalysis(analyzer: DepthAnalyzer): Measured {
  const assessment = analyzer.getAssessment();
  const { figures } = assessment;
  const frames = {
    depthFrameCount: figures.frameCount,
    depthMinFrameCount: EVIDENCE_LIMITS.minFrameCount,
  };
  const hasSignalFigure = figures.usableFrameCount > 0 || figures.dropoutShare > 0;
  if (!hasSignalFigure) return frames;

  const signal = {
    depthSignalPercent: convertToPercent(figures.signalShare),
    depthMinSignalPercent: convertToPercent(analyzer.limits.minSignalShare),
    depthDropoutPercent: convertToPercent(figures.dropoutShare),
    depthMaxDropoutPercent: convertToPercent(STREAM_LIMITS.maxDropoutShare),
  };
  if (figures.usableFrameCount < EVIDENCE_LIMITS.minFrameCount) return { ...signal, ...frames };

  return {
    ...signal,
    depthBlindSpotPercent: convertToPercent(figures.blindShare),
    depthMaxBlindSpotPercent: convertToPercent(analyzer.limits.maxBlindShare),
    ...(analyzer instanceof RearAnalyzer
      ? summarizeRear(analyzer, assessment)
      : summarizeFace(assessment)),
    depthRepeatPercent: convertToPercent(figures.repeatShare),
    depthMaxRepeatPercent: convertToPercent(STREAM_LIMITS.maxRepeatShare),
    ...frames,
  };
}
