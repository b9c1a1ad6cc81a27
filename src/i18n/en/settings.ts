export const settings = {
  title: 'Settings',
  subtitle: 'No account, no ads, no tracking',
  data: 'Your data',
  crashReporting: 'Crash reporting',
  crashReportingHint: 'Keeps a record of app errors on this device. Nothing leaves it.',
  deleteAll: 'Delete all data',
  deleteAllHint: 'Checkups, notes, exports and crash records',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every checkup, note, export and crash record in this app will be deleted. Copies that you already sent stay with whoever has them. This can’t be undone.',
  deleteAllConfirm: 'Delete all',
  deleted: 'All data deleted',
  gradeRules: 'How the grade works',
  faceData: 'Your face data',
  faceDataText:
    'The face-mapping test measures your face only while it is on screen, and only on this device. No picture or shape of your face is saved or sent. The result keeps a few figures about the sensor.',
  about: 'About',
  version: 'Version {{version}}',
} as const;
