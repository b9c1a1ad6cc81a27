import { AUDIO_LIMITS, type AUDIO_REASONS, type AudioMeasurements } from '../../model/areas/audio';
import type { AreaTexts } from '../areaTexts';

const { toneHz, toneToleranceHz, minSnrDb, maxBuzzDb } = AUDIO_LIMITS;

const SPEAKER_TEXTS = {
  passed: 'Tone {{snrDb}} dB above the noise',
  passedManually: 'The tone was heard clearly',
  failedManually: 'The tone was missing or unclear',
  limitation: 'One tone cannot show muffled sound, light crackle or a rattle at other pitches.',
} as const;

const MICROPHONE_TEXTS = {
  description: 'Listens for a tone from the speakers',
  passed: SPEAKER_TEXTS.passed,
  passedManually: 'Its recording was clear',
  failedManually: 'Its recording was silent or unclear',
  limitation: 'One tone cannot show muffled sound, light crackle or a slight loss of volume.',
} as const;

export const audioTexts = {
  tests: {
    loudspeaker: {
      ...SPEAKER_TEXTS,
      name: 'Loudspeaker',
      description: 'Plays a tone left, then right, while a microphone listens',
      limitation: `${SPEAKER_TEXTS.limitation} Where speakers play together, in mono or on a tablet with four, one can hide another.`,
      affects: 'Ringtones, alarms, music and speakerphone calls.',
    },
    earpiece: {
      ...SPEAKER_TEXTS,
      name: 'Earpiece',
      description: 'Plays a tone on the speaker that you hold to your ear',
      affects: 'Hearing the other person on a call.',
    },
    microphone_bottom: {
      ...MICROPHONE_TEXTS,
      name: 'Bottom microphone',
      affects: 'Being heard on calls and in voice messages.',
    },
    microphone_front: {
      ...MICROPHONE_TEXTS,
      name: 'Front microphone',
      affects: 'Speakerphone, video calls, selfie videos and the voice assistant.',
    },
    microphone_back: {
      ...MICROPHONE_TEXTS,
      name: 'Back microphone',
      affects: 'Sound in videos, and noise reduction on calls.',
    },
    microphone_extra: {
      ...MICROPHONE_TEXTS,
      name: 'Other microphones',
      affects: 'Stereo recording, and noise reduction on calls.',
    },
    headphones: {
      name: 'Headphones',
      description: 'You listen for a tone in each ear of wired headphones',
      passedManually: 'The tone was heard in both ears',
      failedManually: 'The tone was missing or unclear in an ear',
      limitation: 'A headset’s microphone and buttons were not tested.',
      affects: 'Listening with wired headphones.',
    },
  },
  reasons: {
    audio_accessory_connected: {
      summary: 'Sound is going to an accessory',
      advice:
        'Unplug headphones, and disconnect Bluetooth earbuds, speakers or car audio. If there are none, the Loudspeaker test can record the fault.',
    },
    mono_audio: {
      summary: 'Mono audio is on',
      advice: 'It can hide a dead speaker. Turn it off under Accessibility in Settings.',
    },
    audio_muted: {
      summary: 'The volume stayed off',
      advice: 'Turn off Do Not Disturb, try again and press volume up while the test runs.',
    },
    speaker_not_selected: {
      summary: 'The device would not use this speaker',
      advice: 'Try again. If it happens again, check whether you can hear it on a call.',
    },
    microphone_not_selected: {
      summary: 'The device would not use this microphone',
      advice:
        'That can hide a fault. Record a voice memo and a video with each camera, and listen for one that is faint or silent.',
    },
    no_working_speaker: {
      summary: 'No working speaker to test it with',
      advice:
        'The microphones listen to the speakers. Run all the Audio tests together once a speaker works.',
    },
    no_headphones: {
      summary: 'No headphones at hand',
      advice: 'Retest with a pair of wired headphones.',
    },
    headphones_not_recognized: {
      summary: 'The device did not notice the headphones',
      advice: 'Push the plug all the way in, clear any lint from the port, or try another pair.',
    },
    room_too_loud: {
      summary: 'It is too loud here',
      advice: 'Move somewhere quieter and try again, or skip for now.',
    },
    tone_not_detected: {
      summary: 'No tone was picked up in a quiet room',
      advice: 'Take off the case, and clear the speaker’s holes.',
    },
    no_voice: {
      summary: 'It picked up neither the tone nor a voice',
      advice:
        'Take off the case and clear the microphone’s hole. Then try again, and speak while it records.',
    },
    wired_accessory_listed: {
      summary: 'The device says that headphones are plugged in',
      advice:
        'Unplug any headphones or adapter. If there are none, clear the port of lint and let it dry.',
    },
    headphone_mode_stuck: {
      summary: 'The device senses headphones that are not there',
      advice: 'Clear any lint from the port and let it dry. If that doesn’t help, it needs repair.',
    },
    recorder_refused: {
      summary: 'The device refuses to record sound',
      advice: 'Restart the device and retest. If it still refuses, its audio chip needs repair.',
    },
    microphone_muted: {
      summary: 'Microphone access is switched off',
      advice:
        'Turn on “Microphone access” in Quick Settings, or under Privacy in Settings. If it is on, close any app that is recording.',
    },
    microphones_mixed: {
      summary: 'The device only records with several microphones at once',
      advice:
        'A working one could hide a dead one. Make a call, record a video with each camera, and listen for faint sound.',
    },
    microphone_level_unknown: {
      summary: 'It is quiet, with no other microphone to compare',
      advice: 'Record a voice memo, and listen to whether it is faint.',
    },
    microphone_weak: {
      summary: 'It picks up sound only faintly',
      advice:
        'Take off the case and clear the microphone’s hole. If it stays faint, it needs repair.',
    },
    speaker_buzz: {
      summary: 'It buzzes',
      advice:
        'Take off the case, hold the device in your hand and retest. If it still buzzes, the speaker is worn or has grit in it.',
    },
    speaker_dropout: {
      summary: 'Its sound cuts out',
      advice: 'This usually means a loose contact. Play some music and listen for gaps.',
    },
    speaker_weak: {
      summary: 'It is much too quiet',
      advice:
        'Take off the case and brush the speaker’s holes clean. If it stays quiet, it needs repair.',
    },
    channel_silent: {
      summary: 'One side makes no sound',
      advice:
        'Check that the left and right Balance is in the middle, under Accessibility in Settings, and that nothing covers a speaker.',
    },
    bottom_speaker_silent: {
      summary: 'Sound seems to come only from the top',
      advice:
        'The top speaker can stand in for a dead bottom one. Play music and cover the holes on the bottom edge: it should get quieter.',
    },
    speaker_not_located: {
      summary: 'The device could not tell which speaker played',
      advice: 'Play music and cover each speaker’s holes in turn: it should get quieter.',
    },
  },
  measurements: {
    peakHz: {
      label: 'Pitch heard',
      value: '{{value}} Hz',
      limit: `${toneHz - toneToleranceHz} to ${toneHz + toneToleranceHz} Hz`,
    },
    snrDb: {
      label: 'Level above the noise',
      value: '{{value}} dB',
      limit: `At least ${minSnrDb} dB, and steady`,
    },
    isLeftChannelHeard: { label: 'Left channel picked up' },
    isRightChannelHeard: { label: 'Right channel picked up' },
    soundOrigin: {
      label: 'Sound came from',
      options: {
        both_ends: 'Both ends',
        bottom: 'The bottom',
        top: 'The top only',
        unknown: 'Not measurable',
      },
    },
    isMonoRoute: { label: 'Played in mono, on all its speakers at once' },
    buzzDb: {
      label: 'Buzz compared with the tone',
      value: '{{value}} dB',
      limit: `At most ${maxBuzzDb} dB`,
    },
    toneGapCount: { label: 'Gaps in the tone', limit: 'None' },
    levelDeficitDb: { label: 'Quieter than expected by', value: '{{value}} dB' },
    areHeadphonesDetected: { label: 'Plug noticed' },
  },
} as const satisfies AreaTexts<typeof AUDIO_REASONS, AudioMeasurements>;
