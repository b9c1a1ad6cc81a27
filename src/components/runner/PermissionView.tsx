import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PermissionKind } from '@/services/permissions/permissionService';

import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { MessageView } from '../common/MessageView';

export const PERMISSION_ICONS: Record<PermissionKind, IconName> = {
  camera: 'camera-outline',
  microphone: 'mic-outline',
  location: 'navigate-outline',
  bluetooth: 'bluetooth',
  motion: 'speedometer-outline',
  nearbyDevices: 'radio-outline',
};

interface PermissionViewProps {
  permission: PermissionKind;
  isDenied: boolean;
}

export function PermissionView({ permission, isDenied }: PermissionViewProps) {
  const { t } = useTranslation();
  const title = isDenied
    ? t('runner.permission.needed')
    : t('runner.permission.due', { name: t(`runner.permission.${permission}.name`) });
  const message = t(`runner.permission.${permission}.reason`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <MessageView
      icon={PERMISSION_ICONS[permission]}
      color={isDenied ? 'warning' : 'accent'}
      title={title}
      message={message}
    >
      {isDenied && (
        <AppText color="textSecondary" isCentered>
          {t('runner.permission.deniedHint')}
        </AppText>
      )}
    </MessageView>
  );
}
