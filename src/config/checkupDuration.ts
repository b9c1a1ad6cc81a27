/** The duration of a full checkup that Home states. `npm run bench:checkup` simulates it. */
export const FULL_CHECKUP_MINUTES = 2;
