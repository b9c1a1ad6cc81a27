export const audio = {
  loopback: {
    sources: { left: 'Left speaker', right: 'Right speaker', earpiece: 'Earpiece' },
    idle: 'What the microphone heard',
    trial: '{{source}} → {{microphone}}',
    tone: 'Playing: {{source}}',
    voice: 'Recording. Say a few words now',
    playback: 'Playing your recording',
    earpiecePlayback: 'Playing back. Hold the device to your ear',
    spectrum: 'Sound spectrum',
    peak: '{{peakHz}} Hz · {{snrDb}} dB',
    noTone: 'Tone not picked up',
    passLine: 'Pass',
    kilohertz: '{{value}} kHz',
  },
  speakerPrompt: {
    question: 'Did you hear the tone clearly?',
    loudspeakerHint: 'It plays left, then right. Both must be clear.',
    earpieceHint: 'Hold the device near your ear, as on a call.',
  },
  microphonePrompt: {
    question: 'Did you hear your voice?',
    hint: 'This is what the microphone just recorded.',
  },
  yes: 'Yes, clearly',
  no: 'No',
  playAgain: 'Play it again',
  headphones: {
    drawing: 'Headphones',
    sides: { left: 'L', right: 'R' },
    hints: {
      detecting: 'Looking for your headphones',
      left: 'Playing in the left ear',
      right: 'Playing in the right ear',
      played: 'Played left, then right',
    },
    pluggedIn: 'It’s plugged in',
    noHeadphones: 'None at hand',
    waiting: 'No headphones found yet',
    noPort: 'It has no headphone port',
    question: 'Did you hear it in each ear?',
  },
} as const;

export const audioInstructions = {
  keepStill: {
    title: 'Keep it still for a moment',
    detail: 'Rest it on your palm or a table. It may beep and buzz.',
  },
  speak: {
    title: 'Say a few words',
    detail: 'This microphone missed the tone, so it listens for your voice.',
  },
  connectHeadphones: {
    title: 'Plug in the headphones',
    detail: 'Put them on. A tone plays left, then right.',
  },
} as const;
