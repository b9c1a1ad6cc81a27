import type { COMMON_REASONS } from '../../model/reasons';
import type { ReasonTexts } from '../areaTexts';

export const commonTexts = {
  categories: {
    screen: 'Screen',
    audio: 'Audio',
    hardware: 'Hardware',
    sensors: 'Sensors',
    connectivity: 'Connectivity',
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
    pending: 'The checkup stopped before this test',
    pass: 'Works as it should',
    fail: 'Did not work',
    skipped: 'Not checked',
    unsupported: 'Not on this device, or not available to apps',
  },
  methods: { auto: 'Measured automatically', manual: 'Judged by the person testing' },
  statuses: { in_progress: 'In progress', incomplete: 'Incomplete', complete: 'Complete' },
  booleans: { true: 'Yes', false: 'No' },
  grade: {
    letter: 'Grade {{grade}}',
    none: 'No grade',
    outOf: '/ 100',
    missing: 'Not enough results',
    missingReason: 'A grade needs a result for at least half of the tests.',
    capped: 'Grade limited to C because an essential part failed: {{tests}}.',
    tested: '{{answered}} of {{applicable}} tested',
    skipped: '{{count}} skipped',
    nothingTested: 'Nothing tested',
    problems_zero: 'No problems found',
    problems_one: '1 problem found',
    problems_other: '{{count}} problems found',
    fullScope: 'Full checkup',
    partialScope: '{{scope}} only',
  },
  gradeRules: {
    score: 'The score is the share of tests that passed. Each counts 1 to 3 times, by importance.',
    threshold: '{{grade}} from {{minScore}}',
    thresholds: 'The grade is {{thresholds}}, and F below that.',
    cap: 'A fault in touch, display, charging, a microphone or the main camera limits it to C.',
    exclusions: 'Skipped tests, parts that the device never had and cosmetic notes don’t count.',
  },
  problems: 'Problems',
  sessionId: 'ID {{id}}',
  report: {
    title: 'Probewise hardware report',
    affects: 'What it affects:',
    methods: { auto: 'Automatic', manual: 'Judged by a person' },
  },
  notChecked: {
    title: 'Not checked',
    essential: 'Essential tests without a result',
    other: 'Other tests without a result',
    outOfScope: 'Outside this checkup',
    outOfScopeSingle: 'Every other part of the device',
    unreadable: 'No app can read these',
    unreadableItems: 'Battery wear, activation lock and carrier lock. Check them in Settings.',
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
      summary: 'The checkup was finished before this test',
      advice: 'Run it when you have a moment.',
    },
  } satisfies Record<keyof typeof COMMON_REASONS, ReasonTexts>,
} as const;
