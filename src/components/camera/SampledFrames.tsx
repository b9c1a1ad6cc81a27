import { Image, StyleSheet, View } from 'react-native';

import type { LensProgress } from '@/diagnostics/camera/CameraSession';
import type { Size } from '@/hooks/useLayoutSize';

import { FindingMarks } from './FindingMarks';

interface SampledFramesProps extends Size, Pick<LensProgress, 'frames' | 'finding'> {
  isMirrored: boolean;
}

/**
 * Stacks the frames, so that the previous one shows while the newest is being decoded. They fill the
 * stage, but with a `finding` they are shown whole, because it can lie at an edge.
 */
export function SampledFrames({ frames, finding, isMirrored, width, height }: SampledFramesProps) {
  const frame = frames.at(-1);
  if (frame === undefined) return null;
  const axisScales =
    frame.rotationDeg % 180 === 0
      ? [width / frame.width, height / frame.height]
      : [width / frame.height, height / frame.width];
  const scale = finding === undefined ? Math.max(...axisScales) : Math.min(...axisScales);
  const size = { width: scale * frame.width, height: scale * frame.height };
  const transform = [{ scaleX: isMirrored ? -1 : 1 }, { rotate: `${frame.rotationDeg}deg` }];
  return (
    <View style={[styles.layer, size, { transform }]}>
      {frames.map(({ timestampMs, imageUri }) => (
        <Image
          key={timestampMs}
          source={{ uri: imageUri }}
          fadeDuration={0}
          style={[styles.layer, size]}
        />
      ))}
      {finding !== undefined && <FindingMarks {...finding} scale={scale} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
