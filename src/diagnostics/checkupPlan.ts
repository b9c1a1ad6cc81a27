import type { TestKey } from '@probewise/core';

import { headphonesStep } from './audio/headphonesStep';
import { loopbackStep } from './audio/loopbackStep';
import { frontLensStep, rearLensesStep } from './camera/lensSteps';
import { callStep } from './connectivity/callStep';
import { cableStep, padStep } from './connectivity/chargingSteps';
import { gpsStep } from './connectivity/gpsStep';
import { depthSensorStep, faceMappingStep } from './depth/depthSteps';
import { buttonsStep } from './hardware/buttonsStep';
import { vibrationStep } from './hardware/vibrationStep';
import { quickChecksStep } from './quickChecksStep';
import type { PlannedStep } from './runner/runCheckup';
import type { Step } from './runner/step';
import { DISPLAY_TEST_KEYS, displayStep } from './screen/displayStep';
import { multitouchStep } from './screen/multitouchStep';
import { touchGridStep } from './screen/touchGridStep';
import { biometricsStep } from './sensors/biometricsStep';
import { coverStep } from './sensors/coverStep';
import { motionStep } from './sensors/motion/motionStep';

/** The step that measures each test, in the order of a full checkup. */
export const STEPS_BY_TEST: Record<TestKey, Step> = {
  loudspeaker: loopbackStep,
  earpiece: loopbackStep,
  microphone_bottom: loopbackStep,
  microphone_back: loopbackStep,
  microphone_front: loopbackStep,
  microphone_extra: loopbackStep,
  // Before the ring switch test, which can leave the device in a mode that suppresses vibration.
  vibration: vibrationStep,
  // These run in the background from the start, so the step is shown only for what has not passed.
  storage: quickChecksStep,
  battery_level: quickChecksStep,
  charging_state: quickChecksStep,
  wifi: quickChecksStep,
  cellular_network: quickChecksStep,
  bluetooth: quickChecksStep,
  nfc: quickChecksStep,
  ultra_wideband: quickChecksStep,
  barometer: quickChecksStep,

  depth_sensor: depthSensorStep,
  camera_main: rearLensesStep,
  // These two follow the main camera, so that its lens is opened only once.
  autofocus: rearLensesStep,
  flash: rearLensesStep,
  camera_ultrawide: rearLensesStep,
  camera_telephoto: rearLensesStep,
  camera_extra: rearLensesStep,
  accelerometer: motionStep,
  gyroscope: motionStep,
  compass: motionStep,

  face_mapping: faceMappingStep,
  camera_front: frontLensStep,
  proximity: coverStep,
  ambient_light: coverStep,
  // Next to the power button, so that the device's owner is needed only once.
  biometrics: biometricsStep,

  button_power: buttonsStep,
  button_volume_up: buttonsStep,
  button_volume_down: buttonsStep,
  button_mute: buttonsStep,
  button_camera: buttonsStep,

  touch_grid: touchGridStep,
  multitouch: multitouchStep,
  dead_pixels: displayStep,
  display_uniformity: displayStep,

  headphones: headphonesStep,
  charging_wired: cableStep,
  charging_wireless: padStep,
  cellular_call: callStep,
  // Last, so that the receiver has the whole checkup to find satellites.
  gps: gpsStep,
};

/** Orders `testKeys` and groups them by step. */
export function planCheckup(testKeys: readonly TestKey[]): PlannedStep[] {
  const orderedKeys = (Object.keys(STEPS_BY_TEST) as TestKey[]).filter(key =>
    testKeys.includes(key)
  );
  return [...new Set(orderedKeys.map(key => STEPS_BY_TEST[key]))].map(step => ({
    step,
    testKeys: orderedKeys.filter(key => STEPS_BY_TEST[key] === step),
  }));
}

/** Adds the tests that the same question answers, so that no reported defect goes unrecorded. */
export function addLinkedTests(testKeys: readonly TestKey[]): readonly TestKey[] {
  const hasDisplayTest = DISPLAY_TEST_KEYS.some(key => testKeys.includes(key));
  return hasDisplayTest ? [...new Set([...testKeys, ...DISPLAY_TEST_KEYS])] : testKeys;
}
