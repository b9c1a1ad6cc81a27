export interface StationLog {
  /** One line per received checkup, for the clerk. */
  printCheckup: (line: string) => void;
  printStatus: (line: string) => void;
}

export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  return error instanceof Error ? error.message : String(error);
}

/** Text from a phone must not start a new line or send the terminal a command. */
function removeControlCharacters(line: string): string {
  return line.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, ' ');
}

export const terminalLog: StationLog = {
  printCheckup: line => console.log(removeControlCharacters(line)),
  printStatus: line => console.error(removeControlCharacters(line)),
};
