import { COSMETIC_AREAS, type CosmeticArea } from '@probewise/core';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

import { getConditionStyle } from './conditionStyles';
import type { NoteDrafts } from './noteDrafts';

interface AreaShape {
  bounds: { x: number; y: number; width: number; height: number; rx: number };
  scratches: string[];
}

/** The device from the front, the side and the back, with its camera module enlarged beside it. */
const AREA_SHAPES: Record<CosmeticArea, AreaShape> = {
  screen: {
    bounds: { x: 14, y: 14, width: 72, height: 148, rx: 14 },
    scratches: ['M32 70l22-14', 'M44 122l26-20', 'M16 134l14 6 4 12 12 8M30 140l12-6'],
  },
  back: {
    bounds: { x: 102, y: 14, width: 72, height: 148, rx: 14 },
    scratches: ['M128 94l28-16', 'M116 126l22-8', 'M172 122l-14 10 2 12-14 16M158 132l-12-2'],
  },
  frame: {
    bounds: { x: 194, y: 14, width: 16, height: 148, rx: 7 },
    scratches: ['M198 112l8-6', 'M198 132l8-4', 'M197 146l5 3-2 4 6 3'],
  },
  cameras: {
    bounds: { x: 228, y: 52, width: 72, height: 72, rx: 18 },
    scratches: ['M240 78l18-12', 'M270 96l20-14', 'M236 100l10 4 2 8 12 2'],
  },
};

const LENS_CENTERS = [
  { cx: 249, cy: 72 },
  { cx: 249, cy: 104 },
  { cx: 280, cy: 88 },
];

interface ConditionDrawingProps extends Size {
  drafts: NoteDrafts;
  selectedArea: CosmeticArea;
}

export function ConditionDrawing({ drafts, selectedArea, width, height }: ConditionDrawingProps) {
  return (
    <Svg width={width} height={height} viewBox="0 0 314 176" fill="none">
      <G stroke={colors.borderStrong} strokeWidth={1.2} strokeLinecap="round">
        <Path d="M42 24h16" strokeWidth={5} />
        <Path d="M202 42v8M202 60v14M202 80v14" strokeWidth={3.5} />
        <Circle cx={118} cy={31} r={6} />
        <Circle cx={118} cy={47} r={6} />
        <Circle cx={133} cy={39} r={6} />
        {LENS_CENTERS.map(center => (
          <Circle key={center.cy} {...center} r={12} />
        ))}
      </G>
      {COSMETIC_AREAS.map(area => {
        const { bounds, scratches } = AREA_SHAPES[area];
        const { color, scratchCount } = getConditionStyle(drafts[area].condition);
        const isSelected = area === selectedArea;
        return (
          <G key={area} stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
            <Rect
              {...bounds}
              fill={colors[color]}
              fillOpacity={isSelected ? 0.22 : 0.08}
              strokeWidth={isSelected ? 3 : 1.2}
            />
            {scratches.slice(0, scratchCount).map(path => (
              <Path key={path} d={path} strokeWidth={2} />
            ))}
          </G>
        );
      })}
    </Svg>
  );
}
