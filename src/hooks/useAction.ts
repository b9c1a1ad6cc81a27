import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useServices } from '@/contexts/RuntimeContext';
import { raceWithTimeout } from '@/utils/async';

/**
 * Turns an async task into an event handler. Calls are ignored while it runs, for at most
 * `maxBusyMs`, and an exception is recorded and shown.
 */
export function useAction<Arguments extends unknown[]>(
  runTask: (...taskArguments: Arguments) => Promise<void>,
  maxBusyMs?: number
) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State alone is too late for two taps that arrive before the next render.
  const isRunningRef = useRef(false);

  const startAction = (...taskArguments: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    const task = runTask(...taskArguments).catch((error: unknown) => {
      crashReporter.reportError(error, 'action');
      Toast.show({ type: 'error', text1: t('common.unexpectedError') });
    });
    void (maxBusyMs === undefined ? task : raceWithTimeout(task, maxBusyMs)).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  };
  return { startAction, isRunning };
}
