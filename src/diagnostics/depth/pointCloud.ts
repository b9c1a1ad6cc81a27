import type { Bounds, DepthCameraSide, DepthFrame } from '@/services/depth/depthServices';

import { DEPTH_BAND_COUNT } from './dotField';
import { getGuideBounds } from './FaceAnalyzer';
import { createCenteredBounds, getFocalLengthPx, scaleBounds } from './frameGeometry';
import { getJudgedExtent } from './RearAnalyzer';
import { getReliableConfidence } from './sampleRegion';
import { getQuantile } from './statistics';
import { SIGNAL_LIMITS } from './thresholds';

/** A measured pixel. The slopes give its ray in the upright picture, with x right and y down. */
interface Sample {
  slopeX: number;
  slopeY: number;
  depthMm: number;
}

/** Coordinates are centred, and scaled so that the longest side spans about -1 to 1. */
export interface CloudPoint {
  /** The position in the flat picture. */
  flatX: number;
  flatY: number;
  x: number;
  y: number;
  z: number;
}

/** The points of each band of distance, nearest first. */
export type PointCloud = CloudPoint[][];

/** Most samples around a face are background, so both clouds have about 3,000 points. */
const SAMPLE_COUNTS = { rear: 3400, front: 8000 } as const;

/** A face box leaves out the forehead and the ears. */
const HEAD_EXTENT = 1.8;
const HEAD_DEPTH_MM = 85;

/** Above 1, the nearest bands hold fewer points, so that a nose stands out from its face. */
const BAND_SIZE_EXPONENT = 1.25;

/** This fraction at each end of a range is stray points, which must not set the scale. */
const OUTLIER_FRACTION = 0.005;

function listSamples(frame: DepthFrame, side: DepthCameraSide, bounds: Bounds): Sample[] {
  const { width, height } = frame;
  const confidence = getReliableConfidence(frame);
  const focalLengthPx = getFocalLengthPx(frame);
  const rotation = (frame.rotationDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(rotation), Math.cos(rotation)];
  const mirrorSign = side === 'front' ? -1 : 1;
  const areaPx = bounds.width * width * bounds.height * height;
  const spacingPx = Math.max(1, Math.sqrt(areaPx / SAMPLE_COUNTS[side]));
  const endX = Math.min(1, bounds.x + bounds.width) * width;
  const endY = Math.min(1, bounds.y + bounds.height) * height;

  const samples: Sample[] = [];
  for (let row = Math.max(0, bounds.y) * height; row < endY; row += spacingPx) {
    for (let column = Math.max(0, bounds.x) * width; column < endX; column += spacingPx) {
      const pixelIndex = Math.floor(row) * width + Math.floor(column);
      const depthMm = frame.depthMm[pixelIndex] ?? 0;
      if (depthMm === 0 || (confidence?.[pixelIndex] ?? Infinity) < SIGNAL_LIMITS.minConfidence)
        continue;
      const x = (column - width / 2) / focalLengthPx;
      const y = (row - height / 2) / focalLengthPx;
      samples.push({
        slopeX: mirrorSign * (x * cosine - y * sine),
        slopeY: x * sine + y * cosine,
        depthMm,
      });
    }
  }
  return samples;
}

function measureRange(samples: Sample[], getValue: (sample: Sample) => number) {
  const sortedValues = new Float32Array(samples.map(getValue)).sort();
  const start = getQuantile(sortedValues, OUTLIER_FRACTION);
  const end = getQuantile(sortedValues, 1 - OUTLIER_FRACTION);
  return { start, center: (start + end) / 2, radius: (end - start) / 2 };
}

function listHeadSamples(frame: DepthFrame): Sample[] {
  const bounds = scaleBounds(frame.faceBounds ?? getGuideBounds(frame), HEAD_EXTENT);
  const samples = listSamples(frame, 'front', bounds);
  const noseTipMm = measureRange(samples, sample => sample.depthMm).start;
  return samples.filter(sample => sample.depthMm < noseTipMm + HEAD_DEPTH_MM);
}

function listRoomSamples(frame: DepthFrame): Sample[] {
  const extent = getJudgedExtent(frame.kind);
  return listSamples(frame, 'rear', createCenteredBounds(extent, extent));
}

/** The measured pixels of `frame` in three dimensions: upright, and mirrored for the front. */
export function createPointCloud(frame: DepthFrame, side: DepthCameraSide): PointCloud {
  const samples = side === 'front' ? listHeadSamples(frame) : listRoomSamples(frame);
  const flatX = measureRange(samples, sample => sample.slopeX);
  const flatY = measureRange(samples, sample => sample.slopeY);
  const x = measureRange(samples, sample => sample.slopeX * sample.depthMm);
  const y = measureRange(samples, sample => sample.slopeY * sample.depthMm);
  const z = measureRange(samples, sample => sample.depthMm);
  const flatRadius = Math.max(flatX.radius, flatY.radius);
  const radiusMm = Math.max(Math.hypot(x.radius, z.radius), y.radius);

  const points = samples
    .sort((first, second) => first.depthMm - second.depthMm)
    .map(({ slopeX, slopeY, depthMm }) => ({
      flatX: (slopeX - flatX.center) / flatRadius,
      flatY: (slopeY - flatY.center) / flatRadius,
      x: (slopeX * depthMm - x.center) / radiusMm,
      y: (slopeY * depthMm - y.center) / radiusMm,
      z: (depthMm - z.center) / radiusMm,
    }));
  const getBandStart = (bandIndex: number) =>
    Math.round(points.length * (bandIndex / DEPTH_BAND_COUNT) ** BAND_SIZE_EXPONENT);
  return Array.from({ length: DEPTH_BAND_COUNT }, (_, bandIndex) =>
    points.slice(getBandStart(bandIndex), getBandStart(bandIndex + 1))
  );
}
