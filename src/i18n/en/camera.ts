export const camera = {
  lenses: {
    viewfinder: 'Live picture',
    focusing: 'Checking the focus',
  },
  autofocus: {
    question: 'Does it focus near and far?',
    hint: 'Aim at your hand, then across the room.',
    pass: 'Yes, both',
  },
  flash: {
    drawing: 'The back of the device, with its flash',
    on: 'Light on',
    off: 'Light off',
    question: 'Did the light blink?',
    pass: 'Yes, it blinked',
    replay: 'Blink again',
  },
  no: 'No',
} as const;

export const cameraInstructions = {
  lookAround: {
    title: 'Look around slowly',
    detail: 'Point the back at the room, and keep sweeping from side to side.',
  },
} as const;
