import { CATEGORIES } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaTile } from '@/components/home/AreaTile';
import { CATEGORY_ICONS } from '@/components/results/icons';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectApplicableTests } from '@/store/selectors/deviceSelectors';
import { spacing } from '@/theme';

import { useRootNavigation } from '../routes';
import { useCheckupStart } from '../useSessionNavigation';

/** Each is the key of both a test and its component. */
const DEPTH_KEYS = ['depth_sensor', 'face_mapping'] as const;

/** A tile for each category, after one that runs the depth tests on a device that has either. */
export function AreaGrid() {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const navigation = useRootNavigation();
  const checkupStart = useCheckupStart();
  const { platform } = useServices().device.info;
  const applicableTests = useAppSelector(selectApplicableTests);
  const capabilities = useAppSelector(state => state.status.deviceProfile?.capabilities);
  const depthKeys = DEPTH_KEYS.filter(key => capabilities?.[key] === true);

  return (
    <View style={styles.grid}>
      {depthKeys.length > 0 && (
        <AreaTile
          icon="scan-outline"
          title={t('home.depthArea')}
          subtitle={depthKeys.map(key => t(`home.depthParts.${platform}.${key}`)).join(', ')}
          onPress={() => checkupStart.startAction(depthKeys)}
        />
      )}
      {CATEGORIES.map(category => (
        <AreaTile
          key={category}
          icon={CATEGORY_ICONS[category]}
          title={tResult(`categories.${category}`)}
          subtitle={tResult('testCount', {
            count: applicableTests.filter(test => test.category === category).length,
          })}
          onPress={() => navigation.navigate('Category', { category })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
