import { randomBytes } from 'node:crypto';

import { readConfig } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrateDatabase';
import { createShop, resetPassword } from '../database/shops';

import { exitWithError } from './exitWithError';

const MAX_TEXT_LENGTH = 100;
const USAGE = `Usage:
  npm run shop -- create <login> <shop name>
  npm run shop -- reset-password <login>
A login and a name have 1 to ${MAX_TEXT_LENGTH} characters each.`;

function isValidText(text: string): boolean {
  return text.trim() !== '' && text.length <= MAX_TEXT_LENGTH;
}

async function main([action, login = '', ...nameWords]: string[]): Promise<void> {
  const name = nameWords.join(' ').trim();
  const isCreation = action === 'create' && isValidText(name);
  if (!isValidText(login) || !(isCreation || action === 'reset-password')) throw new Error(USAGE);

  const { DATABASE_URL } = readConfig(process.env);
  await migrateDatabase(DATABASE_URL);
  const { database } = connectDatabase(DATABASE_URL);
  const password = randomBytes(12).toString('base64url');
  const shop = isCreation
    ? await createShop(database, { name, login, password })
    : await resetPassword(database, login, password);
  await database.destroy();

  if (shop === undefined)
    throw new Error(`${isCreation ? 'A' : 'No'} shop with the login "${login}" exists.`);
  console.log(`Shop: ${shop.name}\nLogin: ${login}\nPassword: ${password}`);
}

main(process.argv.slice(2)).catch(exitWithError);
