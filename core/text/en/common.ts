import type { COMMON_REASONS } from '../../model/reasons';
import type { ReasonTexts } from '../areaTexts';

export const commonTexts = {
  categories: {
    screen: 'Screen',
    audio: 'Audio',
    hardware: 'Hardware',
    sensors: 'Sensors',
    connectivity: 'Connectivity',
    other: 'Other tests',
  },
  outcomes: {
    pending: 'Not tested yet',
    pass: 'Passed',
    fail: 'Failed',
    skipped: 'Skipped',
    unsupported: 'Not available',
  },
  passedOnRetest: 'Passed on retest',
  defaultSummaries: {
    pending: 'Not run yet',
    pass: 'Works as it should',
    fail: 'Did not work',
    skipped: 'Skipped by the person testing',
    unsupported: 'Not on this device, or not available to apps',
  },
  unconfirmed: {
    pass: { auto: 'Passed after “{{reading}}”', manual: 'Passed by a person after “{{reading}}”' },
    skipped: 'Skipped after “{{reading}}”',
    absent: 'The person testing said that it has none, after “{{reading}}”',
  },
  kinds: {
    measured: {
      name: 'Measured',
      count: '{{count}} measured',
      meaning: 'The result rests on readings from the part itself.',
    },
    status: {
      name: 'Status only',
      count: '{{count}} status only',
      meaning:
        'The result rests on what the system says about the part. The part itself was not measured.',
    },
    judged: {
      name: 'Judged by a person',
      count: '{{count}} judged by a person',
      meaning: 'The result is the answer of the person testing.',
    },
  },
  statuses: { in_progress: 'In progress', incomplete: 'Incomplete', complete: 'Complete' },
  booleans: { true: 'Yes', false: 'No' },
  grade: {
    none: 'No grade',
    missing: 'Not enough results',
    missingReason: 'A grade needs a result for at least half of the tests.',
    capped: 'Grade limited to C because an essential part failed: {{tests}}.',
    tested: '{{answered}} of {{applicable}} tested',
    score: 'Score {{score}}',
    unverifiedReason: 'This grade is not verified: it includes a test from a newer Probewise.',
    fullScope: 'Full checkup',
    partialScope: '{{scope}} only',
  },
  appleTestNames: { depth_sensor: 'LiDAR', face_mapping: 'Face ID camera' },
  list: { and: '{{first}} and {{last}}', more: '{{count}} more' },
  headline: {
    findings: {
      failed: '{{tests}} failed',
      unconfirmed: '{{tests}} unconfirmed',
      untested: '{{tests}} not tested',
    },
    outcomes: {
      pending: '{{test}} not tested',
      pass: '{{test}} passed',
      fail: '{{test}} failed',
      skipped: '{{test}} not tested',
      unsupported: '{{test}} not available',
    },
    grades: {
      solid: 'Grade {{grade}}',
      broken: 'Grade {{grade}} so far',
      partial: 'Grade {{grade}} for {{scope}}',
      outcome: 'Grade {{grade}} for {{scope}}',
    },
    incomplete: 'Incomplete: {{answered}} of {{applicable}} tested',
    noProblems: 'No problems found',
    noProblemsIn_one: 'No problems in 1 test',
    noProblemsIn_other: 'No problems in {{count}} tests',
  },
  gradeRules: {
    score: 'The score is the share of tests that passed. Each counts 1 to 3 times, by importance.',
    threshold: '{{grade}} from {{minScore}}',
    thresholds: 'The grade is {{thresholds}}, and F below that.',
    cap: 'A failure in any of these tests limits it to C: {{tests}}.',
    exclusions: 'Skipped tests, parts that the device never had and cosmetic notes don’t count.',
  },
  findings: { failed: 'Problems', unconfirmed: 'Unconfirmed', untested: 'Not tested' },
  inScope: 'In this checkup',
  outOfScope: { title: 'Every other part', description: 'Outside this checkup' },
  allTests: 'All tests',
  testCount_one: '1 test',
  testCount_other: '{{count}} tests',
  sessionId: 'ID {{id}}',
  faceUnlock: {
    ios: {
      unlockFailed:
        'The Face ID camera maps a face, but unlocking failed. That points to the face that is set up, the infrared light or a replaced part, not to the depth projector. Set up Face ID again and retest.',
      mappingFailed:
        'Face ID unlocks, but its camera failed the depth test. Both use the same sensor, so that points to dirt, a screen protector or a partial fault. Wipe the top of the screen and retest.',
    },
    android: {
      unlockFailed:
        'The face-mapping camera works, but unlocking failed. That points to the fingerprint reader, or to the face or finger that is set up, not to this camera.',
      mappingFailed:
        'Unlocking works, but the face-mapping camera failed. Unlocking can use a fingerprint or the ordinary camera, so that points to the depth camera itself.',
    },
  },
  report: {
    title: 'Probewise hardware report',
    started: 'Started',
    changed: 'Last changed',
    affects: 'What it affects: {{implication}}',
    limit: '(Expected: {{limit}})',
    noNotes: 'No cosmetic condition was noted.',
    notReadable:
      'No app can read battery wear, account and carrier locks, device management or parts history: check them on the device.',
    measurements: 'Appendix: measurements',
    fullNotes: 'Appendix: cosmetic notes in full',
    legend: {
      pass: 'passed',
      fail: 'failed',
      unconfirmed: 'unconfirmed',
      skipped: 'not tested',
      unsupported: 'not available',
    },
  },
  cosmetic: {
    title: 'Cosmetic notes',
    areas: { screen: 'Screen', back: 'Back', frame: 'Frame', cameras: 'Cameras' },
    conditions: { none: 'None', light: 'Light', moderate: 'Moderate', heavy: 'Heavy' },
    damage: {
      none: 'No damage',
      light: 'Light damage',
      moderate: 'Moderate damage',
      heavy: 'Heavy damage',
    },
  },
  reasons: {
    timeout: {
      summary: 'No response in time',
      advice: 'The time ran out. If you weren’t ready, try again.',
    },
    not_detected: {
      summary: 'Expected on this model, but not found',
      advice: 'The part may be broken, disconnected or removed.',
    },
    permission_denied: {
      summary: 'Permission needed',
      advice: 'Allow access in Settings, then come back to run this test.',
    },
    internal_error: {
      summary: 'The test could not run',
      advice: 'Something went wrong in the app. This says nothing about your hardware.',
    },
    interrupted: {
      summary: 'The test was interrupted',
      advice: 'A call, another app or heat got in the way. Try again when the device is free.',
    },
    cannot_enable: {
      summary: 'Could not be made to work',
      advice: 'It would not switch on, connect or set up when tried in Settings.',
    },
    cannot_tell: {
      summary: 'Could not be judged here',
      advice: 'Run this test again somewhere that you can see, hear and feel it clearly.',
    },
    declared_absent: {
      summary: 'The person testing said that it has none',
      advice: 'The maker’s specifications say whether this model has it.',
    },
    finished_early: {
      summary: 'The checkup was finished early',
      advice: 'Run it when you have a moment.',
    },
  } satisfies Record<keyof typeof COMMON_REASONS, ReasonTexts>,
} as const;
