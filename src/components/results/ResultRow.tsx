import {
  describeOutcome,
  summarizeResult,
  type TestKey,
  type KnownResult,
  type ResultContent,
} from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { OUTCOME_ICONS } from './icons';

export interface ResultActions {
  onOpen: (testKey: TestKey) => void;
  onRetest: (testKey: TestKey) => void;
}

interface ResultRowProps extends ResultActions {
  result: KnownResult;
}

/** A part that only the user declared absent can be tested after all. */
export function canRetest({ outcome, method }: ResultContent): boolean {
  return outcome !== 'unsupported' || method === 'manual';
}

export function ResultRow({ result, onOpen, onRetest }: ResultRowProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { testKey, outcome } = result;
  const test = tResult(`tests.${testKey}.name`);
  const outcomeText = describeOutcome(tResult, result);
  const hasSummary = outcome === 'pass' || outcome === 'fail' || result.reason != null;
  const action = outcome === 'pending' ? 'runTest' : 'retest';
  return (
    <ListRow
      title={test}
      subtitle={hasSummary ? `${outcomeText} · ${summarizeResult(tResult, result)}` : outcomeText}
      leading={<IconTile {...OUTCOME_ICONS[outcome]} />}
      onPress={() => onOpen(testKey)}
      accessory={
        canRetest(result) ? (
          <Button
            variant="pill"
            label={t(`results.${action}`)}
            accessibilityLabel={t(`results.${action}Label`, { test })}
            onPress={() => onRetest(testKey)}
          />
        ) : undefined
      }
    />
  );
}
