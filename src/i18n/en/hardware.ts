export const hardware = {
  buttons: {
    drawing: 'Outline of the device with this button highlighted: {{button}}',
    pass: 'Yes, it works',
    fail: 'No, nothing',
    button_volume_up: {
      label: 'Volume up',
      instruction: 'Press the volume up button once.',
      question: 'Does the volume go up when you press it?',
      hint: 'No press was detected. Look for the volume slider on the screen.',
    },
    button_volume_down: {
      label: 'Volume down',
      instruction: 'Press the volume down button once.',
      question: 'Does the volume go down when you press it?',
      hint: 'No press was detected. Look for the volume slider on the screen.',
    },
    button_power: {
      label: 'Power',
      instruction: 'Press it to lock the screen, then unlock. You may need the passcode.',
      question: 'Does the screen switch off when you press it?',
      hint: 'The system doesn’t always tell apps about this button.',
    },
    button_mute: {
      label: 'Ring or Action',
      instruction: 'Flip the switch and back, or hold the Action button.',
      question: 'Did the device react?',
      hint: 'A notice such as “Silent Mode” appears, or the chosen action runs.',
    },
    button_camera: {
      label: 'Camera',
      instruction: 'Click Camera Control, then come back here.',
      question: 'Did the camera open?',
      hint: 'It can be set to need a double click, or be switched off in Settings.',
    },
  },
  vibration: {
    instruction: 'Hold the device and feel for four pulses.',
    drawing: 'The device shakes with each pulse',
    question: 'Did you feel it vibrate?',
    hints: {
      ios: 'Vibration must be on in Settings, under Accessibility and Touch.',
      android: 'Vibration must be on, and Battery Saver and Do Not Disturb off.',
    },
    pass: 'Yes, I felt it',
    fail: 'No, nothing',
    replay: 'Vibrate again',
  },
} as const;
