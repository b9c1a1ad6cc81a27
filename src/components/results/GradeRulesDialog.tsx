import { describeGradeRules } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface GradeRulesDialogProps {
  onClose: () => void;
}

export function GradeRulesDialog({ onClose }: GradeRulesDialogProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  return (
    <Dialog
      title={t('results.gradeRules')}
      message={describeGradeRules(tResult).join('\n\n')}
      onClose={onClose}
    >
      <Button variant="secondary" label={t('results.close')} onPress={onClose} />
    </Dialog>
  );
}
