import { useEffect, useState, useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { runSession, type RunRequest } from '@/store/thunks/checkup';

import { useAppDispatch } from './useStore';

/** Runs the request while the calling screen is mounted. */
export function useRunner({ sessionId, retestKeys }: RunRequest) {
  const dispatch = useAppDispatch();
  const { runnerChannel, services } = useRuntime();
  const [isFinished, setIsFinished] = useState(false);
  const state = useSyncExternalStore(runnerChannel.subscribeToChanges, runnerChannel.getState);

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(runSession({ sessionId, retestKeys }, controller.signal))
      .catch((error: unknown) => services.crashReporter.reportError(error, 'runSession'))
      .then(() => setIsFinished(!controller.signal.aborted));
    return () => controller.abort();
  }, [dispatch, services, sessionId, retestKeys]);

  return { state, isFinished };
}
