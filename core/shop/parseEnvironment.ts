import type { z } from 'zod';

import { describeValidationError } from './shopProtocol';

/** Parses the server's or the station's variables. Values are trimmed, and a blank one is unset. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>
): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(describeValidationError(result.error));
  return result.data;
}
