export const sensors = {
  biometrics: {
    systemPrompt: 'Test the sensor',
    drawing: 'Scanner',
    question: 'Did you unlock it with a finger?',
    hint: 'This device can also recognise a face, and doesn’t say which it used. If it was your face, test again and look away.',
    pass: 'Yes, a finger',
    fail: 'A finger fails',
    cannotTell: 'It was my face',
    reminder: {
      title: 'Added your face or finger for this test?',
      message: 'If the device isn’t yours, remove it in Settings now.',
    },
  },
  motion: {
    drawing: 'A figure of eight, and a device that tilts as yours does',
    axisCount: '{{respondingCount}} of 3 directions',
  },
  cover: {
    drawing: 'The sensors at the top of the screen',
    proximity: 'Proximity',
    near: 'Near',
    far: 'Far',
    light: 'Light',
    lux: 'lux',
    pass: 'Yes, it does',
    fail: 'No, it doesn’t',
    proximityPrompt: {
      question: 'In a call, does the screen go dark at your ear and light up again?',
      hint: 'Some sensors work only during calls. Try one, with the case off.',
    },
    lightPrompt: {
      question: 'Does the screen brightness follow the light?',
      hint: 'Auto-Brightness must be on. Cover the top edge, then hold it to a bright light.',
    },
  },
} as const;

export const sensorInstructions = {
  drawFigureOfEight: {
    title: 'Draw a figure of eight',
    detail: 'Go slowly, and turn your wrist so that the device tilts every way.',
  },
  tiltFurther: {
    title: 'Tilt it further',
    detail: 'Keep drawing, and turn the screen left, right, up and down.',
  },
  repeatSlowly: {
    title: 'Once more, slower',
    detail: 'Take about five seconds for the figure of eight.',
  },
  coverSensors: {
    title: 'Cover the top of the screen',
    detail: 'Hold your hand there for a moment, then lift it.',
  },
  unlockWithFinger: {
    title: 'Unlock it with a finger',
    detail: 'Use the owner’s finger, and keep the screen turned away from their face.',
  },
  unlockDevice: {
    title: 'Let its owner unlock it',
    detail: 'Use a face or finger that is set up on this device.',
  },
} as const;
