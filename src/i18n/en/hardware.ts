export const hardware = {
  buttons: {
    drawing: 'Outline of the device with this button highlighted: {{button}}',
    pass: 'Yes, it works',
    fail: 'No, nothing',
    button_volume_up: {
      label: 'Volume up',
      question: 'Does the volume go up when you press it?',
      hint: 'No press was detected. Try it on the home screen, and look for the volume slider.',
    },
    button_volume_down: {
      label: 'Volume down',
      question: 'Does the volume go down when you press it?',
      hint: 'No press was detected. Try it on the home screen, and look for the volume slider.',
    },
    button_power: {
      label: 'Power',
      question: 'Does the screen switch off when you press it?',
      hint: 'The system doesn’t always tell apps about this button.',
    },
    button_mute: {
      label: 'Ring or Action',
      question: 'Did the device react?',
      hint: 'Flip the switch, or hold the Action button. A notice such as “Silent Mode” appears, or the chosen action runs.',
    },
    button_camera: {
      label: 'Camera',
      question: 'Did the camera open?',
      hint: 'Click Camera Control, then come back. It can be set to need a double click, or be switched off in Settings.',
    },
  },
  vibration: {
    drawing: 'The device shakes with each pulse',
    question: 'Did you feel it vibrate?',
    hints: {
      ios: 'In Settings, Vibration must be on under Accessibility and Touch, and System Haptics under Sounds & Haptics.',
      android: 'In Settings, vibration must be on, also for alarms.',
      undetected:
        'The motion sensor measured no shaking. In Settings, vibration must be on, also for alarms.',
    },
    pass: 'Yes, I felt it',
    fail: 'No, nothing',
    replay: 'Vibrate again',
  },
} as const;

export const hardwareInstructions = {
  unlockAndPressButtons: {
    title: 'Unlock it, then press each button',
    detail: 'Use the owner’s face or finger. After the power button, unlock it again.',
  },
  pressButtons: {
    title: 'Press each button',
    detail: 'Follow the highlight. After the power button, unlock and carry on.',
  },
  button_power: {
    title: 'Press the power button',
    detail: 'Lock the screen, then unlock it. You may need the passcode.',
  },
  button_volume_up: {
    title: 'Press volume up',
    detail: 'Then let go of it.',
  },
  button_volume_down: {
    title: 'Press volume down',
    detail: 'Then let go of it.',
  },
  button_mute: {
    title: 'Change silent mode',
    detail: 'Flip the ring switch, or hold the Action button.',
  },
  button_camera: {
    title: 'Click Camera Control',
    detail: 'Then come back here.',
  },
} as const;
