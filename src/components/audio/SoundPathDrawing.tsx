import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import type { ToneAnalysis } from '@/diagnostics/audio/detectTone';
import type { LoopbackActivity } from '@/diagnostics/audio/loopbackProgress';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DeviceOutline, FRONT_SENSOR_Y } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { PulseRing } from '../drawing/PulseRing';

import { BarPlot } from './BarPlot';
import { listSpectrumBars, SILENT_BARS, TONE_BANDS } from './toneBars';

const SOURCE_POSITIONS = {
  left: { x: -20, y: 90 },
  right: { x: 20, y: 90 },
  earpiece: { x: 0, y: FRONT_SENSOR_Y },
};
const MICROPHONE_POSITIONS = {
  microphone_bottom: { x: 0, y: 96 },
  microphone_front: { x: 24, y: FRONT_SENSOR_Y },
  microphone_back: { x: 30, y: -72 },
  microphone_extra: { x: -24, y: -96 },
};
const RING_RADII = [12, 20, 28];

/** In a smaller drawing, the reading is wider than the device's screen. */
const MIN_SIDE_WITH_READING = 200;

interface SoundPathDrawingProps {
  activity: LoopbackActivity;
  analysis: ToneAnalysis | undefined;
  side: number;
}

/** The device, with the speaker and the microphone in use marked, and the spectrum on its screen. */
export function SoundPathDrawing({ activity, analysis, side }: SoundPathDrawingProps) {
  const { t } = useTranslation();
  const source = 'source' in activity ? SOURCE_POSITIONS[activity.source] : null;
  const microphone =
    'microphoneKey' in activity ? MICROPHONE_POSITIONS[activity.microphoneKey] : null;

  return (
    <View style={{ width: side, height: side }}>
      <DrawingLayer>
        <DeviceOutline />
        {source !== null &&
          RING_RADII.map((radius, index) => (
            <Circle
              key={radius}
              cx={source.x}
              cy={source.y}
              r={radius}
              stroke={colors.accent}
              strokeWidth={1.25}
              opacity={0.8 / (index + 1)}
            />
          ))}
        {source !== null && <Circle cx={source.x} cy={source.y} r={4.5} fill={colors.accent} />}
        {microphone !== null && (
          <Circle cx={microphone.x} cy={microphone.y} r={4} fill={colors.warning} />
        )}
      </DrawingLayer>
      <View style={styles.screen}>
        {analysis !== undefined && side >= MIN_SIDE_WITH_READING && (
          <AppText
            variant="captionStrong"
            color={analysis.isDetected ? 'accent' : 'warning'}
            allowFontScaling={false}
            isCentered
          >
            {analysis.isDetected
              ? t('audio.loopback.peak', { peakHz: analysis.peakHz, snrDb: analysis.snrDb })
              : t('audio.loopback.noTone')}
          </AppText>
        )}
        <BarPlot bars={analysis ? listSpectrumBars(analysis, TONE_BANDS) : SILENT_BARS} />
      </View>
      {source !== null && <PulseRing {...source} radius={30} color="accent" />}
      {microphone !== null && source === null && <PulseRing {...microphone} radius={24} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    left: '35%',
    right: '35%',
    top: '27%',
    bottom: '30%',
    gap: spacing.xs,
  },
});
