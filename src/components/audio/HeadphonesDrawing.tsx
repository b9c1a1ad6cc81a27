import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import type { HeadphonesProgress } from '@/diagnostics/audio/headphonesStep';
import type { Size } from '@/hooks/useLayoutSize';
import { colors, fonts } from '@/theme';

import { SoundRipple } from './SoundRipple';

const VIEW_BOX_SIZE = 240;
const CUP_CENTER_X = { left: 62, right: 178 };
const CUP_CENTER_Y = 104;

interface HeadphonesDrawingProps extends Size {
  kind: HeadphonesProgress['kind'];
}

/** Headphones above the edge of a phone. The plug goes in, and the cup that sounds lights up. */
export function HeadphonesDrawing({ kind, width, height }: HeadphonesDrawingProps) {
  const { t } = useTranslation();
  const size = Math.min(width, height);
  const isConnected = kind !== 'unplugged' && kind !== 'detecting';
  const plugColor = isConnected ? colors.accent : colors.warning;
  const plugY = isConnected ? 190 : 172;
  const outline = { stroke: colors.borderStrong, strokeWidth: 2 };
  return (
    <View>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path d="M62 77a58 58 0 0 1 116 0" fill="none" {...outline} strokeWidth={7} />
        <Path
          d={`M62 132c0 26 58 12 58 36V${plugY}M178 132c0 26-58 12-58 36`}
          fill="none"
          {...outline}
        />
        <Rect
          transform={`translate(118 ${plugY + 14})`}
          width={4}
          height={14}
          rx={2}
          fill={colors.textSecondary}
        />
        <Rect
          transform={`translate(114 ${plugY})`}
          width={12}
          height={16}
          rx={3}
          fill={plugColor}
        />
        <Rect
          transform="translate(62 206)"
          width={116}
          height={18}
          rx={9}
          fill={colors.surface}
          {...outline}
        />
        <Rect transform="translate(113 204)" width={14} height={4} rx={2} fill={plugColor} />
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
      </Svg>
      {(kind === 'left' || kind === 'right') && (
        <SoundRipple
          x={CUP_CENTER_X[kind]}
          y={CUP_CENTER_Y}
          radius={58}
          scale={size / VIEW_BOX_SIZE}
          color="accent"
        />
      )}
    </View>
  );
}
