import { layoutDeviceDiagram, PIN_RADIUS, type DeviceProfile, type Finding } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';

import { colors, fonts } from '@/theme';

import { DeviceSide } from './DeviceSide';
import { FINDING_COLORS } from './icons';

interface DeviceDiagramProps {
  device: DeviceProfile;
  findings: readonly Finding[];
  height: number;
}

/** The device's front and back, with the number of each finding where its part sits. */
export function DeviceDiagram({ device, findings, height }: DeviceDiagramProps) {
  const { t } = useTranslation();
  const layout = layoutDeviceDiagram(device, findings);
  const size = { height, width: (height * layout.width) / layout.height };
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.diagram', { count: findings.length })}
      style={[styles.diagram, size]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${layout.width} ${layout.height}`}>
        {layout.sides.map(side => (
          <DeviceSide key={side.x} {...side} />
        ))}
        {layout.pins.map(({ testKey, kind, number, x, y }) => (
          <G key={testKey} transform={`translate(${x} ${y})`} fill={colors[FINDING_COLORS[kind]]}>
            <Circle r={PIN_RADIUS + 4} opacity={0.22} />
            <Circle r={PIN_RADIUS} />
            <Text
              dy={4}
              fill={colors.surfaceDeep}
              fontFamily={fonts.figure}
              fontSize={11}
              textAnchor="middle"
            >
              {number}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexShrink: 1 },
});
