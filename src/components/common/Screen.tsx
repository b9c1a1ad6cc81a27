import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, maxFontScales, spacing } from '@/theme';

import { MaxFontScaleContext } from './AppText';
import { GradientBackground } from './GradientBackground';
import { WriteFailureBanner } from './WriteFailureBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content. It scrolls on its own when large text makes it tall. */
  footer?: ReactNode;
  /** True for a tab's screen, where the tab bar clears the bottom inset. */
  isTab?: boolean;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** The content scrolls to its top when this changes. */
  contentKey?: string;
  /** Keeps the end of the content in view when the keyboard makes the screen shorter. */
  isEndPinned?: boolean;
  /** Like `isEndPinned`, for the content that starts at this vertical offset. */
  pinnedOffset?: number;
  /** Hides the screen from screen readers. TalkBack ignores `aria-modal` on a view that covers it. */
  isCovered?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  contentKey,
  isEndPinned = false,
  pinnedOffset,
  isCovered = false,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentRef = useRef<ScrollView>(null);
  const footerRef = useRef<ScrollView>(null);
  useEffect(() => contentRef.current?.scrollTo({ y: 0, animated: false }), [contentKey]);
  const handleResize = () => {
    if (isEndPinned) contentRef.current?.scrollToEnd();
    else if (pinnedOffset !== undefined) contentRef.current?.scrollTo({ y: pinnedOffset });
  };
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      <GradientBackground />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, safeAreaPadding]}>
          <View style={[screenStyles.column, styles.header]}>
            <MaxFontScaleContext value={maxFontScales.pinned}>{header}</MaxFontScaleContext>
            <WriteFailureBanner />
          </View>
          {isScrollable ? (
            <ScrollView
              ref={contentRef}
              onLayout={handleResize}
              onContentSizeChange={handleResize}
              style={styles.fill}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[screenStyles.column, screenStyles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer != null && (
            <ScrollView
              ref={footerRef}
              onContentSizeChange={() => footerRef.current?.flashScrollIndicators()}
              persistentScrollbar
              style={styles.footer}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[screenStyles.column, styles.footerContent]}
            >
              <MaxFontScaleContext value={maxFontScales.pinned}>{footer}</MaxFontScaleContext>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.ms, paddingVertical: spacing.ms },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  footerContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.ms },
});
