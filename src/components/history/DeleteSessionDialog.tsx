import { describeHeadline, formatSessionId, type SessionSummary } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteSessionDialogProps {
  sessionId: string;
  /** Undefined for a damaged session. */
  summary: SessionSummary | undefined;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteSessionDialog({ sessionId, summary, ...handlers }: DeleteSessionDialogProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const formatDate = useDateFormatter();
  const description =
    summary === undefined
      ? t('history.damaged')
      : `${formatDate(summary.createdAt)} · ${describeHeadline(tResult, summary).text}`;
  return (
    <ConfirmDialog
      title={t('history.deleteTitle', { id: formatSessionId(sessionId) })}
      message={`${description}\n\n${t('history.deleteMessage')}`}
      confirmLabel={t('history.delete')}
      {...handlers}
    />
  );
}
