function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, '-');
}

/** Accepts any letter case, and spaces, dashes and underscores alike. */
export function parseChoice<Choice extends string>(
  kind: string,
  text: string,
  choices: readonly Choice[]
): Choice {
  const choice = choices.find(name => normalizeName(name) === normalizeName(text));
  if (choice === undefined) {
    throw new Error(`Unknown ${kind} "${text}". Expected one of: ${choices.join(', ')}`);
  }
  return choice;
}
