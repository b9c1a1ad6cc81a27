import { TEST_KEYS } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { ActionPanel } from '@/components/common/ActionPanel';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ReadProblemBanner } from '@/components/common/ReadProblemBanner';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { TabHeading } from '@/components/common/TabHeading';
import { DeviceCard } from '@/components/home/DeviceCard';
import { RecentCheckups } from '@/components/home/RecentCheckups';
import { WelcomeCard } from '@/components/home/WelcomeCard';
import { FULL_CHECKUP_MINUTES } from '@/config/checkupDuration';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStation } from '@/hooks/useStation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectApplicableTests } from '@/store/selectors/deviceSelectors';
import { selectSummaries } from '@/store/selectors/sessionSelectors';
import { firstRunFinished } from '@/store/slices/settingsSlice';

import { useCheckupStart, useSessionLoading } from '../useSessionNavigation';

import { AreaGrid } from './AreaGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFirstRun = useAppSelector(state => !state.settings.firstRunDone);
  const lastSummary = useAppSelector(state => selectSummaries(state)[0]);
  const testCount = useAppSelector(selectApplicableTests).length;
  const station = useStation();
  const checkupStart = useCheckupStart();
  const sessionLoading = useSessionLoading();
  // Under large text, the card would push the start button off a small screen.
  const isLargeText = useIsLargeText();
  const welcomeCard = isFirstRun && <WelcomeCard onDismiss={() => dispatch(firstRunFinished())} />;

  return (
    <Screen isTab>
      <TabHeading title={t('common.appName')} />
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
              onPress={() => sessionLoading.startAction('Results', lastSummary.id)}
            />
          )}
        </ActionPanel>
      )}
      {!isLargeText && welcomeCard}
      <DeviceCard />
      <Button
        icon="play"
        label={t('home.start')}
        isBusy={checkupStart.isRunning}
        onPress={() => checkupStart.startAction(TEST_KEYS)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('home.duration', { testCount, minutes: FULL_CHECKUP_MINUTES })}
      </AppText>
      {isLargeText && welcomeCard}
      <RecentCheckups onSelect={sessionLoading.startAction} />
      <Section title={t('home.categories')}>
        <AreaGrid />
      </Section>
    </Screen>
  );
}
