import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';

import { Button } from '../common/Button';

interface SettingsButtonProps {
  variant: 'primary' | 'answer';
  openSettings: () => Promise<void>;
}

export function SettingsButton({ variant, openSettings }: SettingsButtonProps) {
  const { t } = useTranslation();
  const opening = useAction(openSettings);
  return (
    <Button variant={variant} label={t('runner.openSettings')} onPress={opening.startAction} />
  );
}
