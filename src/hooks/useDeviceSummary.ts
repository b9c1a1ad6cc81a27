import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/RuntimeContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Free space and battery level, kept current while the screen has focus. */
export function useDeviceSummary() {
  const { disk, battery, lifecycle } = useServices();
  const [diskSpace, setDiskSpace] = useState(disk.getSpace);
  const [batteryLevel, setBatteryLevel] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const refreshSummary = () => {
        setDiskSpace(disk.getSpace());
        battery.getLevel().then(setBatteryLevel, () => setBatteryLevel(null));
      };
      refreshSummary();
      const timer = setInterval(refreshSummary, REFRESH_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToForeground(refreshSummary);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [disk, battery, lifecycle])
  );

  return { diskSpace, batteryLevel };
}
