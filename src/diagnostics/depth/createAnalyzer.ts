import type { DepthCameraSide } from '@/services/depth/depthServices';

import type { DepthAnalyzer } from './DepthAnalyzer';
import { FaceAnalyzer } from './FaceAnalyzer';
import { RearAnalyzer } from './RearAnalyzer';

export function createAnalyzer(side: DepthCameraSide): DepthAnalyzer {
  return side === 'rear' ? new RearAnalyzer() : new FaceAnalyzer();
}
