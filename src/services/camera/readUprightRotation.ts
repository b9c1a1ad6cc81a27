import { DeviceHardware } from '../../../modules/device-hardware';

/** The clockwise rotation, in degrees, that makes a camera's frame upright on the screen. */
export async function readUprightRotation(
  sensorRotationDegrees: number,
  isFrontCamera: boolean
): Promise<number> {
  const displayRotationDegrees = await DeviceHardware.getDisplayRotationDegrees();
  // The two cameras face opposite ways, so rotating the device rotates their frames oppositely.
  const offsetDegrees = isFrontCamera ? displayRotationDegrees : 360 - displayRotationDegrees;
  return (sensorRotationDegrees + offsetDegrees) % 360;
}
