import {
  createPayload,
  formatSessionId,
  renderReportDocument,
  type SessionRecord,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { useShareAction } from '@/hooks/useShareAction';

import { Button } from '../common/Button';

interface ShareButtonProps {
  record: SessionRecord;
}

function getFileName({ session }: SessionRecord, extension: string): string {
  return `Probewise-${formatSessionId(session.id)}.${extension}`;
}

export function ShareReportButton({ record }: ShareButtonProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { documents } = useServices();
  const sharing = useShareAction(async () =>
    documents.sharePdf(getFileName(record, 'pdf'), renderReportDocument(tResult, record))
  );
  return (
    <Button
      icon="share-outline"
      label={t('results.shareReport')}
      isBusy={sharing.isRunning}
      onPress={sharing.startAction}
    />
  );
}

export function ExportDataButton({ record }: ShareButtonProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const sharing = useShareAction(async () =>
    documents.shareJson(getFileName(record, 'json'), JSON.stringify(createPayload(record), null, 2))
  );
  return (
    <Button
      variant="link"
      icon="code-slash"
      label={t('results.exportData')}
      isBusy={sharing.isRunning}
      onPress={sharing.startAction}
    />
  );
}
