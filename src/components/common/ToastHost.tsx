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
}

function ToastCard({ message = '', isError }: ToastCardProps) {
  useAnnouncement(message);
  if (message === '') return null;
  return (
    <Card style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'accent'}
      />
      <AppText>{message}</AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} isError={false} />,
  error: ({ text1 }) => <ToastCard message={text1} isError />,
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
