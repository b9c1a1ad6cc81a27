import { exitWithError } from '../../server/commands/exitWithError';

/** Runs a command with the process's arguments. A failure prints one line and exits with 1. */
export function runCommand(command: (commandArguments: string[]) => unknown): void {
  Promise.resolve(process.argv.slice(2)).then(command).catch(exitWithError);
}

export function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}
