/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Runs `task` to completion without blocking touches. Returns a function that cancels it. */
export function runInTimeSlices<Result>(
  task: Generator<void, Result>,
  onComplete: (result: Result) => void,
): () => void {
  let timer = setTimeout(runSlice);

  function runSlice() {
    const deadline = performance.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) onComplete(step.value);
    else timer = setTimeout(runSlice);
  }

  return () => clearTimeout(timer);
}
