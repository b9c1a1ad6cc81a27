import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { WrappingRow } from './WrappingRow';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      <WrappingRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </WrappingRow>
    </Dialog>
  );
}
