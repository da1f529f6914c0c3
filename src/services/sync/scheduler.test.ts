import { pairs } from 'd3-array';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSyncScheduler, SYNC_INTERVAL_MS } from './scheduler';

let runSync;
let scheduler;

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
  runSync = vi.fn().mockResolvedValue(undefined);
  scheduler = createSyncScheduler(runSync);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('syncs on resume and then at intervals', async () => {
  scheduler.resume();

  await vi.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);

  expect(runSync).toHaveBeenCalledTimes(3);
});

it('stops the interval while paused', async () => {
  scheduler.resume();
  scheduler.pause();

  await vi.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);

  expect(runSync).toHaveBeenCalledOnce();
});

it('serves all requests made during a run with one later run', async () => {
  runSync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.requestSync();
  scheduler.requestSync();

  await vi.advanceTimersByTimeAsync(100);
  expect(runSync).toHaveBeenCalledOnce();
  await vi.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to five minutes', async () => {
  const startTimesSec = [];
  runSync.mockImplementation(async () => {
    startTimesSec.push(Date.now() / 1000);
    throw new Error('Offline');
  });

  scheduler.resume();
  await vi.advanceTimersByTimeAsync(1_200_000);

  const delaysSec = pairs(startTimesSec, (earlier, later) => Math.round(later - earlier));
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('does not make an explicit request wait for the backoff', async () => {
  runSync.mockRejectedValueOnce(new Error('Offline'));
  await expect(scheduler.synchronize()).rejects.toThrow('Offline');

  await expect(scheduler.synchronize()).resolves.toBeUndefined();
});
