import { MemoryStorage } from '../../../../dev/fakes/system/MemoryStorage';
import { createLocalCrashReporter } from '../crashReporter';

it('keeps only the 20 newest errors', async () => {
  jest.useFakeTimers();
  const storage = new MemoryStorage();
  const reporter = createLocalCrashReporter(storage);
  reporter.setEnabled(true);

  for (let index = 0; index < 25; index += 1) {
    reporter.reportError(new Error(String(index)), 'test');
    await jest.advanceTimersByTimeAsync(10);
  }

  const messages = [...storage.values.values()].map(value => Number(JSON.parse(value).message));
  expect(messages).toEqual(Array.from({ length: 20 }, (_, index) => index + 5));
});

it('logs the native code and the cause of an error, also while reporting is off', () => {
  const logError = jest.fn();
  const error = Object.assign(new Error('Capture failed', { cause: new Error('Device busy') }), {
    code: 'ERR_CAPTURE',
  });

  createLocalCrashReporter(new MemoryStorage(), logError).reportError(error, 'step flash');

  expect(logError).toHaveBeenCalledWith(
    'step flash: [ERR_CAPTURE] Capture failed\nCaused by: Device busy',
    error
  );
});
