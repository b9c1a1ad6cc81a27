export const home = {
  tab: 'Home',
  welcomeTitle: 'Know before you buy or sell',
  welcomeBody:
    'Probewise tests the hardware and grades it A to F. No account, and results stay on this device.',
  storage: '{{freeGb}} GB free of {{capacity}}',
  battery: '{{percent}}% charged',
  noCheckups: 'No checkups yet',
  noCheckupsHint: 'Your grade will appear here.',
  lastFullCheckup: 'Last full checkup',
  start: 'Start full checkup',
  duration: '{{testCount}} tests · about {{minutes}} minutes',
  categories: 'Or check one area',
  depthArea: '3D sensors',
  depthParts: {
    ios: { depth_sensor: 'LiDAR', face_mapping: 'Face ID' },
    android: { depth_sensor: 'Depth', face_mapping: 'Face' },
  },
  runAll_one: 'Run 1 test',
  runAll_other: 'Run all {{count}} tests',
  runOne: 'Or run just one',
  unavailable: 'Not on this device',
} as const;
