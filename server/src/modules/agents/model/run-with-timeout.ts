/** Passes `run` a signal that aborts after `timeoutMs`, with `parentSignal`, or when `run` has settled. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal | undefined,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  // `AbortSignal.any` holds its sources weakly, so an `AbortSignal.timeout` could be collected before it fires.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), Math.max(0, timeoutMs));
  try {
    return await run(parentSignal ? AbortSignal.any([parentSignal, controller.signal]) : controller.signal);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
