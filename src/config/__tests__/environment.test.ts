import { readShopUrl } from '../environment';

afterEach(() => delete process.env.EXPO_PUBLIC_SHOP_URL);

it('has no shop address when the variable is empty', () => {
  process.env.EXPO_PUBLIC_SHOP_URL = ' ';

  expect(readShopUrl()).toBeNull();
});

it('accepts an HTTPS address', () => {
  process.env.EXPO_PUBLIC_SHOP_URL = 'https://shops.example.com';

  expect(readShopUrl()).toBe('https://shops.example.com');
});

it('refuses an unencrypted address and names it', () => {
  process.env.EXPO_PUBLIC_SHOP_URL = 'http://shops.example.com';

  expect(readShopUrl).toThrow('"http://shops.example.com"');
});
