export const screen = {
  touchGrid: {
    instruction: 'Drag a finger over every square.',
    surface: 'Touch grid. Double-tap and hold, then drag',
    deadArea: 'This area doesn’t respond',
    map: 'Map of the screen. {{missed}} of {{total}} areas did not respond.',
  },
  multitouch: {
    instruction: 'Rest all five fingers on the screen.',
    surface: 'Multitouch area. Turn off the screen reader for this test, or skip it',
    count: 'of {{required}} fingers',
  },
  display: {
    title: 'Pixels and evenness',
    instruction: 'Six colours fill the screen. Look for spots, lines and uneven areas on each.',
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
    wipe: 'Wipe off any dust first',
    question: 'Any spots or uneven areas?',
    pass: 'No, all clear',
    fail: 'Yes, some',
    repeat: 'Show the colours again',
    defectQuestion: 'What did you see?',
    defects: { spots: 'Spots or lines', uneven: 'Uneven areas', both: 'Both' },
  },
} as const;
