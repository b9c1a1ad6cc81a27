import { CATEGORIES, TEST_KEYS } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { ActionPanel } from '@/components/common/ActionPanel';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { ReadProblemBanner } from '@/components/common/ReadProblemBanner';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { TabHeading } from '@/components/common/TabHeading';
import { DeviceStats } from '@/components/home/DeviceStats';
import { WelcomeCard } from '@/components/home/WelcomeCard';
import { CATEGORY_ICONS } from '@/components/results/icons';
import { SessionOverview } from '@/components/results/SessionOverview';
import { useServices } from '@/contexts/RuntimeContext';
import { getModelName } from '@/diagnostics/capabilities/detectCapabilities';
import { useStation } from '@/hooks/useStation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectApplicableTests } from '@/store/selectors/deviceSelectors';
import { selectSummaries } from '@/store/selectors/sessionSelectors';
import { firstRunFinished } from '@/store/slices/settingsSlice';

import { useRootNavigation } from '../routes';
import { useCheckupStart, useSessionOpening } from '../useSessionNavigation';

export function HomeScreen() {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { info } = useServices().device;
  const isFirstRun = useAppSelector(state => !state.settings.firstRunDone);
  const lastSummary = useAppSelector(state => selectSummaries(state)[0]);
  const applicableTests = useAppSelector(selectApplicableTests);
  const station = useStation();
  const checkupStart = useCheckupStart();
  const sessionOpening = useSessionOpening();
  const needsSim = applicableTests.some(({ key }) => key === 'cellular_network');

  return (
    <Screen isTab>
      <TabHeading
        title={t('common.appName')}
        subtitle={`${getModelName(info)} · ${info.osVersion}`}
      />
      <ReadProblemBanner />
      {station?.isCompatible === true && (
        <ActionPanel
          icon="storefront"
          color="accent"
          title={t('shop.station.connected', { shopName: station.shopName })}
          message={t(
            lastSummary === undefined ? 'shop.station.runFirst' : 'shop.station.openFirst'
          )}
        >
          {lastSummary !== undefined && (
            <Button
              label={t('shop.station.openLast')}
              onPress={() => sessionOpening.startAction('Results', lastSummary.id)}
            />
          )}
        </ActionPanel>
      )}
      {isFirstRun && <WelcomeCard onDismiss={() => dispatch(firstRunFinished())} />}
      <DeviceStats />
      <ListCard>
        {lastSummary === undefined ? (
          <ListRow
            title={t('home.noCheckups')}
            subtitle={t('home.noCheckupsHint')}
            leading={<IconTile name="ribbon-outline" />}
          />
        ) : (
          <SessionOverview
            summary={lastSummary}
            accessibilityHint={t('home.lastCheckup')}
            onPress={() => sessionOpening.startAction('Results', lastSummary.id)}
          />
        )}
        {lastSummary !== undefined && lastSummary.status !== 'complete' && (
          <Button
            variant="link"
            icon="play"
            label={t('results.resume')}
            onPress={() => sessionOpening.startAction('Runner', lastSummary.id)}
          />
        )}
      </ListCard>
      <Button
        icon="play"
        label={t('home.start')}
        isBusy={checkupStart.isRunning}
        onPress={() => checkupStart.startAction(TEST_KEYS)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(needsSim ? 'home.preparation' : 'home.preparationWithoutSim')}
      </AppText>
      <Section title={t('home.categories')}>
        <ListCard>
          {CATEGORIES.map(category => (
            <ListRow
              key={category}
              title={tResult(`categories.${category}`)}
              subtitle={t('home.testCount', {
                count: applicableTests.filter(test => test.category === category).length,
              })}
              leading={<IconTile name={CATEGORY_ICONS[category]} />}
              onPress={() => navigation.navigate('Category', { category })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
