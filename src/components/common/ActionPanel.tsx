import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 23;

interface ActionPanelProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string | null;
  children?: ReactNode;
}

/** The card at the bottom of the runner that states something and offers the answers. */
export function ActionPanel({
  icon,
  color = 'warning',
  title,
  message,
  children,
}: ActionPanelProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(message == null ? title : `${title}\n${message}`);
  return (
    <Card style={styles.panel}>
      <View style={styles.texts}>
        <View style={[styles.heading, isLargeText && styles.centered]}>
          <Icon name={icon} size={ICON_SIZE} color={color} />
          <AppText variant="callout" role="heading">
            {title}
          </AppText>
        </View>
        {message != null && (
          <AppText variant="caption" color="textSecondary" style={!isLargeText && styles.indented}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.ms, padding: spacing.ms, backgroundColor: colors.stage },
  heading: { flexDirection: 'row', gap: spacing.sm },
  centered: { alignItems: 'center' },
  texts: { gap: 2 },
  indented: { marginLeft: ICON_SIZE + spacing.sm },
});
