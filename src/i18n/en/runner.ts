export const runner = {
  position: '{{position}} of {{total}}',
  skip: 'Skip',
  skipForNow: 'Skip for now',
  cannotTell: 'Can’t tell here',
  partAbsent: 'It has none',
  exit: 'Leave checkup',
  secondsLeft_one: '1 second left',
  secondsLeft_other: '{{count}} seconds left',
  openSettings: 'Open Settings',
  stillMeasuring: '{{advice}} The test keeps checking by itself.',
  fault: {
    record: 'Record as faulty',
    title: 'Record {{tests}} as faulty?',
    message: 'This counts against the grade, so rule out other causes first.\n\n{{advice}}',
    confirm: 'Record fault',
    cancel: 'Go back',
  },
  passed: '{{tests}} passed',
  failed: '{{tests}} failed',
  works: '{{test}} works',
  nothingSaved: 'Measured on this device, and never saved.',
  checking: 'Checking',
  waiting: 'Waiting',
  outcomeCounts: {
    pass: '{{count}} passed',
    fail: '{{count}} failed',
    skipped: '{{count}} skipped',
  },
  stepTitles: {
    quickChecks: 'Radios and battery',
    loopback: 'Speakers and mics',
    rearLenses: 'Rear camera',
    motion: 'Motion sensors',
    cover: 'Proximity and light',
    buttons: 'Buttons',
    display: 'Pixels and evenness',
  },
  interim: {
    grade: 'Grade {{grade}} so far',
    noGrade: 'No grade so far',
    coverage: '{{answered}} of {{applicable}} tested',
    problems_one: '1 problem',
    problems_other: '{{count}} problems',
    finish: 'Finish here',
  },
  exitDialog: {
    checkup: {
      title: 'Leave the checkup?',
      saved: 'Your results so far are saved. You can resume from History.',
      unchanged: 'Nothing has been tested yet, so nothing is saved.',
    },
    retest: {
      title: 'Leave the retest?',
      saved: 'What this retest has found is already saved, in place of the earlier result.',
      unchanged: 'The earlier result stays as it is.',
    },
    confirm: 'Leave',
    cancel: 'Keep testing',
  },
  resultKept: 'The retest settled nothing new, so the earlier result stays.',
  permission: {
    needed: 'Permission needed',
    due: '{{name}} access',
    deniedHint:
      'Allow it in Settings and come back, or skip every test that needs it. A skipped test is not a failure.',
    camera: {
      name: 'Camera',
      tests: 'Lenses',
      testsWithDepth: 'Lenses and 3D sensors',
      reason: 'The camera tests measure what each lens and sensor sees. No picture is saved.',
    },
    microphone: {
      name: 'Microphone',
      tests: 'Speakers and mics',
      reason: 'The microphones listen for a test tone from the speakers. No sound is saved.',
    },
    location: {
      name: 'Location',
      tests: 'GPS',
      reason: 'The GPS test checks how precise a position is. Where you are is never saved.',
    },
    bluetooth: {
      name: 'Bluetooth',
      tests: 'Its antenna',
      reason:
        'The test listens for any nearby device, to check the antenna. It keeps no name or address.',
    },
    motion: {
      name: 'Motion & Fitness',
      tests: 'Barometer',
      reason: 'The barometer gives its air pressure reading only with Motion & Fitness access.',
    },
    nearbyDevices: {
      name: 'Nearby devices',
      tests: 'Ultra-wideband',
      reason: 'The test asks the system for the ultra-wideband chip. It contacts no other device.',
    },
  },
} as const;

export const preparation = {
  title: 'Get ready',
  detail: 'Take off the case.',
  detailWithCameras: 'Take off the case and wipe the cameras.',
  accessoriesTitle: 'What do you have with you?',
  permissionsTitle: 'Next, your device asks about',
  privacy: 'No picture, sound or location is saved.',
  partAbsent: 'You said that this model doesn’t support it',
  accessories: {
    cable: { name: 'Charging cable', missing: 'Cable charging won’t be tested' },
    pad: { name: 'Charging pad', missing: 'Wireless charging won’t be tested' },
    headphones: { name: 'Wired headphones', missing: 'The headphone port won’t be tested' },
    sim: {
      name: 'SIM or eSIM',
      found: 'Mobile network found',
      missing: 'The network and calls won’t be tested',
      notFound: {
        missing: 'No mobile network found. Switch on if it has a SIM',
        atHand: 'No mobile network found yet. It will be tested',
      },
    },
    wifi: {
      name: 'Wi-Fi',
      found: 'Connected',
      missing: 'Wi-Fi won’t be tested',
      notFound: {
        missing: 'Not connected. Switch on if there is a network here',
        atHand: 'Not connected yet. It will be tested',
      },
    },
  },
} as const;
