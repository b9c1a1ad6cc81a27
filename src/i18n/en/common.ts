export const common = {
  appName: 'Probewise',
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  loading: 'Opening your checkups',
  unexpectedError: 'That didn’t work. Please try again.',
  writeFailing:
    'Your latest changes aren’t saved yet. Free up some space and keep the app open; it keeps trying.',
  writeRefused:
    'Some changes can’t be saved, because earlier data couldn’t be read. Keep the app open until anything queued has been sent.',
  crash: {
    title: 'Something went wrong',
    message: 'This is a fault in the app, not in your device. Your results so far are saved.',
    action: 'Back to Home',
  },
  readProblems: {
    failed: 'Some saved data couldn’t be read. It is untouched.',
    invalid: 'Some saved data is damaged and couldn’t be opened. Everything else is safe.',
    newer: 'Some data was saved by a newer Probewise. Update the app to open it.',
  },
  loadProblems: {
    failed: 'This checkup couldn’t be read. It is untouched, so please try again.',
    invalid: 'This checkup is damaged and can’t be opened.',
    newer: 'This checkup was saved by a newer Probewise. Update the app to open it.',
    missing: 'This checkup is no longer on this device.',
  },
} as const;
