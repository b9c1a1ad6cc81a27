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
    resultsDetail: 'Its date, its grade, and every result with its measurements',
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
    titles: {
      queued: 'Queued',
      sending: 'Sending',
      sent: 'Sent to {{shopName}}',
      outdated: 'Changed since you sent it',
      cancelled: 'Sending cancelled',
      invalidCode: 'Code not recognised',
      failed: 'Failed to send',
    },
    waitingForNetwork: 'It will be sent once you’re online with Probewise open.',
    waitingToRetry:
      'The shop didn’t answer. Trying again soon ({{attempts}} of {{maxAttempts}} attempts used).',
    waitingForServer_one: 'The shop’s server asked for a pause. Trying again in 1 minute.',
    waitingForServer_other:
      'The shop’s server asked for a pause. Trying again in {{count}} minutes.',
    sendingHint: 'This takes a moment.',
    sentHint: 'The shop finds it under {{id}}.',
    outdatedHint: '{{shopName}} has an earlier version of this checkup.',
    queuedOutdatedHint: 'The queued copy doesn’t include your latest changes.',
    plugInToUpdate: 'You can send the update at its station.',
    nothingSent: 'Nothing was sent with this code.',
    mayHaveArrived: 'An earlier attempt got no answer, so the shop may already have this checkup.',
    outdatedMayHaveArrived:
      'One attempt got no answer, so the shop may have an earlier version of this checkup.',
    byCode: 'Code {{code}}',
    byCable: 'By cable',
    update: 'Send the update',
    cancel: 'Cancel sending',
    dismiss: 'Dismiss',
    codeRefusals: {
      unknown: 'Check it, or ask the shop for a new one.',
      expired: 'It has expired. Ask the shop for a new one.',
      used: 'It has already been used. Ask the shop for a new one.',
      revoked: 'The shop has revoked it. Ask for a new one.',
    },
    errors: {
      cancelled: 'Nothing more will be sent.',
      unreachable: 'The shop couldn’t be reached. Check your connection and try again.',
      rejected:
        'The shop’s server didn’t accept this checkup. Update Probewise, or export the report.',
      payload_unreadable: 'The copy that you agreed to send couldn’t be read.',
      station_disconnected:
        'The cable came out before the station confirmed. Plug it in and send again.',
      station_timeout: 'The station didn’t answer. Reconnect the cable and send again.',
      station_error: 'The station couldn’t store the checkup. Tell the shop, then send again.',
    },
  },
} as const;
