import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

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
  useAnnouncement(message == null ? title : `${title}\n${message}`);
  return (
    <Card style={styles.panel}>
      <View style={styles.heading}>
        <Icon name={icon} size={23} color={color} />
        <View style={styles.texts}>
          <AppText variant="callout" role="heading">
            {title}
          </AppText>
          {message != null && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.ms, padding: spacing.ms, backgroundColor: colors.stage },
  heading: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
