import { parseEnvironment } from '@probewise/core';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is not set' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The reverse proxies whose `X-Forwarded-*` headers count: addresses or CIDR ranges. */
  TRUST_PROXY: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address or a CIDR range'
        )
      )
    )
    .default(['127.0.0.0/8', '::1']),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  return parseEnvironment(environmentSchema, environment);
}
