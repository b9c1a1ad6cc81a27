import {
  VIBRATION_LIMITS,
  type HARDWARE_REASONS,
  type HardwareMeasurements,
} from '../../model/areas/hardware';
import type { AreaTexts } from '../areaTexts';

export const hardwareTexts = {
  tests: {
    button_volume_up: {
      name: 'Volume up button',
      description: 'A press must raise the volume, and then stop',
      passed: 'A press raised the volume',
      passedManually: 'The volume was seen to rise',
      failedManually: 'A press did not raise the volume',
      affects: 'Turning the volume up, and key combinations such as screenshots.',
    },
    button_volume_down: {
      name: 'Volume down button',
      description: 'A press must lower the volume, and then stop',
      passed: 'A press lowered the volume',
      passedManually: 'The volume was seen to fall',
      failedManually: 'A press did not lower the volume',
      affects: 'Turning the volume down, and key combinations such as a forced restart.',
    },
    button_power: {
      name: 'Power button',
      description: 'A press must lock the screen',
      passed: 'A press locked the screen',
      passedManually: 'The screen was seen to switch off',
      failedManually: 'A press did not switch the screen off',
      affects: 'Locking, waking and restarting the device.',
    },
    button_mute: {
      name: 'Ring switch or Action button',
      description: 'It must switch silent mode on or off',
      passed: 'Silent mode changed',
      passedManually: 'The device reacted to it',
      failedManually: 'The device did not react to it',
      affects: 'Silencing the device without unlocking it.',
    },
    button_camera: {
      name: 'Camera Control',
      description: 'You check that it opens the camera',
      passedManually: 'It opened the camera',
      failedManually: 'It did not open the camera',
      affects: 'Opening the camera and taking pictures with the button.',
    },
    vibration: {
      name: 'Vibration',
      description: 'The device must shake with each of three pulses',
      passed: 'The device shook with each pulse',
      passedManually: 'The pattern was felt',
      failedManually: 'No vibration was felt',
      limitation:
        'The test shows that the motor runs, not that it has its full strength or is free of rattles.',
      affects: 'Calls and alerts in silent mode, and feedback when typing.',
    },
    storage: {
      name: 'Storage',
      description: 'Writes a small file and reads it back',
      passed: 'A test file was saved and read back',
      limitation: 'The capacity is what the system reports, so fake storage can go unnoticed.',
    },
    battery_level: {
      name: 'Battery gauge',
      description: 'Reads the charge level',
      passed: 'The system reports {{batteryPercent}}%',
      limitation:
        'This is not the battery’s health: no app can read how much capacity it has lost.',
      affects: 'The device may show the wrong charge or switch off without warning.',
    },
    charging_state: {
      name: 'Charging status',
      description: 'The device must know whether it is charging',
      passed: 'Reported by the system',
      limitation: 'Charging itself is tested under Connectivity.',
      affects: 'The device may not charge reliably, or not show that it does.',
    },
  },
  reasons: {
    storage_full: {
      summary: 'No room for a test file',
      advice: 'Free up a little space, then try again.',
    },
    storage_corrupt: {
      summary: 'A test file could not be saved and read back',
      advice: 'The storage has free space but did not keep a small file intact.',
    },
    battery_unreadable: {
      summary: 'The battery reports no charge level',
      advice: 'This can follow a battery replacement or a loose connector.',
    },
    battery_faulty: {
      summary: 'The system reports a battery fault',
      advice: 'Have the battery checked before relying on this device.',
    },
    battery_temperature: {
      summary: 'The battery is too hot or too cold',
      advice: 'Let the device reach room temperature, then try again.',
    },
    charge_state_unknown: {
      summary: 'The device can’t tell if it is charging',
      advice: 'This points to the battery or its charging circuit.',
    },
    low_power_mode: {
      summary: 'Low Power Mode is on',
      advice: 'It can stop vibration. Turn it off in Settings, under Battery.',
    },
    vibration_not_detected: {
      summary: 'No vibration was measured',
      advice: 'Check in Settings that vibration is on, also for alarms.',
    },
    no_key_event: {
      summary: 'No press was detected',
      advice: 'Take off the case, and press the button firmly.',
    },
    key_stuck: {
      summary: 'The volume keeps changing by itself',
      advice:
        'Let go of the buttons and take off the case. If the volume still changes, a button is stuck.',
    },
  },
  measurements: {
    motorOffShakeG: { label: 'Shaking with the motor off', value: '{{value}} g' },
    motorOnShakeG: {
      label: 'Shaking with the motor on',
      value: '{{value}} g',
      limit: `Over ${VIBRATION_LIMITS.minShakeRatio} times that`,
    },
    advertisedGb: { label: 'Advertised capacity', value: '{{value, capacity}}' },
    usableGb: { label: 'Usable capacity', value: '{{value}} GB' },
    freeGb: { label: 'Free space', value: '{{value}} GB' },
    isFileIntact: { label: 'Test file read back intact' },
    batteryPercent: { label: 'Charge level', value: '{{value}}%' },
    batteryHealth: {
      label: 'Condition reported by the system',
      options: {
        good: 'Good',
        overheated: 'Too hot',
        cold: 'Too cold',
        dead: 'Dead',
        overvoltage: 'Voltage too high',
        failed: 'Faulty',
      },
    },
    batteryCycleCount: { label: 'Charge cycles' },
    chargeState: {
      label: 'Charging status',
      options: {
        unknown: 'Unknown',
        unplugged: 'On battery',
        charging: 'Charging',
        full: 'Connected and full',
        paused: 'Connected, charging paused',
      },
    },
    powerSource: {
      label: 'Power source',
      options: { cable: 'Cable', wireless: 'Wireless pad', other: 'Dock' },
    },
  },
} as const satisfies AreaTexts<typeof HARDWARE_REASONS, HardwareMeasurements>;
