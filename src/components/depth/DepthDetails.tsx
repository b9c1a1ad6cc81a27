import type { Measured } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DepthCameraSide } from '@/services/depth/depthServices';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

import { CheckRow } from './CheckRow';
import { CoverageMap } from './CoverageMap';
import { CHECK_FIELDS, describeCheck } from './depthChecks';
import { LimitBar } from './LimitBar';

interface DetailsProps {
  measured: Measured;
}

function LimitSection({ side, measured }: DetailsProps & { side: DepthCameraSide }) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const checks = CHECK_FIELDS.filter(field => measured[field] !== undefined).map(field =>
    describeCheck({ t, tResult }, side, field, measured)
  );
  if (checks.length === 0) return null;

  return (
    <Section title={t('depth.checksTitle')}>
      <Card style={styles.card}>
        {checks.map(({ label, valueText, limitText, status, gauge }) => (
          <View key={label} style={styles.check}>
            <CheckRow label={label} valueText={valueText} status={status} />
            <View style={styles.limit}>
              {gauge !== null && <LimitBar gauge={gauge} isViolated={status === 'violated'} />}
              <AppText variant="caption" color="textSecondary">
                {limitText}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function DepthSensorDetails({ measured }: DetailsProps) {
  return (
    <>
      <CoverageMap measured={measured} />
      <LimitSection side="rear" measured={measured} />
    </>
  );
}

export function FaceMappingDetails({ measured }: DetailsProps) {
  return <LimitSection side="front" measured={measured} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  check: { gap: spacing.xs },
  limit: { marginLeft: spacing.lg + spacing.xs },
});
