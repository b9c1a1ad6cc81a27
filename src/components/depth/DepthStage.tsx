import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { DepthProgress } from '@/diagnostics/depth/analyzeStream';
import type { Size } from '@/hooks/useLayoutSize';
import type { DepthCameraSide } from '@/services/depth/depthServices';
import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Stage } from '../common/Stage';

import { DepthLegend, LEGEND_HEIGHT } from './DepthLegend';
import { DotFieldDrawing } from './DotFieldDrawing';
import { FaceGuide } from './FaceGuide';
import { PointCloudDrawing } from './PointCloudDrawing';

/** The progress is full only for a pass. */
const MAX_UNFINISHED_FRACTION = 0.95;
const MIN_HEIGHT_WITH_PROMPT = 96;
const RING_SIZE = 28;

interface DepthStageProps {
  side: DepthCameraSide;
  progress: DepthProgress | null;
  /** A prompt takes the legend's space. */
  hasPrompt: boolean;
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

type LiveViewProps = DepthStageProps & Size & { progress: DepthProgress };

function LiveView({ side, progress, hasPrompt, width, height }: LiveViewProps) {
  const { dotField, metrics, problem } = progress;
  const fraction = Math.min(MAX_UNFINISHED_FRACTION, metrics.steadyMs / metrics.minSteadyMs);
  const size = { width, height: hasPrompt ? height : height - LEGEND_HEIGHT };
  return (
    <View style={{ height }}>
      <View style={size}>
        {dotField?.range == null ? (
          <EmptyState status="noReadings" />
        ) : (
          <DotFieldDrawing dotField={dotField} hasBackdrop={side === 'rear'} {...size} />
        )}
        {side === 'front' && (
          <FaceGuide fraction={fraction} hasProblem={problem !== null} {...size} />
        )}
      </View>
      {!hasPrompt && dotField?.range != null && <DepthLegend {...dotField.range} />}
      {side === 'rear' && problem === null && (
        <View style={styles.progress}>
          <ProgressRing size={RING_SIZE} fraction={fraction} />
        </View>
      )}
    </View>
  );
}

export function DepthStage({ side, progress, hasPrompt }: DepthStageProps) {
  const { t } = useTranslation();
  return (
    <Stage
      label={t(`depth.${side}.${progress?.cloud == null ? 'view' : 'cloud'}`)}
      minHeight={hasPrompt ? MIN_HEIGHT_WITH_PROMPT : undefined}
    >
      {stageSize => {
        if (progress === null) return <EmptyState status={hasPrompt ? 'stopped' : 'starting'} />;
        const size = {
          width: stageSize.width - 2 * spacing.ms,
          height: stageSize.height - 2 * spacing.sm,
        };
        return progress.cloud === null ? (
          <LiveView side={side} progress={progress} hasPrompt={hasPrompt} {...size} />
        ) : (
          <PointCloudDrawing side={side} cloud={progress.cloud} {...size} />
        );
      }}
    </Stage>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    right: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceDeep,
  },
  emptyState: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
