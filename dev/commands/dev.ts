import { spawn } from 'node:child_process';

import { startDevServer } from '../shop/startDevServer';

import { runCommand } from './runCommand';

runCommand(async expoArguments => {
  const hasDatabase = (process.env.DATABASE_URL ?? '') !== '';
  if (!hasDatabase) {
    console.log(
      'DATABASE_URL is not set, so the shop is a stand-in that accepts any well-formed code.'
    );
  }
  const shopUrl = hasDatabase ? await startDevServer() : '';

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--dev-client', ...expoArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_SHOP_URL: shopUrl },
    }
  );
  expo.on('exit', exitCode => process.exit(exitCode));
  process.on('exit', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());
});
