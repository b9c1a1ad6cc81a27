import { useTranslation } from 'react-i18next';

import { ChecklistCard } from '../runner/ChecklistCard';

import { CheckRow } from './CheckRow';
import { listLiveChecks, type LiveCheckOptions } from './liveChecks';

export function CheckList(options: LiveCheckOptions) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  return (
    <ChecklistCard>
      {listLiveChecks({ t, tResult }, options).map(({ label, valueText, status }) => (
        <CheckRow key={label} label={label} valueText={valueText} status={status} />
      ))}
    </ChecklistCard>
  );
}
