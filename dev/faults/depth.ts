import { DEPTH_TEST_KEYS } from '@/diagnostics/depth/analyzeStream';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import type { Surroundings } from '../fakes/depth/createFakeDepth';
import { READING_DISTANCE_MM } from '../fakes/depth/faceScene';
import type { PartialDepthFaultId } from '../fakes/depth/partialDepthFaults';

import { REAR_CAMERA_TEST_KEYS } from './camera';
import { setMembership, type Condition, type Fault } from './row';

function createFault(
  faultId: PartialDepthFaultId,
  label: string,
  sides: DepthCameraSide[] = ['rear', 'front']
): Fault {
  return {
    label,
    testKeys: sides.map(side => DEPTH_TEST_KEYS[side]),
    setEnabled: ({ depth }, isEnabled) => {
      for (const side of sides) setMembership(depth.state.partialFaults[side], faultId, isEnabled);
    },
  };
}

function createLidarFault(faultId: PartialDepthFaultId, label: string): Fault {
  return { ...createFault(faultId, label, ['rear']), platform: 'ios' };
}

function createSurroundings(surroundings: Surroundings, label: string): Condition {
  return {
    label,
    testKeys: ['depth_sensor', ...REAR_CAMERA_TEST_KEYS],
    setEnabled: ({ depth, camera }, isEnabled) => {
      depth.state.surroundings = isEnabled ? surroundings : 'room';
      camera.hardware.aims.back.scene = depth.state.surroundings;
    },
  };
}

export const DEPTH_FAULTS: Record<PartialDepthFaultId, Fault> = {
  depth_medium_region: createLidarFault(
    'depth_medium_region',
    'LiDAR is weak in a third of its view'
  ),
  depth_dead_edge: createLidarFault('depth_dead_edge', 'LiDAR has a dead edge'),
  depth_late_dead_zone: createFault('depth_late_dead_zone', 'Depth gets a blind spot after 1 s'),
  depth_slow_dropout: createFault('depth_slow_dropout', 'Depth drops out every few seconds'),
  depth_scale: createLidarFault('depth_scale', 'LiDAR distances have the wrong scale'),
  depth_warp: createLidarFault('depth_warp', 'LiDAR distances are bowed'),
};

export const DEPTH_CONDITIONS: Record<string, Condition> = {
  no_face: {
    label: 'Nobody in view',
    testKeys: ['face_mapping', 'camera_front'],
    setEnabled: ({ depth, camera }, isEnabled) => {
      camera.hardware.aims.front.scene = isEnabled ? 'plainWall' : 'portrait';
      depth.state.faceDistanceMm = isEnabled ? null : READING_DISTANCE_MM;
    },
  },
  long_corridor: createSurroundings('corridor', 'Long corridor'),
  plain_wall: createSurroundings('plainWall', 'Plain wall'),
};
