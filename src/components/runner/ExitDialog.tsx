import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface ExitDialogProps {
  isRetest: boolean;
  /** Whether the session has any result or, in a retest, whether one has been replaced. */
  hasSavedResult: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Stops the timeout clock while it is shown, so that hesitating never fails a test. */
export function ExitDialog({ isRetest, hasSavedResult, onConfirm, onCancel }: ExitDialogProps) {
  const { t } = useTranslation();
  const { runnerChannel } = useRuntime();
  useEffect(() => {
    runnerChannel.setPaused(true);
    return () => runnerChannel.setPaused(false);
  }, [runnerChannel]);

  const textsKey = `runner.exitDialog.${isRetest ? 'retest' : 'checkup'}` as const;
  return (
    <ConfirmDialog
      title={t(`${textsKey}.title`)}
      message={t(`${textsKey}.${hasSavedResult ? 'saved' : 'unchanged'}`)}
      confirmLabel={t('runner.exitDialog.confirm')}
      cancelLabel={t('runner.exitDialog.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
