import { getTestDefinition, isTestKey, type ComponentKey } from '../model/catalog';
import type { Finding } from '../model/findings';
import { isAppleDevice, isTabletDevice, type DeviceProfile } from '../model/session';
import { MAX_NAMED_TEST_COUNT } from '../model/sessionSummary';

export const PIN_RADIUS = 9;

const MAX_PIN_COUNT = 14;
const BODY_HEIGHT = 124;
const SIDE_GAP = 18;
const MARGIN = 6;

/** Each side has a grid of pin positions, so that no two pins overlap. */
const COLUMN_COUNT = 3;
const ROW_COUNT = 6;

type Side = 'front' | 'back';
type GridCell = readonly [side: Side, column: number, row: number];

/** Where each part typically sits. Parts that are not listed are on the main board. */
const COMPONENT_CELLS: Partial<Record<ComponentKey, GridCell>> = {
  touchscreen: ['front', 1, 3],
  display: ['front', 1, 2],
  loudspeaker: ['front', 2, 5],
  earpiece: ['front', 1, 0],
  microphone_bottom: ['front', 0, 5],
  microphone_front: ['front', 1, 0],
  microphone_back: ['back', 1, 1],
  headphones: ['front', 0, 5],
  button_volume: ['front', 0, 2],
  button_power: ['front', 2, 2],
  button_mute: ['front', 0, 1],
  button_camera: ['front', 2, 4],
  camera_main: ['back', 0, 1],
  camera_ultrawide: ['back', 1, 0],
  camera_telephoto: ['back', 0, 0],
  camera_front: ['front', 1, 0],
  camera_extra: ['back', 0, 0],
  autofocus: ['back', 0, 1],
  flash: ['back', 1, 0],
  vibration: ['back', 2, 5],
  battery: ['back', 1, 4],
  depth_sensor: ['back', 1, 1],
  face_mapping: ['front', 1, 0],
  biometrics: ['front', 1, 1],
  proximity: ['front', 0, 0],
  ambient_light: ['front', 2, 0],
  charging_wired: ['front', 1, 5],
  charging_wireless: ['back', 1, 3],
};
const MAIN_BOARD_CELL: GridCell = ['back', 1, 2];

const REAR_LENSES = [
  { component: 'camera_main', x: 7, y: 7 },
  { component: 'camera_ultrawide', x: 7, y: 21 },
  { component: 'camera_telephoto', x: 19, y: 14 },
] as const;
const LENS_SIZE = 11;

/** A rounded rectangle, relative to the top left corner of its side. */
export interface DeviceShape {
  role: Side | 'module' | 'lens' | 'cutout';
  bounds: { x: number; y: number; width: number; height: number; rx: number };
}

type DrawnDevice = Pick<DeviceProfile, 'osVersion' | 'isTablet' | 'capabilities'>;

/** The two sides of this kind of device, which the app and the report both draw. */
export function getDeviceShapes(device: DrawnDevice) {
  const isTablet = isTabletDevice(device);
  const width = isTablet ? 88 : 62;
  const body = { x: 0, y: 0, width, height: BODY_HEIGHT, rx: isTablet ? 8 : 12 };
  const cutoutWidth = isAppleDevice(device) && !isTablet ? 18 : 5;
  const cutout = { x: (width - cutoutWidth) / 2, y: 5, width: cutoutWidth, height: 5, rx: 2.5 };
  const lenses = REAR_LENSES.filter(
    ({ component }) => component === 'camera_main' || device.capabilities[component] === true
  ).map(({ x, y }) => ({ x, y, width: LENS_SIZE, height: LENS_SIZE, rx: LENS_SIZE / 2 }));
  const cameraModule = {
    x: 4,
    y: 4,
    width: Math.max(...lenses.map(({ x }) => x)) + LENS_SIZE - 1,
    height: Math.max(...lenses.map(({ y }) => y)) + LENS_SIZE - 1,
    rx: 8.5,
  };
  const front: DeviceShape[] = [
    { role: 'front', bounds: body },
    { role: 'cutout', bounds: cutout },
  ];
  const back: DeviceShape[] = [
    { role: 'back', bounds: body },
    { role: 'module', bounds: cameraModule },
    ...lenses.map(bounds => ({ role: 'lens' as const, bounds })),
  ];
  return { width, height: BODY_HEIGHT, front, back };
}

function getComponentCell(testKey: string): GridCell {
  if (!isTestKey(testKey)) return MAIN_BOARD_CELL;
  return COMPONENT_CELLS[getTestDefinition(testKey).component] ?? MAIN_BOARD_CELL;
}

/** Every cell on the side of `origin`, nearest first. */
function listNearestCells([side, originColumn, originRow]: GridCell): GridCell[] {
  const getDistance = ([, column, row]: GridCell) =>
    Math.hypot(column - originColumn, row - originRow);
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index): GridCell => [
    side,
    index % COLUMN_COUNT,
    Math.floor(index / COLUMN_COUNT),
  ]).sort((first, second) => getDistance(first) - getDistance(second));
}

/** The front and the back beside each other, with a pin for the tests of the first findings. */
export function layoutDeviceDiagram(device: DrawnDevice, findings: readonly Finding[]) {
  const { width, height, front, back } = getDeviceShapes(device);
  const sides = {
    front: { x: MARGIN, y: MARGIN, shapes: front },
    back: { x: MARGIN + width + SIDE_GAP, y: MARGIN, shapes: back },
  };
  const usedCells = new Set<string>();
  const pins = findings.flatMap(({ kind, number, testKeys }) =>
    testKeys.slice(0, MAX_NAMED_TEST_COUNT).flatMap(testKey => {
      const cell = listNearestCells(getComponentCell(testKey)).find(
        candidate => !usedCells.has(candidate.join())
      );
      if (cell === undefined) return [];
      usedCells.add(cell.join());
      const [side, column, row] = cell;
      const x = PIN_RADIUS + (column * (width - 2 * PIN_RADIUS)) / (COLUMN_COUNT - 1);
      const y = PIN_RADIUS + (row * (height - 2 * PIN_RADIUS)) / (ROW_COUNT - 1);
      return { testKey, kind, number, x: sides[side].x + x, y: sides[side].y + y };
    })
  );
  return {
    width: 2 * (width + MARGIN) + SIDE_GAP,
    height: height + 2 * MARGIN,
    sides: Object.values(sides),
    pins: pins.slice(0, MAX_PIN_COUNT),
  };
}
