import { convertToGb, estimateAdvertisedGb } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useDeviceSummary } from '@/hooks/useDeviceSummary';

import { StatCard } from '../common/StatCard';
import { WrappingRow } from '../common/WrappingRow';

export function DeviceStats() {
  const { t } = useTranslation();
  const { diskSpace, batteryLevel } = useDeviceSummary();
  const { freeBytes = 0, totalBytes = 1 } = diskSpace ?? {};
  const freeGb = convertToGb(freeBytes);
  return (
    <WrappingRow>
      <StatCard
        icon="server-outline"
        label={t('home.storageFree')}
        value={diskSpace === null ? null : freeGb.toFixed(freeGb < 10 ? 1 : 0)}
        unit={t('home.storageUnit', { total: estimateAdvertisedGb(totalBytes) })}
        fraction={freeBytes / totalBytes}
      />
      <StatCard
        icon="battery-half-outline"
        label={t('home.batteryCharge')}
        value={batteryLevel === null ? null : Math.round(100 * batteryLevel)}
        unit="%"
        fraction={batteryLevel ?? 0}
      />
    </WrappingRow>
  );
}
