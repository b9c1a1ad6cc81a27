function listMessages(error: unknown): string[] {
  if (error instanceof AggregateError) return error.errors.flatMap(listMessages);
  return error instanceof Error ? [error.message, ...listMessages(error.cause)] : [];
}

export function exitWithError(error: unknown): never {
  console.error(listMessages(error).join(': '));
  process.exit(1);
}
