import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import type { Check, DepthMetrics, GeometryMetrics, PositionReason } from './assessment';
import { DepthAnalyzer, type JudgedRegion } from './DepthAnalyzer';
import {
  createCenteredBounds,
  FACE_GUIDE,
  getFocalLengthPx,
  getUprightSize,
  scaleBounds,
} from './frameGeometry';
import { measureReliefMm } from './measureRelief';
import type { Region, RegionSamples } from './sampleRegion';
import { getQuantile, RollingWindow, sortMeasuredDepths } from './statistics';
import { FACE_LIMITS, NOISE_LIMITS } from './thresholds';

function hasFaceDetector(frame: DepthFrame): boolean {
  return frame.kind === 'truedepth';
}

export function getGuideBounds({ width, height, rotationDegrees }: DepthFrame): Bounds {
  const scalePx = Math.min(width, height) * FACE_LIMITS.guideExtent;
  const guide = getUprightSize({ ...FACE_GUIDE, rotationDegrees });
  return createCenteredBounds((guide.width * scalePx) / width, (guide.height * scalePx) / height);
}

function isCenterInView({ x, y, width, height }: Bounds): boolean {
  return [x + width / 2, y + height / 2].every(center => center > 0 && center < 1);
}

function createFaceRegion(bounds: Bounds): JudgedRegion {
  return { shape: 'ellipse', bounds, innerBounds: scaleBounds(bounds, FACE_LIMITS.innerExtent) };
}

function computeAngularSize(frame: DepthFrame, bounds: Bounds): number {
  return (
    Math.sqrt(bounds.width * frame.width * bounds.height * frame.height) / getFocalLengthPx(frame)
  );
}

function isFlat(reliefMm: number): boolean {
  return reliefMm < FACE_LIMITS.minReliefMm;
}

/** A `sizeMm` of 0 was not measured. */
function isImpossibleSize(sizeMm: number): boolean {
  return sizeMm > 0 && (sizeMm < FACE_LIMITS.minSizeMm || sizeMm > FACE_LIMITS.maxSizeMm);
}

/** Without a face detector, a shape that is no face counts against the scene, not the sensor. */
function findGuideProblem(
  distanceMm: number,
  reliefMm: number,
  noiseFraction: number
): PositionReason | null {
  if (distanceMm < FACE_LIMITS.minGuidedDistanceMm) return 'too_close';
  // No scene causes such noise, and it hides the relief of any face.
  if (noiseFraction >= NOISE_LIMITS.minCertainNoiseFraction) return null;
  if (isFlat(reliefMm)) return 'no_face';
  return distanceMm > FACE_LIMITS.maxGuidedDistanceMm ? 'too_far' : null;
}

/** Judges a front depth camera from the user's face. */
export class FaceAnalyzer extends DepthAnalyzer {
  private readonly reliefsMm = new RollingWindow();
  private readonly sizesMm = new RollingWindow();

  constructor() {
    super(FACE_LIMITS);
  }

  protected selectRegion(frame: DepthFrame): JudgedRegion | PositionReason {
    if (!hasFaceDetector(frame)) return createFaceRegion(getGuideBounds(frame));
    const bounds = frame.faceBounds;
    if (bounds === null || !isCenterInView(bounds)) return 'no_face';
    const angularSize = computeAngularSize(frame, bounds);
    if (angularSize > FACE_LIMITS.maxAngularSize) return 'too_close';
    if (angularSize < FACE_LIMITS.minAngularSize) return 'too_far';
    return createFaceRegion(bounds);
  }

  protected addGeometry(frame: DepthFrame, samples: RegionSamples, { bounds }: Region) {
    const distanceMm = getQuantile(
      sortMeasuredDepths(samples.depthsMm),
      FACE_LIMITS.distanceQuantile
    );
    const reliefMm = measureReliefMm(samples, bounds, distanceMm);
    const problem = hasFaceDetector(frame)
      ? null
      : findGuideProblem(distanceMm, reliefMm, samples.noiseFraction);
    if (problem !== null) return problem;

    this.distanceMm = distanceMm;
    this.reliefsMm.addValue(reliefMm);
    // The oval guide has one size for every face, so it cannot check the scale.
    if (hasFaceDetector(frame) && frame.hasAbsoluteScale) {
      this.sizesMm.addValue(computeAngularSize(frame, bounds) * distanceMm);
    }
    return null;
  }

  protected isNoisy({ noiseFraction, distanceMm }: DepthMetrics): boolean {
    return noiseFraction * distanceMm > FACE_LIMITS.maxNoiseMm;
  }

  protected getGeometryMetrics(): GeometryMetrics {
    return { reliefMm: this.reliefsMm.getLow(), faceSizeMm: this.sizesMm.getHigh() };
  }

  protected listGeometryChecks(): Check[] {
    const sizeRangeMm = [this.sizesMm.getLow(), this.sizesMm.getHigh()];
    return [
      // Never certain: a photograph of a face is flat too, and can be of any size.
      { reason: 'flat_face', isViolated: isFlat(this.reliefsMm.getLow()) },
      {
        reason: 'wrong_scale',
        isViolated: sizeRangeMm.some(isImpossibleSize),
        isCertain: sizeRangeMm.every(isImpossibleSize),
      },
    ];
  }
}
