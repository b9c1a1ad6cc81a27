import { Image, StyleSheet } from 'react-native';

import type { Size } from '@/hooks/useLayoutSize';
import type { CameraFrame } from '@/services/camera/cameraServices';

interface SampledFramesProps extends Size {
  frames: readonly CameraFrame[];
  isMirrored: boolean;
}

/** Stacks the frames, so that the previous one shows while the newest is being decoded. */
export function SampledFrames({ frames, isMirrored, width, height }: SampledFramesProps) {
  // A square covers the stage at every quarter turn.
  const side = Math.max(width, height);
  const scaleX = isMirrored ? -1 : 1;
  return frames.map(({ timestampMs, imageUri, rotationDeg }) => (
    <Image
      key={timestampMs}
      source={{ uri: imageUri }}
      fadeDuration={0}
      style={[
        styles.frame,
        { width: side, height: side, transform: [{ scaleX }, { rotate: `${rotationDeg}deg` }] },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
