import type { Measured } from '@probewise/core';

import { roundToTenth } from '@/utils/math';

import type { DepthAssessment, DepthMetrics } from './assessment';
import type { DepthAnalyzer } from './DepthAnalyzer';
import { RearAnalyzer } from './RearAnalyzer';
import {
  DISTANCE_LIMITS,
  EVIDENCE_LIMITS,
  FACE_LIMITS,
  REAR_LIMITS,
  STREAM_LIMITS,
} from './thresholds';

// A value is rounded towards failing, so that one beyond its limit never reads as equal to it.
function convertToPercent(fraction: number, round = Math.round): number {
  return round(fraction * 100);
}

function summarizeDistances({ distanceFit, distanceError = 0 }: DepthMetrics): Measured {
  if (distanceFit === undefined) return {};
  if (distanceFit === 'unchecked') return { depthDistanceFit: distanceFit };
  return {
    depthDistanceFit: distanceFit,
    depthMismatchPercent: roundToTenth(distanceError * 100, Math.ceil),
    depthMaxMismatchPercent: roundToTenth(DISTANCE_LIMITS.maxError * 100),
  };
}

function summarizeRear(analyzer: RearAnalyzer, { metrics }: DepthAssessment): Measured {
  return {
    depthNoisePercent: roundToTenth(metrics.noiseFraction * 100, Math.ceil),
    depthMaxNoisePercent: roundToTenth(REAR_LIMITS.maxNoiseFraction * 100),
    depthMotionPercent: convertToPercent(metrics.motionFraction ?? 0, Math.floor),
    depthMinMotionPercent: convertToPercent(REAR_LIMITS.minMotionFraction),
    ...summarizeDistances(metrics),
    depthCoverageMap: analyzer.createCoverageMap(),
  };
}

/** Relief and size describe a person, so only the outcome of their checks is kept. */
function summarizeFace({ metrics, violations }: DepthAssessment): Measured {
  const noise = {
    faceNoiseMm: roundToTenth(metrics.noiseFraction * metrics.distanceMm, Math.ceil),
    faceMaxNoiseMm: FACE_LIMITS.maxNoiseMm,
  };
  if (violations.includes('excess_noise')) return noise;

  const shape = {
    ...noise,
    hasFaceRelief: !violations.includes('flat_face'),
    faceMinReliefMm: FACE_LIMITS.minReliefMm,
  };
  if (metrics.faceSizeMm === 0) return shape;

  return {
    ...shape,
    hasHumanFaceSize: !violations.includes('wrong_scale'),
    faceMinSizeCm: FACE_LIMITS.minSizeMm / 10,
    faceMaxSizeCm: FACE_LIMITS.maxSizeMm / 10,
  };
}

/** The metrics that a result keeps, each with its limit. One that was not measured is left out. */
export function summarizeAnalysis(analyzer: DepthAnalyzer): Measured {
  const assessment = analyzer.getAssessment();
  const { metrics } = assessment;
  const frames = {
    depthFrameCount: metrics.frameCount,
    depthMinFrameCount: EVIDENCE_LIMITS.minFrameCount,
  };
  const hasSignalMetric = metrics.usableFrameCount > 0 || metrics.dropoutFraction > 0;
  if (!hasSignalMetric) return frames;

  const signal = {
    depthSignalPercent: convertToPercent(metrics.signalFraction, Math.floor),
    depthMinSignalPercent: convertToPercent(analyzer.limits.minSignalFraction),
    depthDropoutPercent: convertToPercent(metrics.dropoutFraction, Math.ceil),
    depthMaxDropoutPercent: convertToPercent(STREAM_LIMITS.maxDropoutFraction),
  };
  if (metrics.usableFrameCount < EVIDENCE_LIMITS.minFrameCount) return { ...signal, ...frames };

  return {
    ...signal,
    depthBlindSpotPercent: convertToPercent(metrics.blindFraction, Math.ceil),
    depthMaxBlindSpotPercent: convertToPercent(metrics.maxBlindFraction),
    ...(analyzer instanceof RearAnalyzer
      ? summarizeRear(analyzer, assessment)
      : summarizeFace(assessment)),
    depthSteadySec: Math.floor(metrics.steadyMs / 1000),
    depthMinSteadySec: metrics.minSteadyMs / 1000,
    depthRepeatPercent: convertToPercent(metrics.repeatFraction, Math.ceil),
    depthMaxRepeatPercent: convertToPercent(STREAM_LIMITS.maxRepeatFraction),
    ...frames,
  };
}
