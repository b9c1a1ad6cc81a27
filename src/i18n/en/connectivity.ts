export const connectivity = {
  call: {
    drawing: 'A call from this device to a mobile mast',
    numberLabel: 'Number to call',
    privacy: 'The number is not saved. Normal call charges apply.',
    errors: {
      invalid: 'Enter a phone number, using digits only.',
      emergency:
        'Use a full phone number. Short service and emergency numbers can’t be called from here.',
    },
    dial: 'Open the dialer',
    noSim: 'No SIM or credit',
    pass: 'Yes, it did',
    fail: 'No, it didn’t',
    redial: 'Call again',
  },
  charging: {
    drawing: 'The device and its charger',
    level: '{{percent}}%',
    connections: {
      none: 'No power yet',
      other: 'Still on the other charger',
      requested: 'Power is arriving',
    },
    noCoil: 'It has no wireless charging',
    cable: {
      connected: 'The cable is in',
      noCharger: 'I don’t have a charger',
    },
    wireless: {
      connected: 'It’s on the pad',
      noCharger: 'I don’t have a pad',
    },
  },
  gps: {
    drawing: 'A circle that shrinks as the position gets more accurate',
    accuracy: 'Accuracy',
    accuracyValue: '± {{metres}}',
    metres: 'm',
    satellites: 'Satellites used',
    satellitesHeard: 'of {{visibleCount}}',
    altitudeAccuracy: 'Altitude',
    indoors: 'I’m indoors',
  },
} as const;

export const connectivityInstructions = {
  connectCable: {
    title: 'Plug in the cable',
    detail: 'Then wiggle the plug gently until the ring closes.',
    detail_ios: 'Then tap below, and wiggle the plug gently until the ring closes.',
  },
  reconnectCable: {
    title: 'Unplug it, then plug it in',
    detail: 'The test needs to see the power arrive. Then wiggle the plug gently.',
    detail_ios:
      'The test needs to see the power arrive. Then tap below, and wiggle the plug gently.',
  },
  connectPad: {
    title: 'Put it on the pad',
    detail: 'Unplug any cable first, and centre the device.',
    detail_ios: 'Unplug any cable first. Centre the device, then tap below.',
  },
  placeCall: {
    title: 'Make a short call',
    detail: 'Call a number you know, hang up once it connects, and come back.',
  },
  judgeCall: {
    title: 'Did the call connect?',
    detail: 'Ringing, voicemail or a voice all count.',
  },
  findSatellites: {
    title: 'Looking for satellites',
    detail: 'Works best outdoors or by a window. Your position is not saved.',
  },
} as const;
