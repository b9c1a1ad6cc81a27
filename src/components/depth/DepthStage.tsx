import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { computeObservedShare, type DepthAssessment } from '@/diagnostics/depth/assessment';
import type { DepthProgress } from '@/diagnostics/depth/depthSteps';
import type { DepthCameraSide } from '@/services/depth/depthServices';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Stage } from '../common/Stage';

import { DepthLegend, LEGEND_HEIGHT } from './DepthLegend';
import { DotFieldDrawing } from './DotFieldDrawing';
import { FaceGuide } from './FaceGuide';

/** The oval closes only for a pass. */
const MAX_UNFINISHED_FRACTION = 0.75;

interface DepthStageProps {
  side: DepthCameraSide;
  progress: DepthProgress | null;
  /** True when the sensor has stopped without a verdict. */
  isStopped: boolean;
}

function getGuideProgress(assessment: DepthAssessment | null) {
  const fraction = assessment === null ? 0 : computeObservedShare(assessment.figures);
  const reason = assessment?.reason ?? null;
  return reason === null || reason === 'too_few_frames'
    ? ({ fraction: Math.min(1, fraction), color: 'accent' } as const)
    : ({ fraction: Math.min(MAX_UNFINISHED_FRACTION, fraction), color: 'warning' } as const);
}

function EmptyState({ status }: { status: 'starting' | 'stopped' | 'noReadings' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.emptyState}>
      {status === 'starting' ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon
          name={status === 'stopped' ? 'pause-circle-outline' : 'eye-off-outline'}
          size={24}
          color="textSecondary"
        />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(`depth.stage.${status}`)}
      </AppText>
    </View>
  );
}

export function DepthStage({ side, progress, isStopped }: DepthStageProps) {
  const { t } = useTranslation();
  const liveProgress = isStopped ? null : progress;
  const dotField = liveProgress?.dotField;
  const emptyStatus = progress === null ? 'starting' : 'noReadings';
  return (
    <Stage label={t(`depth.${side}.view`)}>
      {stageSize => {
        const size = {
          width: stageSize.width - 2 * spacing.ms,
          height: stageSize.height - spacing.ms - LEGEND_HEIGHT,
        };
        return (
          <View style={styles.content}>
            <View style={size}>
              {dotField?.range == null ? (
                <EmptyState status={isStopped ? 'stopped' : emptyStatus} />
              ) : (
                <DotFieldDrawing dotField={dotField} {...size} />
              )}
              {side === 'front' && (
                <FaceGuide {...getGuideProgress(liveProgress?.assessment ?? null)} {...size} />
              )}
            </View>
            {dotField?.range != null && <DepthLegend {...dotField.range} />}
          </View>
        );
      }}
    </Stage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.ms },
  emptyState: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
