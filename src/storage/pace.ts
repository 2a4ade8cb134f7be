// Short enough that a tap is answered without a lag one could notice.
const WORK_SLICE_MS = 30;

/** Told how far long work has come, from 0 to 1. */
export type OnProgress = (done: number) => void;

/** Returns a step to await in a long loop. Now and then it reports progress and lets the screen draw. */
export function pace(onProgress: OnProgress): (done: number) => Promise<void> {
  let sliceStart = performance.now();
  return async (done) => {
    if (performance.now() - sliceStart < WORK_SLICE_MS) return;
    onProgress(done);
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
