import type { Finding } from '../model/findings';
import type { DeviceProfile } from '../model/session';
import type { Headline, HeadlineRing } from '../text/describeHeadline';

import { layoutDeviceDiagram, PIN_RADIUS, type DeviceShape } from './deviceDiagram';
import { buildHtml, type Markup } from './html';
import { STATUS_SYMBOLS } from './resultStatus';

function getRingSymbol(ring: HeadlineRing): string {
  if ('grade' in ring) return ring.grade;
  if (ring.style === 'outcome') return STATUS_SYMBOLS[ring.outcome];
  return ring.style === 'partial' ? '◔' : '–';
}

export function renderRing({ ring, tone, gradeText }: Headline, score: number): Markup {
  const dashArrays = {
    solid: `${score} 100`,
    outcome: '100',
    broken: '8.5 4',
    partial: '1 1.5',
    empty: '0 100',
  };
  return buildHtml`<svg class="ring" role="img" aria-label="${gradeText}" viewBox="-48 -48 96 96">
    <circle r="44" class="track" />
    <circle r="44" class="tone-${tone}" pathLength="100" stroke-dasharray="${dashArrays[ring.style]}" transform="rotate(-90)" />
    <text y="15">${getRingSymbol(ring)}</text>
  </svg>`;
}

function renderShape({ role, bounds: { x, y, width, height, rx } }: DeviceShape): Markup {
  return buildHtml`<rect class="shape-${role}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" />`;
}

export function renderDiagram(device: DeviceProfile, findings: readonly Finding[]): Markup {
  const { width, height, sides, pins } = layoutDeviceDiagram(device, findings);
  const sideGroups = sides.map(
    ({ x, y, shapes }) =>
      buildHtml`<g transform="translate(${x} ${y})">${shapes.map(renderShape)}</g>`
  );
  const pinGroups = pins.map(
    ({
      x,
      y,
      kind,
      number,
    }) => buildHtml`<g class="pin pin-${kind}" transform="translate(${x} ${y})">
      <circle r="${PIN_RADIUS}" /><text y="4">${number}</text></g>`
  );
  return buildHtml`<svg class="diagram" aria-hidden="true" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${sideGroups}${pinGroups}</svg>`;
}
