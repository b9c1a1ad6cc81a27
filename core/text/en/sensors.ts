import {
  SENSOR_LIMITS,
  type SENSOR_REASONS,
  type SensorMeasurements,
} from '../../model/areas/sensors';
import type { AreaTexts } from '../areaTexts';

const NO_READINGS = 'The sensor gave no readings';

export const sensorsTexts = {
  tests: {
    biometrics: {
      name: 'Face or fingerprint unlock',
      description: 'The system must recognise you, without a passcode',
      passed: 'Recognised without a passcode',
      passedManually: 'Recognised a finger, as confirmed by the user',
      failedManually: 'A finger was not recognised',
      limitation:
        'One match doesn’t show how reliable it is, and a device with both kinds is tested only by finger. If a face or finger was added for this test, remove it in Settings.',
      affects: 'Unlocking, signing in and paying without a passcode.',
    },
    accelerometer: {
      name: 'Accelerometer',
      description: 'Must measure gravity correctly, however the device is tilted',
      passed: 'Measured gravity as {{gravityG}} g',
      timedOut: NO_READINGS,
      limitation: 'An error of a few degrees, which a spirit level app would show, goes unnoticed.',
      affects: 'Screen rotation, step counting and games.',
    },
    gyroscope: {
      name: 'Gyroscope',
      description: 'Must follow a figure of eight, at the right speed',
      passed: 'Followed the device as it turned',
      timedOut: NO_READINGS,
      limitation: 'A slow drift or a small error in speed goes unnoticed.',
      affects: 'Steady video, panoramas, games and augmented reality.',
    },
    compass: {
      name: 'Compass',
      description: 'Must follow a figure of eight in all three directions',
      passed: 'The heading changed as the device turned',
      timedOut: NO_READINGS,
      limitation: 'The test shows that the heading moves, not that it points exactly north.',
      affects: 'The direction you face in maps.',
    },
    proximity: {
      name: 'Proximity sensor',
      description: 'Must notice a hand near the top of the screen',
      passed: 'Noticed a hand come and go',
      passedManually: 'The screen was seen to go dark in a call',
      failedManually: 'Did not react to being covered',
      limitation: 'The distance at which it reacts was not measured.',
      affects: 'The screen stays on against your ear in calls, or stays dark after them.',
    },
    ambient_light: {
      name: 'Light sensor',
      description: 'Must notice when it is covered',
      passed: 'Fell from {{brightestLux}} to {{darkestLux}} lux when covered',
      passedManually: 'The brightness was seen to follow the light',
      failedManually: 'The brightness did not follow the light',
      limitation: 'The test shows that it reacts to light, not that its readings are exact.',
      affects: 'Automatic screen brightness.',
    },
    barometer: {
      name: 'Barometer',
      description: 'Must give live readings of the air pressure',
      passed: 'Air pressure is {{pressureHpa}} hPa',
      timedOut: NO_READINGS,
      limitation:
        'The pressure was not compared with a reference, and says nothing about water resistance.',
      affects: 'Altitude, and counting the floors you climb.',
    },
    ultra_wideband: {
      name: 'Ultra-wideband',
      description: 'Checks that the system lists the chip for precise finding',
      passed: 'Listed by the system',
      limitation: 'The chip itself was not tested: measuring a distance needs a second device.',
      affects: 'Precise finding of tags, and digital car keys.',
    },
  },
  reasons: {
    accelerometer_stuck: {
      summary: 'Its readings never change',
      advice: 'If the device was lying on a table, hold it in your hand and try again.',
    },
    accelerometer_erratic: {
      summary: 'Its readings jump while the device is still',
      advice: 'A working sensor gives a steady reading at rest.',
    },
    gravity_out_of_range: {
      summary: 'Measured gravity as {{gravityG}} g',
      advice: 'A device at rest should read close to 1 g.',
    },
    device_moving: {
      summary: 'The device seems to be moving',
      advice: 'Put it down on a table, then try again.',
    },
    tilt_needed: {
      summary: 'Too little movement to tell',
      advice: 'Hold the device in your hand, a little tilted, and try again.',
    },
    motion_too_small: {
      summary: 'Not enough movement to tell',
      advice:
        'Draw a big, slow figure of eight, and turn your wrist so that the screen tilts far in every direction.',
    },
    motion_too_fast: {
      summary: 'The movement was too fast to measure',
      advice: 'Stand still, and take about five seconds for each figure of eight.',
    },
    motion_axis_dead: {
      summary: 'Senses {{respondingAxisCount}} of 3 directions',
      advice:
        'A working sensor follows the movement in all three. With the compass, a magnetic case can be the cause.',
    },
    motion_noisy: {
      summary: 'Its readings jump about',
      advice:
        'A working sensor gives smooth readings. Step away from motors and chargers before you try again.',
    },
    accelerometer_offset: {
      summary: 'Misreads gravity by {{accelerometerOffsetG}} g',
      advice:
        'Gravity should read 1 g however the device is tilted. With this error it misjudges which way is up.',
    },
    accelerometer_scale: {
      summary: 'Misreads gravity in one direction',
      advice:
        'Gravity should read 1 g however the device is tilted. One direction reads far too much or too little.',
    },
    gyroscope_scale: {
      summary: 'Senses {{turnRatePercent}}% of each turn',
      advice: 'The turns that it reports don’t match how far the device was really tilted.',
    },
    gyroscope_bias: {
      summary: 'Reports turning that isn’t there',
      advice:
        'It adds about {{gyroscopeBiasDps}}° a second, so a view that follows the device will drift.',
    },
    turn_rate_unchecked: {
      summary: 'Reacts to turning; speed not checked',
      advice: 'Checking the speed needs a working accelerometer.',
    },
    barometer_stuck: {
      summary: 'Stuck at {{pressureHpa}} hPa',
      advice: 'Lift the device above your head and lower it. A working sensor notices even that.',
    },
    proximity_virtual: {
      summary: 'This sensor works only in calls',
      advice: 'Make a call, and see whether the screen goes dark at your ear.',
    },
    pressure_out_of_range: {
      summary: 'Measured air pressure as {{pressureHpa}} hPa',
      advice: 'No inhabited place has that air pressure.',
    },
    uwb_off: {
      summary: 'Ultra-wideband is off',
      advice:
        'Turn off airplane mode and allow ultra-wideband in Settings. Some countries disable it; skip the test there.',
    },
    uwb_session_failed: {
      summary: 'The chip did not answer',
      advice: 'The system reported an error on every attempt.',
    },
    turn_not_detected: {
      summary: 'Not enough turning was detected',
      advice: 'Try again, and turn the device a full circle, flat like a plate.',
    },
    gyroscope_unresponsive: {
      summary: 'Did not follow the turn',
      advice: 'The device was turned, but the gyroscope did not measure it.',
    },
    compass_unresponsive: {
      summary: 'The heading did not follow the turn',
      advice: 'If the device has a magnetic case, take it off and try again.',
    },
    magnetic_interference: {
      summary: 'A magnet may be in the way',
      advice:
        'Take off the case and step away from metal. Wave the device in a figure of eight, then try again.',
    },
    room_too_dark: {
      summary: 'Too dark to test the light sensor',
      advice: 'Face a lamp or a window, then try again.',
    },
    light_sensor_dark: {
      summary: 'Reads darkness in a bright place',
      advice: 'The sensor is broken, or a screen protector covers it.',
    },
    biometrics_not_enrolled: {
      summary: 'No face or fingerprint is set up',
      advice:
        'Add yours in Settings and come back. Remove it after the test if the device isn’t yours.',
    },
    fingerprint_not_enrolled: {
      summary: 'No fingerprint is set up',
      advice:
        'A face can’t test the fingerprint sensor. Add a finger in Settings, and remove it after the test if the device isn’t yours.',
    },
    biometrics_cancelled: {
      summary: 'The scan was cancelled',
      advice: 'Try again with the face or finger that is set up on this device.',
    },
    biometrics_rejected: {
      summary: 'Not recognised',
      advice:
        'Only a face or finger that is set up on this device can match. Ask its owner to try.',
    },
    biometrics_locked_out: {
      summary: 'Locked after too many attempts',
      advice: 'Lock the device and unlock it with its passcode, then try again.',
    },
    biometrics_unavailable: {
      summary: 'The sensor is not available',
      advice: 'Check in Settings that face or fingerprint unlock is switched on.',
    },
    face_id_denied: {
      summary: 'Permission needed',
      advice:
        'Allow Face ID for Probewise in Settings. If Settings says that Face ID is not available, it is broken.',
    },
    sensors_disabled: {
      summary: 'No sensor gives any reading',
      advice:
        'On Android, switch off the “Sensors off” tile in Quick Settings. Otherwise, restart the device.',
    },
    cover_not_detected: {
      summary: 'It did not react to being covered',
      advice: 'Take off the case and any screen protector, and wipe the top of the screen.',
    },
  },
  measurements: {
    gravityG: {
      label: 'Gravity',
      value: '{{value}} g',
      limit: `${SENSOR_LIMITS.minGravityG} to ${SENSOR_LIMITS.maxGravityG} g`,
    },
    changingAxisCount: { label: 'Directions with changing readings', limit: 'All 3' },
    respondingAxisCount: { label: 'Directions that followed the movement', limit: 'All 3' },
    accelerometerOffsetG: {
      label: 'Constant error',
      value: '{{value}} g',
      limit: `At most ${SENSOR_LIMITS.maxOffsetG} g`,
    },
    turnRatePercent: {
      label: 'How much of a turn it senses',
      value: '{{value}}%',
      limit: `${SENSOR_LIMITS.minTurnRatePercent} to ${SENSOR_LIMITS.maxTurnRatePercent}%`,
    },
    gyroscopeBiasDps: {
      label: 'Drift',
      value: '{{value}}° a second',
      limit: `At most ${SENSOR_LIMITS.maxBiasDps}° a second`,
    },
    pressureHpa: {
      label: 'Air pressure',
      value: '{{value}} hPa',
      limit: `${SENSOR_LIMITS.minPressureHpa} to ${SENSOR_LIMITS.maxPressureHpa} hPa`,
    },
    isUwbSessionOpened: { label: 'Chip answered' },
    gyroscopeTurnDeg: {
      label: 'Turn measured',
      value: '{{value}}°',
      limit: `At least ${SENSOR_LIMITS.minTurnDeg}°`,
    },
    peakTurnRateDps: { label: 'Fastest turning', value: '{{value}}° a second' },
    compassTurnDeg: {
      label: 'Change of heading',
      value: '{{value}}°',
      limit: `At least ${SENSOR_LIMITS.minTurnDeg}°`,
    },
    magneticFieldUt: { label: 'Magnetic field at the sensor', value: '{{value}} µT' },
    hasProximityFlipped: { label: 'Reacted to a hand in the app' },
    proximitySensorName: { label: 'Sensor' },
    brightestLux: {
      label: 'Uncovered',
      value: '{{value}} lux',
      limit: `At least ${SENSOR_LIMITS.minRoomLux} lux`,
    },
    darkestLux: {
      label: 'Covered',
      value: '{{value}} lux',
      limit: `At most ${SENSOR_LIMITS.maxCoveredLightPercent}% of that`,
    },
    biometricKind: {
      label: 'Recognised by',
      options: {
        face: 'Face',
        fingerprint: 'Fingerprint',
        iris: 'Iris',
        several: 'Face or fingerprint',
      },
    },
  },
} as const satisfies AreaTexts<typeof SENSOR_REASONS, SensorMeasurements>;
