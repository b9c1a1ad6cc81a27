export const runner = {
  position: '{{position}} of {{total}}',
  skip: 'Skip',
  skipTest_one: 'Skip this test',
  skipTest_other: 'Skip these tests',
  measureAgain: 'Measure again',
  exit: 'Leave checkup',
  secondsLeft_one: '1 second left',
  secondsLeft_other: '{{count}} seconds left',
  openSettings: 'Open Settings',
  markFaulty: 'It won’t work',
  passed: 'Passed',
  failed: '{{tests}} failed',
  checking: 'Checking',
  waiting: 'Waiting',
  needsAnswer: 'Needs your answer',
  exitDialog: {
    title: 'Leave the checkup?',
    message: 'Your results so far are saved. You can resume from History.',
    confirm: 'Leave',
    cancel: 'Keep testing',
  },
  retestExitDialog: {
    title: 'Leave the retest?',
    message: 'The earlier result stays as it is.',
  },
  automatic: {
    category: 'Automatic',
    title: 'Quick checks',
    instruction: 'This part runs by itself.',
    holdStill: 'Hold the device still. This part runs by itself.',
  },
  permission: {
    needed: 'Permission needed',
    deniedHint: 'Allow it in Settings and come back, or skip. A skipped test is not a failure.',
    camera: {
      title: 'Allow the camera',
      reason: 'The camera tests measure what each lens and sensor sees. No picture is saved.',
    },
    microphone: {
      title: 'Allow the microphone',
      reason: 'The microphones listen for a test tone from the speakers. No sound is saved.',
    },
    location: {
      title: 'Allow precise location',
      reason: 'The GPS test checks how accurate a position is. Where you are is never saved.',
    },
    bluetooth: {
      title: 'Allow Bluetooth',
      reason: 'The test checks that Bluetooth powers on. It doesn’t look for other devices.',
    },
    motion: {
      title: 'Allow Motion & Fitness',
      reason: 'The barometer gives its air pressure reading only with Motion & Fitness access.',
    },
    nearbyDevices: {
      title: 'Allow nearby devices',
      reason: 'The test checks that the ultra-wideband chip answers. It contacts no other device.',
    },
  },
} as const;
