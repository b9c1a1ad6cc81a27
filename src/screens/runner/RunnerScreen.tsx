import { useEffect } from 'react';

import { Screen } from '@/components/common/Screen';
import { ExitDialog } from '@/components/runner/ExitDialog';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useRunner } from '@/hooks/useRunner';

import type { ScreenProps } from '../routes';

import { StepScreen } from './StepScreen';

export function RunnerScreen({ route, navigation }: ScreenProps<'Runner'>) {
  const { sessionId, retestKeys } = route.params;
  const { state, isFinished } = useRunner(route.params);
  const exitConfirmation = useExitConfirmation(!isFinished);

  useEffect(() => {
    if (isFinished) navigation.popTo('Results', { sessionId });
  }, [isFinished, navigation, sessionId]);

  return (
    <>
      {state === null ? <Screen /> : <StepScreen state={state} />}
      {exitConfirmation !== null && (
        <ExitDialog isRetest={retestKeys !== undefined} {...exitConfirmation} />
      )}
    </>
  );
}
