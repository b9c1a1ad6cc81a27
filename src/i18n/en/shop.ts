export const shop = {
  title: 'Send to shop',
  codeLabel: 'Code from the shop',
  codeHint: 'Ask a participating repair or resale shop for one.',
  codeProblems: {
    ambiguous_character: 'Codes never contain 0, O, 1 or I. Check that character again.',
    invalid_character: 'Codes contain only the letters A to Z and digits.',
    too_short: 'Enter all 8 characters of the code.',
    too_long: 'A code has only 8 characters.',
  },
  notSetUpTitle: 'Sending by code isn’t set up',
  notSetUpMessage:
    'This copy of Probewise has no shop server. You can still plug in at a shop’s station, or export the report.',
  send: 'Agree and send',
  done: 'Done',
  consent: {
    title: 'What will be sent',
    sentTitle: 'What was sent',
    results: 'This checkup',
    resultsDetail_one: 'Its date, grade and 1 result with its measurements',
    resultsDetail_other: 'Its date, grade and {{count}} results with their measurements',
    notes_zero: 'None recorded',
    notes_one: '1 note, with any text you wrote',
    notes_other: '{{count}} notes, with any text you wrote',
    device: 'Device details',
    deviceDetail: '{{model}}, {{osVersion}}, storage size and which parts it has',
    never:
      'Nothing leaves this device until you agree. Pictures, sound, face data and your location are never sent.',
  },
  station: {
    connected: 'Connected to {{shopName}}',
    runFirst: 'Run a checkup, then send it from its results.',
    openFirst: 'Open a checkup to send it. Nothing is sent until you agree.',
    openLast: 'Open the last checkup',
    question: 'Shop station connected. Send this session?',
    consent:
      '{{shopName}} will get this checkup’s results, its cosmetic notes and the device’s details.',
    send: 'Send by cable',
    retry: 'Send again',
    incompatible: 'This station can’t be used',
    incompatibleHint:
      'It is for another version of Probewise. Update the app, or ask the shop for a code.',
  },
  transfer: {
    queued: 'Queued',
    sending: 'Sending',
    sent: 'Sent to {{shopName}}',
    failed: 'Failed to send',
    invalidCode: 'Code not recognised',
    waitingForNetwork: 'It will be sent once you’re online with Probewise open.',
    waitingToRetry:
      'The shop didn’t answer. Trying again soon ({{attempts}} of {{maxAttempts}} attempts used).',
    sendingHint: 'This takes a moment.',
    sentHint: 'The shop finds it under {{id}}.',
    byCode: 'Code {{code}}',
    byCable: 'By cable',
    cancel: 'Cancel sending',
    errors: {
      invalid_code: 'Nothing was sent. Check the code, or ask the shop for a new one.',
      unreachable: 'The shop couldn’t be reached. Check your connection and try again.',
      rejected:
        'The shop’s server didn’t accept this checkup. Update Probewise, or export the report.',
      payload_unreadable:
        'The copy that you agreed to send couldn’t be read. Enter the code again.',
      station_disconnected:
        'The cable came out before the station confirmed. Plug it in and send again.',
      station_timeout: 'The station didn’t answer. Reconnect the cable and send again.',
      station_error: 'The station couldn’t store the checkup. Tell the shop, then send again.',
    },
  },
} as const;
