import type { DepthFrame, DepthSensorKind } from '@/services/depth/depthServices';

import type { Check, DepthMetrics, GeometryMetrics } from './assessment';
import { DepthAnalyzer, type JudgedRegion } from './DepthAnalyzer';
import { DistanceMonitor } from './DistanceMonitor';
import { createCenteredBounds, listCellCenters, mapUprightPositions } from './frameGeometry';
import type { RegionSamples } from './sampleRegion';
import { computeFraction, getQuantile, sortMeasuredDepths } from './statistics';
import { REAR_LIMITS } from './thresholds';

const COVERAGE_MAP_SIZE = 16;

/** The fraction of the frame's width and height that is judged. */
export function getJudgedExtent(kind: DepthSensorKind): number {
  return kind === 'lidar' ? REAR_LIMITS.lidarExtent : REAR_LIMITS.innerExtent;
}

/** Judges a LiDAR or time-of-flight sensor that the user moves through a room. */
export class RearAnalyzer extends DepthAnalyzer {
  /** The first distance that each sample measured. */
  private readonly initialDepthsMm = new Uint16Array(REAR_LIMITS.gridSize ** 2);
  private readonly distances = new DistanceMonitor();
  private motionFraction = 0;
  private kind: DepthSensorKind = 'tof';
  private rotationDegrees = 0;

  constructor() {
    super(REAR_LIMITS);
  }

  /** A coarse, square, upright and row-major map of the view: 1 where it measured, 0 where not. */
  createCoverageMap(): string {
    const { gridSize } = REAR_LIMITS;
    const layout = { width: gridSize, height: gridSize, rotationDegrees: this.rotationDegrees };
    const centers = listCellCenters(COVERAGE_MAP_SIZE, getJudgedExtent(this.kind));
    const { columnOffsets, rowOffsets } = mapUprightPositions(layout, centers, centers);
    return rowOffsets
      .flatMap(rowOffset => columnOffsets.map(columnOffset => rowOffset + columnOffset))
      .map(cellIndex => Number(this.coverage.isCovered(cellIndex)))
      .join('');
  }

  protected selectRegion({ kind }: DepthFrame): JudgedRegion {
    const extent = getJudgedExtent(kind);
    const { innerExtent } = REAR_LIMITS;
    return {
      shape: 'rectangle',
      bounds: createCenteredBounds(extent, extent),
      innerBounds: createCenteredBounds(innerExtent, innerExtent),
    };
  }

  protected addGeometry(frame: DepthFrame, samples: RegionSamples): null {
    const sortedDepthsMm = sortMeasuredDepths(samples.depthsMm);
    const changedFraction = computeFraction(
      this.countChangedSamples(samples),
      sortedDepthsMm.length
    );
    this.motionFraction = Math.max(this.motionFraction, changedFraction);
    this.distanceMm = getQuantile(sortedDepthsMm, 0.5);
    this.distances.addFrame(frame);
    this.kind = frame.kind;
    this.rotationDegrees = frame.rotationDegrees;
    return null;
  }

  protected isNoisy({ noiseFraction }: DepthMetrics): boolean {
    return noiseFraction > REAR_LIMITS.maxNoiseFraction;
  }

  protected getGeometryMetrics(): GeometryMetrics {
    return {
      motionFraction: this.motionFraction,
      ...(this.kind === 'lidar' && this.distances.getMetrics()),
    };
  }

  protected override listMotionChecks(): Check[] {
    return [
      { reason: 'static_depth', isViolated: this.motionFraction < REAR_LIMITS.minMotionFraction },
    ];
  }

  protected listGeometryChecks(): Check[] {
    const { distanceFit } = this.distances.getMetrics();
    return [
      // Never certain: a mirror, a moving vehicle or a crowd also contradicts the tracking.
      {
        reason: 'wrong_scale',
        isViolated: distanceFit !== 'consistent' && distanceFit !== 'unchecked',
      },
    ];
  }

  private countChangedSamples({ depthsMm, noiseFraction }: RegionSamples): number {
    const { initialDepthsMm } = this;
    const { minChangeMm, minChangeFraction, minChangeNoiseFactor } = REAR_LIMITS;
    const toleranceFraction = Math.max(minChangeFraction, minChangeNoiseFactor * noiseFraction);
    const sampleCount = depthsMm.length;
    let changedCount = 0;
    for (let index = 0; index < sampleCount; index += 1) {
      const depthMm = depthsMm[index] ?? 0;
      const initialMm = initialDepthsMm[index] ?? 0;
      if (initialMm === 0) initialDepthsMm[index] = depthMm;
      if (initialMm === 0 || depthMm === 0) continue;
      const changeMm = depthMm > initialMm ? depthMm - initialMm : initialMm - depthMm;
      if (changeMm > minChangeMm && changeMm > toleranceFraction * depthMm) changedCount += 1;
    }
    return changedCount;
  }
}
