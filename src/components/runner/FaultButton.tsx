import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface FaultButtonProps {
  variant?: 'answer' | 'link';
  /** The confirmation's question, and what to rule out before a failure is recorded. */
  title: string;
  advice: string;
  onConfirm: () => void;
}

export function FaultButton({ variant = 'answer', title, advice, onConfirm }: FaultButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        label={t('runner.fault.record')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={t('runner.fault.message', { advice })}
          confirmLabel={t('runner.fault.confirm')}
          cancelLabel={t('runner.fault.cancel')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
