import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { PointCloud } from '@/diagnostics/depth/pointCloud';
import {
  CLOUD_DISPLAY_MS,
  CLOUD_RADIUS,
  projectPointCloud,
} from '@/diagnostics/depth/projectPointCloud';
import type { Size } from '@/hooks/useLayoutSize';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import { DotBands } from './DotBands';

/** The half width and half height of the view, in cloud units. A head is narrower than it is tall. */
const VIEW_RADII = { rear: { x: 0.95, y: 1.05 }, front: { x: 0.85, y: 1.05 } } as const;

/** The typical distance between two points, in path units. */
const DOT_SPACING = 13;

/** Runs from 0 to 1 once. It is 1 throughout under "reduce motion". */
function useTurnProgress(): number {
  const isStill = useReducedMotion();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (isStill) return;
    const startTimeMs = Date.now();
    let requestId = requestAnimationFrame(function drawFrame() {
      const elapsedFraction = Math.min(1, (Date.now() - startTimeMs) / CLOUD_DISPLAY_MS);
      setProgress(elapsedFraction);
      if (elapsedFraction < 1) requestId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [isStill]);
  return isStill ? 1 : progress;
}

interface PointCloudDrawingProps extends Size {
  side: DepthCameraSide;
  cloud: PointCloud;
}

export function PointCloudDrawing({ side, cloud, width, height }: PointCloudDrawingProps) {
  const paths = projectPointCloud(cloud, useTurnProgress());
  const { x, y } = VIEW_RADII[side];
  const viewBox = [-x, -y, 2 * x, 2 * y].map(length => length * CLOUD_RADIUS).join(' ');
  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      <DotBands paths={paths} dotSpacing={DOT_SPACING} />
    </Svg>
  );
}
