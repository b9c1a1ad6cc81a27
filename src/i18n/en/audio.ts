const TONE_QUESTION = 'Did you hear the tone clearly?';

export const audio = {
  loopback: {
    sources: { left: 'Left speaker', right: 'Right speaker', earpiece: 'Earpiece' },
    idle: 'Nothing is playing',
    trial: '{{source}} → {{microphone}}',
    tone: 'Playing: {{source}}',
    voice: 'Recording',
    playback: 'Playing your recording',
    earpiecePlayback: 'Playing your recording on the earpiece',
    peak: '{{peakHz}} Hz\n{{snrDb}} dB',
    noTone: 'No tone',
  },
  findings: {
    tone: 'Tone',
    buzz: { title: 'A buzz in two recordings', legend: 'Buzz', axis: 'Higher pitch →' },
    dropout: { title: 'Gaps in two recordings', legend: 'Gaps', axis: 'Time →' },
    levels: 'How loud the tone was',
    deficit: '{{deficitDb}} dB quieter',
    silent: 'Silent',
  },
  testQuestions: {
    loudspeaker: {
      question: TONE_QUESTION,
      hint: 'It plays left, then right. If one is missing, check Balance under Accessibility in Settings.',
    },
    earpiece: {
      question: TONE_QUESTION,
      hint: 'Hold the device near your ear, as on a call.',
    },
    microphone: {
      question: 'Did you hear your voice?',
      hint: 'This is what it just recorded. If the loudspeaker is faulty, listen at the earpiece.',
    },
  },
  findingHints: {
    speaker_buzz: 'It should be a smooth beep, with no buzz or rattle.',
    speaker_dropout: 'Each beep should be unbroken, with no stutter.',
    speaker_weak: 'It measured much too quiet. Check that nothing covers the speaker.',
    microphone_weak: 'It measured much too quiet. Your voice should be easy to hear, not faint.',
    room_too_loud: 'It is too loud here to measure, so listen closely.',
  },
  originQuestion: {
    question: 'Did a tone come from the bottom edge?',
    hint: 'Cover the holes there and play it again. At least one of the two beeps should get quieter.',
    passLabel: 'Yes',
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
    hint: 'If one is silent, check Balance under Accessibility in Settings.',
  },
} as const;

export const audioInstructions = {
  keepStill: {
    title: 'Keep it still for a moment',
    detail: 'Rest it on your palm or a table. It may beep and buzz.',
  },
  speak: {
    title: 'Say a few words',
    detail: 'This microphone did not pick up the tone well, so it listens for your voice.',
  },
  connectHeadphones: {
    title: 'Plug in the headphones',
    detail: 'Put them on. A tone plays left, then right.',
  },
} as const;
