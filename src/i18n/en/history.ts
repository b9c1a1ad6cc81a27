export const history = {
  title: 'History',
  subtitle: 'Kept only on this device',
  swipeHint: 'Swipe a checkup left to delete it',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Each checkup is kept here as proof of this device’s condition.',
  emptyAction: 'Run your first checkup',
  delete: 'Delete',
  damaged: 'Damaged checkup',
  damagedHint: 'ID {{id}} can’t be opened.',
  deleteLabel: 'Delete checkup {{id}}',
  deleteTitle: 'Delete checkup {{id}}?',
  deleteMessage:
    'Its results, its notes and any sending that is still waiting will be deleted. This can’t be undone.',
  deleted: 'Checkup deleted',
} as const;
