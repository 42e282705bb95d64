import { createFakeClock } from '@dev/fakes/clock';

import { runSlicedTask, type SlicedTask } from './sliced-task';

/** Four steps that each take `stepMs` on the fake clock. */
function* runSteps(stepMs: number): SlicedTask<string> {
  for (const ratio of [0.25, 0.5, 0.75, 1]) {
    jest.setSystemTime(Date.now() + stepMs);
    yield ratio;
  }
  return 'finished';
}

beforeEach(() => jest.useFakeTimers());

test('a short task finishes without waiting for a timer', async () => {
  expect(await runSlicedTask(runSteps(1), createFakeClock('UTC'))).toBe('finished');
});

test('a long task reports its progress between slices', async () => {
  const ratios: number[] = [];

  const result = runSlicedTask(runSteps(20), createFakeClock('UTC'), (ratio) => ratios.push(ratio));
  await jest.runAllTimersAsync();

  expect(await result).toBe('finished');
  expect(ratios).toEqual([0.5, 1]);
});
