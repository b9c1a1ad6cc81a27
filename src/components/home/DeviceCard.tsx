import { convertToGb, estimateAdvertisedGb, formatCapacity } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';
import { getModelName } from '@/diagnostics/capabilities/detectCapabilities';
import { useDeviceSummary } from '@/hooks/useDeviceSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

import { DevicePortrait } from './DevicePortrait';

function formatFreeGb(freeBytes: number): string {
  const freeGb = convertToGb(freeBytes);
  return freeGb.toFixed(freeGb < 10 ? 1 : 0);
}

interface DeviceFactProps {
  icon: IconName;
  text: string;
}

function DeviceFact({ icon, text }: DeviceFactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="accent" />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

export function DeviceCard() {
  const { t } = useTranslation();
  const { info } = useServices().device;
  const { diskSpace, batteryLevel } = useDeviceSummary();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <DevicePortrait />}
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <View>
          <AppText variant="heading" numberOfLines={3}>
            {getModelName(info)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {info.osVersion}
          </AppText>
        </View>
        {diskSpace !== null && (
          <DeviceFact
            icon="server-outline"
            text={t('home.storage', {
              freeGb: formatFreeGb(diskSpace.freeBytes),
              capacity: formatCapacity(estimateAdvertisedGb(diskSpace.totalBytes)),
            })}
          />
        )}
        {batteryLevel !== null && (
          <DeviceFact
            icon="battery-half-outline"
            text={t('home.battery', { percent: Math.round(100 * batteryLevel) })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.stage,
  },
  texts: { flexShrink: 1, gap: spacing.sm },
  fullWidth: { flexGrow: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
