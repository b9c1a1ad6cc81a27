import {
  createPayload,
  formatSessionId,
  renderReportDocument,
  type SessionRecord,
} from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';

interface ExportButtonProps {
  record: SessionRecord;
}

export function ExportButton({ record }: ExportButtonProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { documents } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const baseName = `Probewise-${formatSessionId(record.session.id)}`;

  // The dialog closes last, because iOS dismisses a share sheet together with the view below it.
  const pdfExport = useAction(async () => {
    const html = renderReportDocument(tResult, record);
    await documents.sharePdf(`${baseName}.pdf`, html).finally(closeDialog);
  });
  const jsonExport = useAction(async () => {
    const json = JSON.stringify(createPayload(record), null, 2);
    await documents.shareJson(`${baseName}.json`, json).finally(closeDialog);
  });

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('results.export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('results.export.title')}
          message={t('results.export.message')}
          onClose={closeDialog}
        >
          <Button
            icon="document-text-outline"
            label={t('results.export.pdf')}
            isBusy={pdfExport.isRunning}
            isDisabled={jsonExport.isRunning}
            onPress={pdfExport.startAction}
          />
          <Button
            variant="secondary"
            icon="code-slash"
            label={t('results.export.json')}
            isBusy={jsonExport.isRunning}
            isDisabled={pdfExport.isRunning}
            onPress={jsonExport.startAction}
          />
          <Button variant="link" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
