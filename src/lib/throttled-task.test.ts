import { createThrottledTask } from './throttled-task';

const INTERVAL_MS = 1000;

jest.useFakeTimers();

function requestRuns(requestCount: number) {
  const task = jest.fn(async () => {});
  const throttledTask = createThrottledTask(task, INTERVAL_MS);
  for (let index = 0; index < requestCount; index++) throttledTask.requestRun();
  return { task, throttledTask };
}

it('runs the first request at once', () => {
  expect(requestRuns(3).task).toHaveBeenCalledTimes(1);
});

it('merges the later requests into one run', async () => {
  const { task } = requestRuns(5);

  await jest.advanceTimersByTimeAsync(5 * INTERVAL_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

it('drops a pending run when cancelled', async () => {
  const { task, throttledTask } = requestRuns(2);

  throttledTask.cancel();
  await jest.advanceTimersByTimeAsync(5 * INTERVAL_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a merged request without a timer when intervalMs is 0', async () => {
  const task = jest.fn(() => Promise.resolve());
  const { requestRun } = createThrottledTask(task, 0);

  requestRun();
  requestRun();
  await task.mock.results[0]?.value;

  expect(task).toHaveBeenCalledTimes(2);
});
