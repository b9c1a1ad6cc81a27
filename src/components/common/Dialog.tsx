import { use, useLayoutEffect, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxFontScales, radii, spacing } from '@/theme';

import { AppText, MaxFontScaleContext } from './AppText';
import { Card } from './Card';
import { BlockTapsContext } from './TapGuard';

interface DialogProps {
  title: string;
  message: string;
  onClose: () => void;
  children: ReactNode;
}

/** Visible for as long as it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const blockTaps = use(BlockTapsContext);
  useLayoutEffect(() => () => blockTaps(), [blockTaps]);
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, safeAreaPadding]}
      >
        <MaxFontScaleContext value={maxFontScales.body}>
          <Card aria-modal style={styles.dialog}>
            <AppText variant="heading">{title}</AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            {children}
          </Card>
        </MaxFontScaleContext>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
});
