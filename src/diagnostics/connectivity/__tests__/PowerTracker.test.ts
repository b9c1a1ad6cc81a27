import { PowerTracker } from '../PowerTracker';

afterEach(() => jest.useRealTimers());

it('does not count the time for which the process was suspended as steady power', () => {
  jest.useFakeTimers();
  const tracker = new PowerTracker('cable');
  tracker.addStatus({ chargeState: 'unplugged', source: 'none' });
  tracker.addStatus({ chargeState: 'charging', source: 'cable' });

  jest.advanceTimersByTime(10_000);
  tracker.addStatus({ chargeState: 'charging', source: 'cable' });

  expect(tracker.heldFraction).toBeLessThan(0.2);
});
