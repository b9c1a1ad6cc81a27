export const screen = {
  touchGrid: {
    surface: 'Touch grid. Double-tap and hold, then drag',
    deadArea: 'This area doesn’t respond',
    deadAreaTitle_one: 'Record 1 square as dead?',
    deadAreaTitle_other: 'Record {{count}} squares as dead?',
    deadAreaAdvice: 'Drag over every empty square once more, with a dry finger.',
    map: 'Map of the screen. {{missed}} of {{total}} areas did not respond.',
  },
  multitouch: {
    surface: 'Multitouch area. Turn off the screen reader for this test, or skip it',
    count: 'of {{required}} fingers',
  },
  display: {
    start: 'Show the colours',
    next: '{{color}} · tap to go on',
    colors: {
      red: 'Red',
      green: 'Green',
      blue: 'Blue',
      white: 'White',
      black: 'Black',
      grey: 'Grey',
    },
    pass: 'No, all clear',
    fail: 'Yes, some',
    repeat: 'Show again',
    defects: { spots: 'Spots or lines', uneven: 'Uneven areas', both: 'Both' },
  },
} as const;

export const screenInstructions = {
  fillGrid: {
    title: 'Drag over every square',
    detail: 'Use one finger, until the grid is full.',
  },
  finishGrid: {
    title: 'Fill the rest',
    detail: 'Leave only the squares that don’t respond.',
  },
  handsOff: {
    title: 'Hands off the screen',
    detail: 'Touch nothing for a few seconds.',
  },
  restFingers: {
    title: 'Rest five fingers on it',
    detail: 'Put them on the screen together.',
  },
  viewColors: {
    title: 'Check six colours',
    detail:
      'Wipe the screen. Look for spots, lines, uneven areas and burn-in, and tap for the next colour.',
  },
  judgeColors: {
    title: 'Any spots or uneven areas?',
    detail: 'A faint picture that stays on every colour counts too.',
  },
  nameDefect: {
    title: 'What did you see?',
    detail: 'Burn-in counts as an uneven area.',
  },
} as const;
