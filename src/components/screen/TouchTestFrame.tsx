import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/RuntimeContext';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { colors, maxFontScales, spacing } from '@/theme';

import { AppText, MaxFontScaleContext } from '../common/AppText';
import { Card } from '../common/Card';
import { CountdownRing } from '../runner/CountdownRing';
import { RunnerHeader } from '../runner/RunnerHeader';
import { useInstruction } from '../runner/useInstruction';
import { useTestTitle } from '../runner/useTestTitle';

import { FullScreenCover } from './FullScreenCover';

/** A drag that starts this close to an edge belongs to the system. On iOS the sides are free. */
const GESTURE_EDGE_SIZE = 24;

export type ControlsPosition = 'flex-start' | 'center' | 'flex-end';

interface TouchTestFrameProps {
  state: RunnerState;
  controlsPosition: ControlsPosition;
  action?: ReactNode;
  children: ReactNode;
}

/** A full-screen touch area, clear of cutouts and gesture edges, under a floating card of controls. */
export function TouchTestFrame({ state, controlsPosition, action, children }: TouchTestFrameProps) {
  const { t } = useTranslation('result');
  const { title, detail } = useInstruction(state.instruction);
  const testTitle = useTestTitle(state.activeTestKeys);
  const insets = useSafeAreaInsets();
  const sideSize =
    useServices().device.info.platform === 'android' ? GESTURE_EDGE_SIZE : spacing.xs;
  const padding = {
    paddingTop: Math.max(insets.top, GESTURE_EDGE_SIZE),
    paddingBottom: Math.max(insets.bottom, GESTURE_EDGE_SIZE),
    paddingLeft: Math.max(insets.left, sideSize),
    paddingRight: Math.max(insets.right, sideSize),
  };
  return (
    <FullScreenCover style={[styles.cover, padding]}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.controls,
          padding,
          { justifyContent: controlsPosition },
        ]}
      >
        <MaxFontScaleContext value={maxFontScales.confined}>
          <Card style={styles.card}>
            <RunnerHeader state={state} />
            <View style={styles.summary}>
              <View style={styles.texts}>
                <AppText
                  variant="overline"
                  color="textSecondary"
                >{`${t('categories.screen')} · ${testTitle}`}</AppText>
                <AppText variant="heading">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {detail}
                </AppText>
              </View>
              <CountdownRing state={state} />
            </View>
            {action}
          </Card>
        </MaxFontScaleContext>
      </View>
    </FullScreenCover>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.surfaceDeep },
  controls: { alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    width: '88%',
    maxWidth: 420,
    gap: 0,
    marginVertical: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
