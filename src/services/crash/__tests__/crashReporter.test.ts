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
