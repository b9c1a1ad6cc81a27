import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Screen } from '@/components/common/Screen';
import { ExitDialog } from '@/components/runner/ExitDialog';
import type { RunnerState } from '@/diagnostics/runner/runnerState';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useRunner } from '@/hooks/useRunner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { leaveSession } from '@/store/thunks/checkup';

import type { ScreenProps } from '../routes';

import { PreparationScreen } from './PreparationScreen';
import { StepScreen } from './StepScreen';

function PhaseScreen({ state, sessionId }: { state: RunnerState | null; sessionId: string }) {
  if (state === null) return <Screen />;
  if (state.phase.kind === 'preparation')
    return <PreparationScreen state={state} phase={state.phase} />;
  return <StepScreen state={state} sessionId={sessionId} />;
}

export function RunnerScreen({ route, navigation }: ScreenProps<'Runner'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sessionId, retestKeys } = route.params;
  const { state, isFinished } = useRunner(route.params);
  const exitConfirmation = useExitConfirmation(!isFinished);
  const isRetest = retestKeys !== undefined;
  const revision = useAppSelector(store => selectRecord(store, sessionId)?.session.revision);
  const [initialRevision] = useState(revision);
  const hasSavedResult = revision !== (isRetest ? initialRevision : 0);

  useEffect(() => {
    if (!isFinished) return;
    if (isRetest && !hasSavedResult) Toast.show({ type: 'error', text1: t('runner.resultKept') });
    navigation.popTo('Results', { sessionId });
  }, [isFinished, isRetest, hasSavedResult, navigation, sessionId, t]);

  return (
    <>
      <PhaseScreen state={state} sessionId={sessionId} />
      {exitConfirmation !== null && (
        <ExitDialog
          isRetest={isRetest}
          hasSavedResult={hasSavedResult}
          onCancel={exitConfirmation.onCancel}
          onConfirm={() => {
            exitConfirmation.onConfirm();
            void dispatch(leaveSession(sessionId));
          }}
        />
      )}
    </>
  );
}
