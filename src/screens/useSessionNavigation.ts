import type { TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { createSession } from '@/store/thunks/checkup';
import { loadSession } from '@/store/thunks/sessionStorage';

import { useRootNavigation } from './routes';

/** Creates a session of the given tests and opens the runner. */
export function useCheckupStart() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  return useAction(async (testKeys: readonly TestKey[]) => {
    const sessionId = await dispatch(createSession(testKeys));
    navigation.navigate('Runner', { sessionId });
  });
}

/** Reads a stored session and opens it on the given screen, or says why it cannot be read. */
export function useSessionLoading() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  return useAction(async (screenName: 'Results' | 'Runner', sessionId: string) => {
    const { status } = await dispatch(loadSession(sessionId));
    if (status === 'ok') navigation.navigate(screenName, { sessionId });
    else Toast.show({ type: 'error', text1: t(`common.loadProblems.${status}`) });
  });
}
