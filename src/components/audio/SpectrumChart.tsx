import { AUDIO_LIMITS } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SPECTRUM_BAND_COUNT, type ToneAnalysis } from '@/diagnostics/audio/detectTone';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors, radii, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';

const MIN_LEVEL_DB = -3;
const MAX_LEVEL_DB = 55;
const SILENT_SPECTRUM_DB = new Array<number>(SPECTRUM_BAND_COUNT).fill(MIN_LEVEL_DB);
const TONE_BAND_INDEX = (SPECTRUM_BAND_COUNT - 1) / 2;

function getHeightFraction(levelDb: number): number {
  return (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
}

function SpectrumBar({ levelDb, color }: { levelDb: number; color: ColorName }) {
  const fraction = useAnimatedFraction(getHeightFraction(levelDb));
  const heightStyle = useAnimatedStyle(() => ({ height: `${100 * fraction.get()}%` }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, heightStyle]} />;
}

function AxisLabel({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
      {children}
    </AppText>
  );
}

interface SpectrumChartProps {
  analysis: ToneAnalysis | undefined;
}

export function SpectrumChart({ analysis }: SpectrumChartProps) {
  const { t } = useTranslation();
  const toneColor = analysis?.isDetected === false ? 'warning' : 'accent';
  return (
    <View style={styles.chart}>
      <View style={styles.reading}>
        {analysis !== undefined && (
          <AppText
            variant="figure"
            color={analysis.isDetected ? 'accent' : 'textSecondary'}
            allowFontScaling={false}
            isCentered
          >
            {analysis.isDetected
              ? t('audio.loopback.peak', { peakHz: analysis.peakHz, snrDb: analysis.snrDb })
              : t('audio.loopback.noTone')}
          </AppText>
        )}
      </View>
      <View style={styles.plot}>
        <View style={styles.passLine}>
          <AxisLabel>{t('audio.loopback.passLine')}</AxisLabel>
        </View>
        {(analysis?.spectrumDb ?? SILENT_SPECTRUM_DB).map((levelDb, index) => (
          <SpectrumBar
            key={index}
            levelDb={levelDb}
            color={index === TONE_BAND_INDEX ? toneColor : 'borderStrong'}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {[0, 1, 2].map(value => (
          <AxisLabel key={value}>{t('audio.loopback.kilohertz', { value })}</AxisLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, alignSelf: 'stretch', gap: spacing.xs },
  reading: { height: 21 },
  plot: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: 3, borderRadius: radii.xs },
  passLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: `${100 * getHeightFraction(AUDIO_LIMITS.minSnrDb)}%`,
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
