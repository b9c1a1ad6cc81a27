export const sensors = {
  biometrics: {
    systemPrompt: 'Test the sensor',
    drawing: 'Scanner',
    reminder: {
      title: 'Added your face or finger for this test?',
      message: 'If the device isn’t yours, remove it in Settings now.',
    },
  },
  turn: {
    drawing: 'A dial that turns with the device',
    angle: '{{degrees}}°',
    target: 'of {{degrees}}°',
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
  turnDevice: {
    title: 'Turn it like a plate',
    detail: 'Hold the device flat and turn it, either way.',
  },
  coverSensors: {
    title: 'Cover the top of the screen',
    detail: 'Hold your hand there for a moment, then lift it.',
  },
  unlockDevice: {
    title: 'Let its owner unlock it',
    detail: 'Use a face or finger that is set up on this device.',
  },
} as const;
