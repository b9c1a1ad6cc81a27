import { getTestName, listTestKeys, listTestNames } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectApplicableTests } from '@/store/selectors/deviceSelectors';

import type { ScreenProps } from '../routes';
import { useCheckupStart } from '../useSessionNavigation';

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { category } = route.params;
  const { info } = useServices().device;
  const checkupStart = useCheckupStart();
  const testKeys = listTestKeys(category);
  const applicableKeys = useAppSelector(selectApplicableTests)
    .filter(test => test.category === category)
    .map(test => test.key);
  const unsupportedKeys = testKeys.filter(testKey => !applicableKeys.includes(testKey));

  return (
    <Screen header={<ScreenHeader title={tResult(`categories.${category}`)} />}>
      <Button
        icon="play"
        label={t('home.runAll', { count: applicableKeys.length })}
        isBusy={checkupStart.isRunning}
        onPress={() => checkupStart.startAction(testKeys)}
      />
      <Section title={t('home.runOne')}>
        <ListCard>
          {applicableKeys.map(testKey => (
            <ListRow
              key={testKey}
              title={getTestName(tResult, testKey, info)}
              subtitle={tResult(`tests.${testKey}.description`)}
              trailingIcon="play-outline"
              onPress={() => checkupStart.startAction([testKey])}
            />
          ))}
        </ListCard>
      </Section>
      {unsupportedKeys.length > 0 && (
        <Section title={t('home.unavailable')}>
          <AppText color="textSecondary">{listTestNames(tResult, unsupportedKeys, info)}</AppText>
        </Section>
      )}
    </Screen>
  );
}
