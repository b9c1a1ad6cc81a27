import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfToday } from 'date-fns/startOfToday';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';

const DAY_CHECK_INTERVAL_MS = 60_000;

/** Formats a timestamp as "Today, 14:05". The component renders again when the day changes. */
export function useDateFormatter() {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const subscribeToClock = useCallback(
    (checkDay: () => void) => {
      const timer = setInterval(checkDay, DAY_CHECK_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToForeground(checkDay);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle]
  );
  const todayMs = useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());

  return (timestamp: string): string => {
    const time = format(timestamp, 'HH:mm');
    const ageInDays = differenceInCalendarDays(todayMs, timestamp);
    if (ageInDays === 0) return t('results.today', { time });
    if (ageInDays === 1) return t('results.yesterday', { time });
    return format(timestamp, 'd MMM yyyy, HH:mm');
  };
}
