import { listMeasurements, listUnknownMeasurements, type ResultContent } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** The drawings of these tests show every field that this release knows. */
const FULLY_DRAWN_KEYS = ['depth_sensor', 'face_mapping'];

interface MeasurementSectionProps {
  result: ResultContent;
}

export function MeasurementSection({ result }: MeasurementSectionProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const rows = FULLY_DRAWN_KEYS.includes(result.testKey)
    ? listUnknownMeasurements(tResult, result)
    : listMeasurements(tResult, result);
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
