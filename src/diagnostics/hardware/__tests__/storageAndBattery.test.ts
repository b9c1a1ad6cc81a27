import { DEVICE_SPECS } from '../../../../dev/devices';
import { createSimulator } from '../../../../dev/simulator';
import { simulateTest } from '../../../../test/support/simulateTests';

let simulator;
beforeEach(() => {
  simulator = createSimulator('android-tof');
});

describe('storage', () => {
  it.each([
    [97e9, 97],
    [137_438_953_472, 137.4],
  ])('passes a 128 GB phone that reports %d bytes', async (totalStorageBytes, usableGb) => {
    simulator = createSimulator({ ...DEVICE_SPECS['android-budget'], totalStorageBytes });

    expect(await simulateTest(simulator, 'storage')).toMatchObject({
      outcome: 'pass',
      measured: { advertisedGb: 128, usableGb },
    });
  });

  it('does not fail a disk that is full', async () => {
    simulator.hardware.state.freeBytes = 0;

    expect(await simulateTest(simulator, 'storage')).toMatchObject({
      outcome: 'skipped',
      reason: 'storage_full',
    });
  });

  it('takes a rejected write for an app error', async () => {
    simulator.services.disk.writeAndReadBack = () => Promise.reject(new Error('EIO'));

    expect(await simulateTest(simulator, 'storage')).toMatchObject({
      outcome: 'skipped',
      reason: 'internal_error',
    });
  });
});

describe('battery_level', () => {
  it('records health and cycle count on Android', async () => {
    expect((await simulateTest(simulator, 'battery_level')).measured).toEqual({
      batteryPercent: 78,
      batteryHealth: 'good',
      batteryCycleCount: 312,
    });
  });

  it.each([
    [0, 'pass'],
    [1, 'pass'],
    [2.55, 'fail'],
    [NaN, 'fail'],
  ])('gives level %d the outcome %s', async (level, expectedOutcome) => {
    simulator.hardware.battery.level = level;

    expect((await simulateTest(simulator, 'battery_level')).outcome).toBe(expectedOutcome);
  });

  it.each([
    ['dead', 'fail'],
    ['overvoltage', 'fail'],
    ['overheated', 'skipped'],
    ['cold', 'skipped'],
  ])('gives health %s the outcome %s', async (health, expectedOutcome) => {
    simulator.hardware.battery.health = health;

    expect((await simulateTest(simulator, 'battery_level')).outcome).toBe(expectedOutcome);
  });

  it('passes when only the first read is unknown', async () => {
    jest.spyOn(simulator.services.battery, 'getLevel').mockResolvedValueOnce(null);

    expect((await simulateTest(simulator, 'battery_level')).outcome).toBe('pass');
  });
});
