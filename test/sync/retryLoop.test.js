import { jest } from '@jest/globals';
import { createRetryLoop } from '../../src/store/sync/retryLoop.js';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startFailingLoop(error) {
  const controller = new AbortController();
  const runSeconds = [];
  const loop = createRetryLoop(async () => {
    runSeconds.push(Date.now() / 1000);
    throw error;
  }, controller.signal);
  await loop.runNow();
  return { loop, controller, runSeconds };
}

test('doubles the delay after each server error, up to a minute', async () => {
  const { runSeconds } = await startFailingLoop({ status: 500 });
  await jest.advanceTimersByTimeAsync(200_000);
  expect(runSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('retries an unreachable server at least every 8 seconds', async () => {
  const { runSeconds } = await startFailingLoop({ status: 0 });
  await jest.advanceTimersByTimeAsync(31_000);
  expect(runSeconds).toEqual([0, 1, 3, 7, 15, 23, 31]);
});

test('waits as long as Retry-After asks', async () => {
  const { runSeconds } = await startFailingLoop({ status: 429, retryAfterMs: 20_000 });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(runSeconds).toEqual([0, 20]);
});

test('does not let a new action cut the back-off short', async () => {
  const { loop, runSeconds } = await startFailingLoop({ status: 500 });
  loop.schedule();
  await jest.advanceTimersByTimeAsync(999);
  expect(runSeconds).toEqual([0]);
});

test('skips the back-off for runNow', async () => {
  const { loop, runSeconds } = await startFailingLoop({ status: 500 });
  await loop.runNow();
  expect(runSeconds).toEqual([0, 0]);
});

test('stops retrying once aborted', async () => {
  const { controller } = await startFailingLoop({ status: 500 });
  controller.abort();
  expect(jest.getTimerCount()).toBe(0);
});
