import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { spacing } from '@/theme';

const TOPICS = [
  { name: 'battery', icon: 'battery-half-outline' },
  { name: 'accountLock', icon: 'lock-closed-outline' },
  { name: 'management', icon: 'business-outline' },
  { name: 'carrierLock', icon: 'cellular-outline' },
  { name: 'parts', icon: 'construct-outline' },
] as const;

export function BuyerGuideScreen() {
  const { t } = useTranslation();
  const { platform } = useServices().device.info;
  const hasCellular = useAppSelector(
    state => state.status.deviceProfile?.capabilities.cellular !== false
  );
  const topics = TOPICS.filter(({ name }) => hasCellular || name !== 'carrierLock');
  return (
    <Screen header={<ScreenHeader title={t('buyerGuide.title')} />}>
      <AppText color="textSecondary">{t(`buyerGuide.${platform}.introduction`)}</AppText>
      {topics.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconTile name={icon} />
            <AppText variant="callout" role="heading">
              {t(`buyerGuide.${platform}.${name}.title`)}
            </AppText>
          </View>
          <View accessible>
            <AppText variant="overline" color="accent">
              {t('buyerGuide.location')}
            </AppText>
            <AppText>{t(`buyerGuide.${platform}.${name}.location`)}</AppText>
          </View>
          <View accessible>
            <AppText variant="overline" color="danger">
              {t('buyerGuide.badAnswer')}
            </AppText>
            <AppText>{t(`buyerGuide.${platform}.${name}.badAnswer`)}</AppText>
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
});
