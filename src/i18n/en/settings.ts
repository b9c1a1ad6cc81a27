export const settings = {
  title: 'Settings',
  subtitle: 'No account, no ads, no tracking',
  data: 'Your data',
  crashReporting: 'Crash reporting',
  crashReportingHint: 'Keeps a record of app errors on this device. Nothing is sent.',
  deleteAll: 'Delete all data',
  deleteAllHint: 'Checkups, notes, exports, error records and settings',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every checkup, note, export and error record in this app will be deleted, and your settings will be reset. Copies that you already sent stay with whoever has them. This can’t be undone.',
  deleteAllConfirm: 'Delete all',
  deleted: 'All data deleted',
  shareErrors: 'Share error records',
  errorCount_one: '1 app error, for whoever is helping you',
  errorCount_other: '{{count}} app errors, for whoever is helping you',
  about: 'About',
  version: 'Version {{version}}',
} as const;
