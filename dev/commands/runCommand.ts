import { convertToError } from '@/utils/async';

/** Runs a command with the process's arguments. A failure prints one line and sets exit code 1. */
export function runCommand(command: (commandArguments: string[]) => Promise<void> | void): void {
  Promise.resolve(process.argv.slice(2))
    .then(command)
    .catch((error: unknown) => {
      console.error(convertToError(error).message);
      process.exitCode = 1;
    });
}

export function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}
