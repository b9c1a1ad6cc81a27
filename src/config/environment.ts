import { z } from 'zod';

const shopUrlSchema = z.url({ protocol: /^https$/ });

/** The shop server's address, fixed at build time. Null when the build has none. */
export function readShopUrl(): string | null {
  const shopUrl = (process.env.EXPO_PUBLIC_SHOP_URL ?? '').trim();
  if (shopUrl === '') return null;
  if (!shopUrlSchema.safeParse(shopUrl).success) {
    throw new Error(`EXPO_PUBLIC_SHOP_URL must be an https:// address, but is "${shopUrl}"`);
  }
  return shopUrl;
}
