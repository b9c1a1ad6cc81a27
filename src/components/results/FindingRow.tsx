import { describeFinding, isTestKey, type Finding } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

import { FINDING_COLORS } from './icons';
import { RetestButton, type ResultRowContext } from './ResultRow';

interface FindingRowProps extends ResultRowContext {
  finding: Finding;
}

/** A numbered finding. Its button runs all of its tests. */
export function FindingRow({ finding, device, onShowDetail, onRetest }: FindingRowProps) {
  const { t } = useTranslation('result');
  const { kind, number, result, testKeys } = finding;
  const { title, description } = describeFinding(t, finding, device);
  // Pending tests run through "Resume checkup".
  const retestKeys = result.outcome === 'pending' ? [] : testKeys.filter(isTestKey);
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={
        <View aria-hidden style={[styles.pin, { backgroundColor: colors[FINDING_COLORS[kind]] }]}>
          <AppText variant="captionStrong" color="surfaceDeep" allowFontScaling={false}>
            {number}
          </AppText>
        </View>
      }
      onPress={testKeys.length === 1 ? () => onShowDetail(result.testKey) : undefined}
      accessory={
        retestKeys.length > 0 ? (
          <RetestButton testName={title} result={result} onPress={() => onRetest(retestKeys)} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
