import type { Clock } from '@/lib/services/clock';

const SLICE_DURATION_MS = 30;

/** Long synchronous work. It yields its progress, from 0 to 1, wherever it can be suspended. */
export type SlicedTask<Result> = Generator<number, Result, void>;

export type ProgressListener = (ratio: number) => void;

/** Runs `task`, and lets the event loop render and handle input every `SLICE_DURATION_MS`. */
export async function runSlicedTask<Result>(
  task: SlicedTask<Result>,
  clock: Clock,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStart = clock.getInstant();
  let step = task.next();
  while (!step.done) {
    if (clock.getInstant() - sliceStart >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = clock.getInstant();
    }
    step = task.next();
  }
  return step.value;
}
