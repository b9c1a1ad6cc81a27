const commonHints = {
  no_frames: 'Waiting for the sensor',
  too_few_frames: 'Measuring',
  frozen: 'The picture has stopped changing',
  intermittent: 'Keep the sensor clear a little longer',
  excess_noise: 'Move out of direct sunlight',
  static_depth: 'Now move slowly closer',
  flat_face: 'Look straight at the screen',
  wrong_scale: 'Hold it about 30 cm from your face',
  no_face: 'Put your face in the oval',
  too_close: 'Hold it a little further away',
  too_far: 'Bring it a little closer',
} as const;

export const depth = {
  rear: {
    view: 'Live view of the distances that the depth sensor measures',
    onTrack: 'Good. Keep moving slowly',
    hints: {
      ...commonHints,
      no_signal: 'Aim at a nearby wall. Take off the case and wipe the sensor',
      dead_zone: 'Sweep slowly across a plain wall',
    },
  },
  front: {
    view: 'Live 3D view of your face, inside an oval guide',
    onTrack: 'Good. Hold it there',
    hints: {
      ...commonHints,
      no_signal: 'Wipe the front camera, then face it',
      dead_zone: 'Move your head a little',
    },
  },
  passed: 'All checks passed',
  stage: { starting: 'Starting', stopped: 'Paused', noReadings: 'No readings' },
  checks: {
    signal: 'Signal',
    blindSpots: 'Blind spots',
    steadiness: 'Steadiness',
    motion: 'Follows movement',
    distance: 'Distance',
    faceCovered: 'Face mapped',
    relief: '3D shape',
  },
  checkLabels: {
    pending: '{{label}}: not checked yet',
    passed: '{{label}}: {{value}}, good',
    violated: '{{label}}: {{value}}, needs attention',
  },
  values: {
    waiting: 'Waiting',
    none: 'None',
    frozen: 'Frozen',
    intermittent: 'Dropped out',
    tooClose: 'Too close',
    tooFar: 'Too far',
    percent: '{{value}}%',
    meters: '{{value}} m',
    centimeters: '{{value}} cm',
    noise: '± {{value}} mm',
    relief: '{{value}} mm deep',
  },
  coverage: {
    title: 'Sensor coverage',
    map: 'Map of the sensor’s view. {{missed}} of {{total}} areas never gave a reading.',
    measured: 'Measured',
    missed: 'No reading',
  },
} as const;

export const depthInstructions = {
  faceScreen: {
    title: 'Face the screen',
    detail: 'Hold it about 30 cm away. Your face is measured here and never saved.',
  },
} as const;
