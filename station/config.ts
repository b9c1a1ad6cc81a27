import { describeValidationError, MAX_SHOP_NAME_LENGTH } from '@probewise/core';
import { z } from 'zod';

const ADDRESS_PATTERN = /^\[?(?<host>.+?)]?:(?<port>\d+)$/;

const environmentSchema = z.object({
  STATION_OUTPUT_DIRECTORY: z.string({ error: 'is not set' }),
  SHOP_NAME: z.string({ error: 'is not set' }).max(MAX_SHOP_NAME_LENGTH),
  USBMUXD_SOCKET_ADDRESS: z
    .preprocess(
      text => ADDRESS_PATTERN.exec(String(text))?.groups ?? text,
      z.object(
        { host: z.string(), port: z.coerce.number().min(1).max(65_535) },
        { error: 'must be host:port' }
      )
    )
    .optional(),
});

/** A blank variable counts as unset. */
export function readStationConfig(environment: Record<string, string | undefined>) {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(describeValidationError(result.error));
  return result.data;
}
