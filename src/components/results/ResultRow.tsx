import {
  describeResultLine,
  getFindingKind,
  getResultStatus,
  getTestName,
  isDeclaredAbsent,
  isTestKey,
  type DeviceSystem,
  type ScopedResult,
  type TestKey,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { OUTCOME_ICONS } from './icons';

/** What every row of one session's results needs. */
export interface ResultRowContext {
  device: DeviceSystem;
  onShowDetail: (testKey: string) => void;
  onRetest: (testKeys: readonly TestKey[]) => void;
}

/** A part that only the user declared absent can be tested after all. */
export function canRetest(result: ScopedResult): result is ScopedResult & { testKey: TestKey } {
  return (
    isTestKey(result.testKey) && (result.outcome !== 'unsupported' || isDeclaredAbsent(result))
  );
}

export function getRetestLabelKey(result: ScopedResult) {
  const hasNoResult = getFindingKind(result) === 'untested' || result.outcome === 'unsupported';
  return hasNoResult ? 'runTest' : 'retest';
}

interface RetestButtonProps {
  testName: string;
  result: ScopedResult;
  onPress: () => void;
}

export function RetestButton({ testName, result, onPress }: RetestButtonProps) {
  const { t } = useTranslation();
  const labelKey = getRetestLabelKey(result);
  return (
    <Button
      variant="pill"
      label={t(`results.${labelKey}`)}
      accessibilityLabel={t(`results.${labelKey}Label`, { test: testName })}
      onPress={onPress}
    />
  );
}

interface ResultRowProps extends ResultRowContext {
  result: ScopedResult;
}

export function ResultRow({ result, device, onShowDetail, onRetest }: ResultRowProps) {
  const { t } = useTranslation('result');
  const testName = getTestName(t, result.testKey, device);
  return (
    <ListRow
      title={testName}
      subtitle={describeResultLine(t, result)}
      leading={<IconTile {...OUTCOME_ICONS[getResultStatus(result)]} />}
      onPress={() => onShowDetail(result.testKey)}
      accessory={
        canRetest(result) ? (
          <RetestButton
            testName={testName}
            result={result}
            onPress={() => onRetest([result.testKey])}
          />
        ) : undefined
      }
    />
  );
}
