export const camera = {
  lenses: {
    title: 'Cameras',
    instruction: 'Hold it up and aim at something with detail.',
    viewfinder: 'Live picture',
    focusing: 'Checking the focus',
    question: 'Is the picture clear and live?',
    hint: 'Uncover the lens, aim at something well lit and move a little.',
    pass: 'Yes, it’s fine',
  },
  autofocus: {
    question: 'Does it focus near and far?',
    hint: 'Aim at your hand, then across the room.',
    pass: 'Yes, both',
  },
  flash: {
    instruction: 'Point the back at your hand, away from eyes.',
    drawing: 'The back of the device, with its flash',
    on: 'Light on',
    off: 'Light off',
    question: 'Did the light blink?',
    pass: 'Yes, it blinked',
    replay: 'Blink again',
  },
  no: 'No',
} as const;
