import { MAX_SHOP_NAME_LENGTH, parseEnvironment } from '@probewise/core';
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

export function readStationConfig(environment: Record<string, string | undefined>) {
  return parseEnvironment(environmentSchema, environment);
}
