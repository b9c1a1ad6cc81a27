import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';

import type { HeadphonesProgress } from '@/diagnostics/audio/headphonesStep';
import { colors, fonts } from '@/theme';

import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { PulseRing } from '../drawing/PulseRing';

const CUP_CENTER_X = { left: -58, right: 58 };
const CUP_CENTER_Y = -16;

interface HeadphonesDrawingProps {
  kind: HeadphonesProgress['kind'];
}

/** Headphones above the edge of the device. The plug goes in, and the cup that sounds lights up. */
export function HeadphonesDrawing({ kind }: HeadphonesDrawingProps) {
  const { t } = useTranslation();
  const isConnected = kind !== 'unplugged' && kind !== 'detecting';
  const plugColor = isConnected ? colors.accent : colors.warning;
  const plugY = isConnected ? 70 : 52;
  const outline = { stroke: colors.borderStrong, strokeWidth: 2 };
  return (
    <DrawingStage label={t('audio.headphones.drawing')}>
      <DrawingLayer>
        <Path d="M-58-43a58 58 0 0 1 116 0" {...outline} strokeWidth={7} />
        <Path
          d={`M-58 12c0 26 58 12 58 36V${plugY}M58 12c0 26-58 12-58 36`}

          {...outline}
        />
        <Rect
          transform={`translate(-2 ${plugY + 14})`}
          width={4}
          height={14}
          rx={2}
          fill={colors.textSecondary}
        />
        <Rect transform={`translate(-6 ${plugY})`} width={12} height={16} rx={3} fill={plugColor} />
        <Rect
          transform="translate(-58 86)"
          width={116}
          height={18}
          rx={9}
          fill={colors.surface}
          {...outline}
        />
        <Rect transform="translate(-7 84)" width={14} height={4} rx={2} fill={plugColor} />
        {(['left', 'right'] as const).map(side => (
          <G key={side} transform={`translate(${CUP_CENTER_X[side]} ${CUP_CENTER_Y})`}>
            <Rect
              transform="translate(-18 -28)"
              width={36}
              height={56}
              rx={16}
              fill={kind === side ? colors.accent : colors.surface}
              {...outline}
            />
            <Text
              dy={6}
              textAnchor="middle"
              fontSize={17}
              fontFamily={fonts.figure}
              fill={kind === side ? colors.onAccent : colors.text}
            >
              {t(`audio.headphones.sides.${side}`)}
            </Text>
          </G>
        ))}
      </DrawingLayer>
      {(kind === 'left' || kind === 'right') && (
        <PulseRing x={CUP_CENTER_X[kind]} y={CUP_CENTER_Y} radius={58} color="accent" />
      )}
    </DrawingStage>
  );
}
