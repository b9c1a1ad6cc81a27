import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import type { ErrorRecord } from '@/services/crash/crashReporter';

/** The error records on this device, read again each time that the screen gains focus. */
export function useErrorRecords(): ErrorRecord[] {
  const { crashReporter } = useServices();
  const [records, setRecords] = useState<ErrorRecord[]>([]);
  useFocusEffect(
    useCallback(() => {
      crashReporter.listRecords().then(setRecords, () => setRecords([]));
    }, [crashReporter])
  );
  return records;
}
