import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface ExitDialogProps {
  isRetest: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Stops the timeout clock while it is open, so that hesitating never fails a test. */
export function ExitDialog({ isRetest, onConfirm, onCancel }: ExitDialogProps) {
  const { t } = useTranslation();
  const { runnerChannel } = useRuntime();
  useEffect(() => {
    runnerChannel.setPaused(true);
    return () => runnerChannel.setPaused(false);
  }, [runnerChannel]);

  const textsKey = isRetest ? 'retestExitDialog' : 'exitDialog';
  return (
    <ConfirmDialog
      title={t(`runner.${textsKey}.title`)}
      message={t(`runner.${textsKey}.message`)}
      confirmLabel={t('runner.exitDialog.confirm')}
      cancelLabel={t('runner.exitDialog.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
