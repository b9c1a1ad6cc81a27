import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { colors, spacing } from '@/theme';

/** A row that expands into the policy's text. */
export function PrivacyPolicy() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sections = Object.values(t('privacy.sections', { returnObjects: true }));
  return (
    <View>
      <ListRow
        title={t('privacy.title')}
        subtitle={t('privacy.hint')}
        leading={<IconTile name="shield-checkmark-outline" />}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.sections}>
          {sections.map(({ title, text }) => (
            <View key={title}>
              <AppText variant="bodyStrong" role="heading">
                {title}
              </AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.inset },
});
