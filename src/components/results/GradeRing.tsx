import type { Grade, SessionSummary } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const GRADE_COLORS: Record<Grade, ColorName> = {
  A: 'accent',
  B: 'accent',
  C: 'warning',
  D: 'warning',
  E: 'danger',
  F: 'danger',
};

interface GradeRingProps {
  summary: SessionSummary;
  size: number;
}

export function GradeRing({ summary: { grade, score }, size }: GradeRingProps) {
  const { t } = useTranslation('result');
  const hasGrade = grade != null;
  const letterSize = { fontSize: size * 0.44, lineHeight: size * 0.56 };
  return (
    <View
      accessible
      role="img"
      aria-label={hasGrade ? t('grade.letter', { grade }) : t('grade.none')}
    >
      <ProgressRing
        size={size}
        fraction={hasGrade ? (score ?? 0) / 100 : 0}
        color={hasGrade ? GRADE_COLORS[grade] : 'transparent'}
      >
        <AppText variant="figure" allowFontScaling={false} style={letterSize}>
          {grade ?? '–'}
        </AppText>
      </ProgressRing>
    </View>
  );
}
