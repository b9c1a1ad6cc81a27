import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface ToastCardProps {
  message: string | undefined;
  isError: boolean;
  isVisible: boolean;
}

function ToastCard({ message = '', isError, isVisible }: ToastCardProps) {
  useAnnouncement(isVisible ? message : null);
  if (message === '') return null;
  return (
    <Card aria-hidden={!isVisible} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'accent'}
      />
      <AppText>{message}</AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard message={text1} isVisible={isVisible} isError={false} />
  ),
  error: ({ text1, isVisible }) => <ToastCard message={text1} isVisible={isVisible} isError />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + MIN_TOUCH_SIZE + spacing.md} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.ms,
    backgroundColor: colors.surfaceDeep,
  },
});
