import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { AccessoryList } from '@/components/runner/AccessoryList';
import { PERMISSION_ICONS } from '@/components/runner/PermissionView';
import { RunnerHeader } from '@/components/runner/RunnerHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { DEPTH_TEST_KEYS } from '@/diagnostics/depth/analyzeStream';
import { listPermissions } from '@/diagnostics/runner/permissions';
import type { PreparationPhase, RunnerState } from '@/diagnostics/runner/runnerState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

interface PreparationScreenProps {
  state: RunnerState;
  phase: PreparationPhase;
}

export function PreparationScreen({ state, phase }: PreparationScreenProps) {
  const { t } = useTranslation();
  const { sendCommand, sendInput } = useRuntime().runnerChannel;
  const { accessories, permissions, isRequesting } = phase;
  const hasDepthTest = Object.values(DEPTH_TEST_KEYS).some(key => state.runTestKeys.includes(key));
  const hasCameraTest = listPermissions(state.runTestKeys).includes('camera');
  const detail = t(hasCameraTest ? 'preparation.detailWithCameras' : 'preparation.detail');
  useAnnouncement(`${t('preparation.title')}. ${detail}`);
  return (
    <Screen
      header={<RunnerHeader state={state} />}
      footer={
        <Button
          label={t('common.continue')}
          isBusy={isRequesting}
          onPress={() => sendCommand('continue')}
        />
      }
    >
      <View>
        <AppText variant="title">{t('preparation.title')}</AppText>
        <AppText color="textSecondary">{detail}</AppText>
      </View>
      {accessories.length > 0 && (
        <Section title={t('preparation.accessoriesTitle')}>
          <AccessoryList rows={accessories} onChange={sendInput} />
        </Section>
      )}
      {permissions.length > 0 && (
        <Section title={t('preparation.permissionsTitle')}>
          <ListCard>
            {permissions.map(permission => (
              <View key={permission} accessible style={styles.permission}>
                <Icon name={PERMISSION_ICONS[permission]} color="accent" />
                <AppText variant="bodyStrong" style={styles.name}>
                  {t(`runner.permission.${permission}.name`)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {permission === 'camera' && hasDepthTest
                    ? t('runner.permission.camera.testsWithDepth')
                    : t(`runner.permission.${permission}.tests`)}
                </AppText>
              </View>
            ))}
          </ListCard>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('preparation.privacy')}
          </AppText>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  permission: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1 },
});
