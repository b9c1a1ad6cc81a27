import type { Headline } from '@probewise/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getRingGeometry, ProgressRing } from '../common/ProgressRing';

import { TONE_COLORS } from './icons';

const OUTCOME_SYMBOLS = {
  pass: 'checkmark',
  fail: 'close',
  skipped: 'play-skip-forward-outline',
  pending: 'ellipsis-horizontal',
  unsupported: 'remove',
} as const;

const DASH_PATTERNS = {
  broken: { dashCount: 8, dashFraction: 0.68 },
  partial: { dashCount: 32, dashFraction: 0.3 },
};

interface HeadlineRingProps {
  headline: Headline;
  score: number | null | undefined;
  size: number;
}

function RingSymbol({ headline: { ring, tone }, size }: HeadlineRingProps) {
  const icon = { size: size * 0.46, color: TONE_COLORS[tone] };
  if (ring.style === 'outcome') return <Icon name={OUTCOME_SYMBOLS[ring.outcome]} {...icon} />;
  if (ring.style === 'partial') return <Icon name="extension-puzzle-outline" {...icon} />;
  const letterSize = { fontSize: size * 0.44, lineHeight: size * 0.56 };
  return (
    <AppText variant="figure" allowFontScaling={false} style={letterSize}>
      {'grade' in ring ? ring.grade : '–'}
    </AppText>
  );
}

function RingStroke({ headline: { ring, tone }, score, size }: HeadlineRingProps) {
  if (ring.style === 'empty') return <ProgressRing size={size} fraction={0} color="transparent" />;
  if (ring.style === 'solid' || ring.style === 'outcome') {
    const fraction = ring.style === 'solid' ? (score ?? 0) / 100 : 1;
    return <ProgressRing size={size} fraction={fraction} color={TONE_COLORS[tone]} />;
  }
  const { circle, circumference } = getRingGeometry(size);
  const { dashCount, dashFraction } = DASH_PATTERNS[ring.style];
  const period = circumference / dashCount;
  return (
    <Svg width={size} height={size}>
      <Circle
        {...circle}
        stroke={colors[TONE_COLORS[tone]]}
        strokeDasharray={[period * dashFraction, period * (1 - dashFraction)]}
      />
    </Svg>
  );
}

export function HeadlineRing(props: HeadlineRingProps) {
  return (
    <View accessible role="img" aria-label={props.headline.gradeText}>
      <RingStroke {...props} />
      <View style={[StyleSheet.absoluteFill, styles.symbol]}>
        <RingSymbol {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
