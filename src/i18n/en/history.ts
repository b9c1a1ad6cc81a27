export const history = {
  title: 'History',
  subtitle: 'Kept only on this device',
  swipeHint: 'Swipe a checkup left to delete it',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Each checkup is kept here as proof of this device’s condition.',
  emptyAction: 'Run your first checkup',
  delete: 'Delete',
  deleteLabel: 'Delete checkup from {{date}}',
  deleteTitle: 'Delete this checkup?',
  deleteMessage:
    'Its results, its notes and any sending that is still waiting will be deleted. This can’t be undone.',
  deleted: 'Checkup deleted',
} as const;
