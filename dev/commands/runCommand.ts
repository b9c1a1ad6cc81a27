import { convertToError } from '@/utils/async';

import { exitWithError } from '../../server/commands/exitWithError';

/** Runs a command with the process's arguments. A failure prints one line and exits with 1. */
export function runCommand(command: (commandArguments: string[]) => unknown): void {
  Promise.resolve(process.argv.slice(2)).then(command).catch(exitWithError);
}

export function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}

/** Prints one JSON line for each readable input, and then throws the errors of the others. */
export function printAnalyses(
  inputPaths: readonly string[],
  analyzeInput: (inputPath: string) => object
): void {
  const errorMessages: string[] = [];
  for (const inputPath of inputPaths) {
    try {
      printJsonLine(analyzeInput(inputPath));
    } catch (error) {
      errorMessages.push(`${inputPath}: ${convertToError(error).message}`);
    }
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
}
