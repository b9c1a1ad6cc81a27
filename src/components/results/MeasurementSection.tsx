import { listMeasurements, type TestResult } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface MeasurementSectionProps {
  result: TestResult;
}

export function MeasurementSection({ result }: MeasurementSectionProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const rows = listMeasurements(tResult, result);
  if (rows.length === 0) return null;
  return (
    <Section title={t('results.measured')}>
      <ListCard>
        {rows.map(({ label, value, limit }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={limit === null ? undefined : t('results.expected', { limit })}
            accessory={<AppText variant="figure">{value}</AppText>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
