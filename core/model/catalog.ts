export const CATEGORIES = ['screen', 'audio', 'hardware', 'sensors', 'connectivity'] as const;
export type Category = (typeof CATEGORIES)[number];

type TestMode = 'auto' | 'auto_then_manual' | 'manual';

/** The weight of a test whose failure caps the grade. */
export const CRITICAL_WEIGHT = 3;

const DEFAULT_TIMEOUT_SEC = 20;

function defineTest<Key extends string, Component extends string>(
  key: Key,
  category: Category,
  component: Component,
  mode: TestMode,
  weight: 1 | 2 | 3,
  timeoutSec = DEFAULT_TIMEOUT_SEC
) {
  return { key, category, component, mode, weight, timeoutSec } as const;
}

export const TEST_DEFINITIONS = [
  defineTest('touch_grid', 'screen', 'touchscreen', 'auto', 3, 60),
  defineTest('multitouch', 'screen', 'touchscreen', 'auto', 2),
  defineTest('dead_pixels', 'screen', 'display', 'manual', 3),
  defineTest('display_uniformity', 'screen', 'display', 'manual', 3),

  defineTest('loudspeaker', 'audio', 'loudspeaker', 'auto_then_manual', 2),
  defineTest('earpiece', 'audio', 'earpiece', 'auto_then_manual', 2),
  defineTest('microphone_bottom', 'audio', 'microphone_bottom', 'auto_then_manual', 3),
  defineTest('microphone_front', 'audio', 'microphone_front', 'auto_then_manual', 3),
  defineTest('microphone_back', 'audio', 'microphone_back', 'auto_then_manual', 3),
  defineTest('microphone_extra', 'audio', 'microphone_extra', 'auto_then_manual', 3),
  defineTest('headphones', 'audio', 'headphones', 'manual', 1),

  defineTest('button_volume_up', 'hardware', 'button_volume', 'auto_then_manual', 1),
  defineTest('button_volume_down', 'hardware', 'button_volume', 'auto_then_manual', 1),
  defineTest('button_power', 'hardware', 'button_power', 'auto_then_manual', 2),
  defineTest('button_mute', 'hardware', 'button_mute', 'auto_then_manual', 1, 10),
  defineTest('button_camera', 'hardware', 'button_camera', 'manual', 1),
  defineTest('camera_main', 'hardware', 'camera_main', 'auto_then_manual', 3),
  defineTest('camera_ultrawide', 'hardware', 'camera_ultrawide', 'auto_then_manual', 2),
  defineTest('camera_telephoto', 'hardware', 'camera_telephoto', 'auto_then_manual', 2),
  defineTest('camera_front', 'hardware', 'camera_front', 'auto_then_manual', 2),
  defineTest('camera_extra', 'hardware', 'camera_extra', 'auto_then_manual', 1),
  defineTest('autofocus', 'hardware', 'autofocus', 'auto_then_manual', 2),
  defineTest('flash', 'hardware', 'flash', 'auto_then_manual', 1),
  defineTest('vibration', 'hardware', 'vibration', 'auto_then_manual', 1),
  defineTest('storage', 'hardware', 'storage', 'auto', 1),
  defineTest('battery_level', 'hardware', 'battery', 'auto', 1),
  defineTest('charging_state', 'hardware', 'battery', 'auto', 1),
  defineTest('depth_sensor', 'hardware', 'depth_sensor', 'auto_then_manual', 2),
  defineTest('face_mapping', 'hardware', 'face_mapping', 'auto_then_manual', 2),

  defineTest('biometrics', 'sensors', 'biometrics', 'auto', 2),
  defineTest('accelerometer', 'sensors', 'accelerometer', 'auto', 2),
  defineTest('gyroscope', 'sensors', 'gyroscope', 'auto', 1),
  defineTest('compass', 'sensors', 'compass', 'auto', 1),
  defineTest('proximity', 'sensors', 'proximity', 'auto_then_manual', 1),
  defineTest('ambient_light', 'sensors', 'ambient_light', 'auto_then_manual', 1),
  defineTest('barometer', 'sensors', 'barometer', 'auto', 1),
  defineTest('ultra_wideband', 'sensors', 'ultra_wideband', 'auto', 1),

  defineTest('wifi', 'connectivity', 'wifi', 'auto', 2),
  defineTest('cellular_network', 'connectivity', 'cellular', 'auto', 2),
  defineTest('cellular_call', 'connectivity', 'calling', 'manual', 2),
  defineTest('bluetooth', 'connectivity', 'bluetooth', 'auto', 2),
  defineTest('gps', 'connectivity', 'gps', 'auto', 2, 30),
  defineTest('nfc', 'connectivity', 'nfc', 'auto', 1),
  defineTest('charging_wired', 'connectivity', 'charging_wired', 'auto_then_manual', 3),
  defineTest('charging_wireless', 'connectivity', 'charging_wireless', 'auto_then_manual', 3),
] as const;

export type TestDefinition = (typeof TEST_DEFINITIONS)[number];
export type TestKey = TestDefinition['key'];
export type ComponentKey = TestDefinition['component'];

export const TEST_KEYS: readonly TestKey[] = TEST_DEFINITIONS.map(({ key }) => key);
export const COMPONENT_KEYS: readonly ComponentKey[] = [
  ...new Set(TEST_DEFINITIONS.map(({ component }) => component)),
];

const DEFINITIONS_BY_KEY = new Map<string, TestDefinition>(
  TEST_DEFINITIONS.map(definition => [definition.key, definition])
);

export function isTestKey(key: string): key is TestKey {
  return DEFINITIONS_BY_KEY.has(key);
}

export function getTestDefinition(testKey: TestKey): TestDefinition {
  const definition = DEFINITIONS_BY_KEY.get(testKey);
  if (definition === undefined) {
    throw new RangeError(`testKey "${testKey}" is not in TEST_DEFINITIONS`);
  }
  return definition;
}

export function listTestKeys(category: Category): TestKey[] {
  return TEST_KEYS.filter(testKey => getTestDefinition(testKey).category === category);
}
