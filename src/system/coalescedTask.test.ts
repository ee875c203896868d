import { createCoalescedTask } from "./coalescedTask";

const DELAY_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTask() {
  const runTask = jest.fn(async () => undefined);
  return { runTask, task: createCoalescedTask(runTask, DELAY_MS) };
}

test("runs once for several calls within the delay", async () => {
  const { runTask, task } = createTask();
  task.schedule();
  task.schedule();

  await jest.advanceTimersByTimeAsync(5 * DELAY_MS);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("runs a scheduled task at once on flush", async () => {
  const { runTask, task } = createTask();
  task.schedule();

  task.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("repeats a failed run on the next flush", async () => {
  const { runTask, task } = createTask();
  runTask.mockRejectedValueOnce(new Error("ENOSPC"));
  task.schedule();
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  task.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test("does not run after cancel", async () => {
  const { runTask, task } = createTask();
  task.schedule();

  task.cancel();
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(runTask).not.toHaveBeenCalled();
});
