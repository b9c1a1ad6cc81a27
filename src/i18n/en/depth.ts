export const depth = {
  rear: {
    view: 'Live view of the distances that the depth sensor measures',
    cloud: 'The room in 3D, as the sensor measured it',
  },
  front: {
    view: 'Live 3D view of your face, inside an oval guide',
    cloud: 'Your face in 3D, as the camera measured it',
  },
  stage: { starting: 'Starting', stopped: 'Paused', noReadings: 'No readings' },
  checksTitle: 'Checks and their limits',
  faceFound: 'Face found',
  faceMapped: 'Face mapped',
  checkLabels: {
    pending: '{{label}}: {{value}}, not settled',
    passed: '{{label}}: {{value}}, good',
    violated: '{{label}}: {{value}}, needs attention',
  },
  values: {
    waiting: 'Waiting',
    inRange: 'In range',
    no_face: 'Not yet',
    too_close: 'Too close',
    too_far: 'Too far',
    meters: '{{value}} m',
    centimeters: '{{value}} cm',
    relief: '{{value}} mm deep',
    losses: '{{count}} so far',
    min: '{{value}} · needs {{limit}}',
    max: '{{value}} · limit {{limit}}',
  },
  coverage: {
    title: 'Sensor coverage',
    map: 'Map of the sensor’s view. {{missed}} of {{total}} areas gave no reading.',
    measured: 'Measured',
    missed: 'No reading',
  },
} as const;

export const depthInstructions = {
  faceScreen: {
    title: 'Face the screen',
    detail: 'Hold it 30 cm away. Anyone’s face will do, with no set-up, and it is never saved.',
  },
  waitForDepth: { title: 'Wait for the sensor', detail: 'It is on, but has sent nothing yet.' },
  checkFrozenDepth: { title: 'Move it a little', detail: 'The picture has stopped changing.' },
  keepSensorClear: { title: 'Keep the sensor clear', detail: 'The signal comes and goes.' },
  avoidSunlight: { title: 'Move out of the sun', detail: 'The readings are unsteady.' },
  stepCloser: {
    title: 'Take a step forward',
    detail: 'Point the back at some furniture, so that its distances can be checked.',
  },
  aimCloser: {
    title: 'Aim at something near',
    detail: 'Part of the view gives no reading.',
  },
  aimAtStillScene: {
    title: 'Aim at still furniture',
    detail: 'The distances do not match how you move.',
  },
  wipeRearSensor: {
    title: 'Wipe the rear cameras',
    detail: 'Take off the case and aim at a near wall.',
  },
  wipeFrontSensor: {
    title: 'Wipe the top of the screen',
    detail: 'No depth comes back. Stay in the oval.',
    detail_ios: 'Your face is in view, but no depth comes back.',
  },
  uncoverFace: {
    title: 'Uncover your face',
    detail: 'Part of it gives no reading. Take off glasses.',
  },
  lookStraight: { title: 'Look straight ahead', detail: 'It needs a real face, not a photo.' },
  showFace: { title: 'Look into the oval', detail: 'No face is in view. Anyone’s will do.' },
  holdFurther: { title: 'Hold it further away', detail: 'About 30 cm from your face is right.' },
  holdCloser: { title: 'Bring it closer', detail: 'About 30 cm from your face is right.' },
} as const;
