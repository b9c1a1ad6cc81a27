import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { ExitDialog } from '@/components/runner/ExitDialog';
import { useRunner } from '@/hooks/useRunner';

import type { ScreenProps } from '../routes';

import { StepScreen } from './StepScreen';

export function RunnerScreen({ route, navigation }: ScreenProps<'Runner'>) {
  const { sessionId, retestKey } = route.params;
  const { state, isFinished } = useRunner(route.params);

  // The close button and Android's back button both end up here.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(!isFinished, ({ data }) => setExitAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.popTo('Results', { sessionId });
  }, [isFinished, navigation, sessionId]);

  return (
    <>
      {state === null ? <Screen /> : <StepScreen state={state} />}
      {exitAction !== null && !isFinished && (
        <ExitDialog
          isRetest={retestKey !== undefined}
          onCancel={() => setExitAction(null)}
          onConfirm={() => {
            setExitAction(null);
            navigation.dispatch(exitAction);
          }}
        />
      )}
    </>
  );
}
