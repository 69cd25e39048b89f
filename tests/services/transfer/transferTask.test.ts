import { TransferCanceledError, TransferTask } from '@/services/transfer/transferTask';

/** Returns a function whose every call takes 25 ms on the task's clock. */
function createSlowOperation() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  return jest.fn(() => (timeMs += 25));
}

afterEach(() => jest.restoreAllMocks());

it('reports progress once per time slice', async () => {
  const operation = createSlowOperation();
  const onProgress = jest.fn();

  await new TransferTask(onProgress).mapItems('entries', [1, 2, 3, 4, 5], operation);

  expect(onProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([0, 2, 4]);
});

it('rejects when canceled between time slices', async () => {
  const operation = createSlowOperation();
  const task = new TransferTask();
  setTimeout(() => task.cancel(), 0);

  await expect(task.mapItems('entries', [1, 2, 3, 4, 5], operation)).rejects.toThrow(
    TransferCanceledError,
  );

  expect(operation).toHaveBeenCalledTimes(2);
});
