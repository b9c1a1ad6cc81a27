export const camera = {
  lenses: {
    viewfinder: 'Live picture',
    focusing: 'Checking the focus',
  },
  findings: {
    picture_spot: {
      question: 'Is it clear inside the ring?',
      hint: 'Keep moving. A mark on the lens stays in the ring while the room slides past.',
      pass: 'Yes, clear',
      fail: 'No, a spot',
    },
    picture_stripes: {
      question: 'Is the picture free of lines?',
      hint: 'Keep moving, and look for lines that stay between the markers.',
      pass: 'Yes, no lines',
      fail: 'No, lines stay',
    },
    picture_blurred: {
      question: 'Does the picture get sharp?',
      hint: 'Try something far away, then some print up close.',
      pass: 'Yes, sharp',
      fail: 'No, blurred',
    },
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
    hint: 'Point the back at your hand, away from your eyes.',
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
  aimAtDetail: {
    title: 'Aim at something with detail',
    detail: 'A shelf or a plant in good light works well, about an arm’s length away.',
  },
  aimCloseUp: {
    title: 'Hold it close to some print',
    detail: 'This may be a close-up lens, which is sharp only about 4 cm away.',
  },
  changeView: {
    title: 'Turn to another view',
    detail: 'Keep turning slowly, so that the whole picture changes.',
  },
} as const;
