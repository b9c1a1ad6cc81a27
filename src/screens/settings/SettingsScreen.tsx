import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { TabHeading } from '@/components/common/TabHeading';
import { GradeRulesDialog } from '@/components/results/GradeRulesDialog';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useErrorRecords } from '@/hooks/useErrorRecords';
import { useShareAction } from '@/hooks/useShareAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { crashReportingChanged } from '@/store/slices/settingsSlice';
import { deleteAllData } from '@/store/thunks/deletion';

import { useRootNavigation } from '../routes';

import { PrivacyPolicy } from './PrivacyPolicy';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { appVersion, device, documents } = useServices();
  const isCrashReporting = useAppSelector(state => state.settings.crashReporting);
  const [isConfirming, setIsConfirming] = useState(false);
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const errorRecords = useErrorRecords();
  const errorSharing = useShareAction(async () => {
    const report = { appVersion, device: device.info, errorRecords };
    await documents.shareJson('Probewise-errors.json', JSON.stringify(report, null, 2));
  });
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
          {errorRecords.length > 0 && (
            <ListRow
              title={t('settings.shareErrors')}
              subtitle={t('settings.errorCount', { count: errorRecords.length })}
              leading={<IconTile name="document-text-outline" />}
              trailingIcon="share-outline"
              onPress={errorSharing.startAction}
            />
          )}
          <ListRow
            title={t('settings.deleteAll')}
            subtitle={t('settings.deleteAllHint')}
            leading={<IconTile name="trash-outline" color="danger" />}
            onPress={() => setIsConfirming(true)}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <ListRow
            title={t('results.gradeRules')}
            leading={<IconTile name="ribbon-outline" />}
            onPress={() => setAreRulesVisible(true)}
          />
          <PrivacyPolicy />
          <ListRow
            title={t('common.appName')}
            subtitle={t('settings.version', { version: appVersion })}
            leading={<IconTile name="information-circle-outline" />}
          />
        </ListCard>
      </Section>
      {areRulesVisible && <GradeRulesDialog onClose={() => setAreRulesVisible(false)} />}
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
