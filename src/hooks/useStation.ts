import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import type { Station } from '@/services/station/stationLink';

export function useStation(): Station | null {
  const { stationLink } = useServices();
  const subscribeToStation = useCallback(
    (listener: () => void) => {
      const unsubscribes = [stationLink.onAttach(listener), stationLink.onDetach(listener)];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
    [stationLink]
  );
  return useSyncExternalStore(subscribeToStation, stationLink.getStation);
}
