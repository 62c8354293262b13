interface ThrottledTask {
  requestRun(): void;
  cancel(): void;
}

/**
 * Runs `task`, which must not reject, as soon as it is requested. The requests that arrive during a run, or within
 * `intervalMs` after it, share one later run. An `intervalMs` of 0 uses no timer.
 */
export function createThrottledTask(task: () => Promise<unknown>, intervalMs: number): ThrottledTask {
  let state: 'idle' | 'busy' | 'requested' | 'cancelled' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finishInterval() {
    if (state === 'requested') startRun();
    else state = 'idle';
  }

  function startRun() {
    state = 'busy';
    void task().then(() => {
      if (state === 'cancelled') return;
      if (intervalMs === 0) finishInterval();
      else timer = setTimeout(finishInterval, intervalMs);
    });
  }

  return {
    requestRun() {
      if (state === 'idle') startRun();
      else if (state === 'busy') state = 'requested';
    },
    cancel() {
      state = 'cancelled';
      clearTimeout(timer);
    },
  };
}
