import { getTestName } from '@probewise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ToneAnalysis, ToneDefect } from '@/diagnostics/audio/detectTone';
import type { PartLevel } from '@/diagnostics/audio/loopbackProgress';
import { isSource } from '@/diagnostics/audio/trials';
import { colors, radii, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Stage } from '../common/Stage';

import { BarPlot } from './BarPlot';
import { BUZZ_BANDS, listEnvelopeBars, listSpectrumBars } from './toneBars';

const LEVEL_RANGE_DB = 50;

/** Levels within this of the lowest one are highlighted with it. */
const LOW_LEVEL_TOLERANCE_DB = 6;

function Label({ text, color = 'textSecondary' }: { text: string; color?: ColorName }) {
  return (
    <AppText variant="caption" color={color} allowFontScaling={false}>
      {text}
    </AppText>
  );
}

function FindingStage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stage label={title} minHeight={164}>
      {size => (
        <View style={[styles.content, size]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {children}
        </View>
      )}
    </Stage>
  );
}

/** A buzz in the spectrum, or the gaps in the tone over time. */
export function DefectStage({ analysis, defect }: { analysis: ToneAnalysis; defect: ToneDefect }) {
  const { t } = useTranslation();
  return (
    <FindingStage title={t(`audio.findings.${defect}.title`)}>
      <BarPlot
        bars={
          defect === 'buzz' ? listSpectrumBars(analysis, BUZZ_BANDS) : listEnvelopeBars(analysis)
        }
      />
      <View style={styles.labels}>
        <Label text={t('audio.findings.tone')} color="accent" />
        <Label text={t(`audio.findings.${defect}.legend`)} color="warning" />
        <Label text={t(`audio.findings.${defect}.axis`)} />
      </View>
    </FindingStage>
  );
}

/** The level of a part beside those of its counterparts. */
export function LevelStage({ levels }: { levels: readonly PartLevel[] }) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const levelsDb = levels.map(({ levelDb }) => levelDb);
  return (
    <FindingStage title={t('audio.findings.levels')}>
      <View style={styles.levels}>
        {levels.map(({ part, levelDb }, index) => {
          const deficitDb = Math.round(Math.max(...levelsDb) - levelDb);
          const isLow = levelDb <= Math.min(...levelsDb) + LOW_LEVEL_TOLERANCE_DB;
          const width = `${Math.max(2, 100 * (1 - deficitDb / LEVEL_RANGE_DB))}%` as const;
          const name = isSource(part)
            ? t(`audio.loopback.sources.${part}`)
            : getTestName(tResult, part.testKey);
          const deficit =
            deficitDb === Infinity
              ? t('audio.findings.silent')
              : t('audio.findings.deficit', { deficitDb });
          return (
            <View key={index} style={styles.level}>
              <View style={styles.labels}>
                <Label text={name} />
                {isLow && <Label text={deficit} color="warning" />}
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.track,
                    { width, backgroundColor: isLow ? colors.warning : colors.accent },
                  ]}
                />
              </View>
            </View>
          );
        })}
      </View>
    </FindingStage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  levels: { flex: 1, justifyContent: 'center' },
  level: { flex: 1, maxHeight: 64, justifyContent: 'center', gap: 2 },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.track },
});
