import { describeGradeRules } from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { TabHeading } from '@/components/common/TabHeading';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { crashReportingChanged } from '@/store/slices/settingsSlice';
import { deleteAllData } from '@/store/thunks/deletion';

import { useRootNavigation } from '../routes';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { appVersion } = useServices();
  const isCrashReporting = useAppSelector(state => state.settings.crashReporting);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteAllData());
    navigation.navigate('Tabs', { screen: 'Home' });
    Toast.show({ text1: t('settings.deleted') });
  });

  return (
    <Screen isTab>
      <TabHeading title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <Section title={t('settings.data')}>
        <ListCard>
          <ListRow
            title={t('settings.crashReporting')}
            subtitle={t('settings.crashReportingHint')}
            leading={<IconTile name="bug-outline" />}
            isChecked={isCrashReporting}
            onPress={() => dispatch(crashReportingChanged(!isCrashReporting))}
          />
          <ListRow
            title={t('settings.deleteAll')}
            subtitle={t('settings.deleteAllHint')}
            leading={<IconTile name="trash-outline" color="danger" />}
            onPress={() => setIsConfirming(true)}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.gradeRules')}>
        <Card>
          {describeGradeRules(tResult).map(rule => (
            <AppText key={rule} color="textSecondary">
              {rule}
            </AppText>
          ))}
        </Card>
      </Section>
      <Section title={t('settings.faceData')}>
        <Card>
          <AppText color="textSecondary">{t('settings.faceDataText')}</AppText>
        </Card>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <ListRow
            title={t('common.appName')}
            subtitle={t('settings.version', { version: appVersion })}
            leading={<IconTile name="information-circle-outline" />}
          />
        </ListCard>
      </Section>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={deletion.startAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
