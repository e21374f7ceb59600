import pTimeout from 'p-timeout';

// Half a frame at 60 Hz. A timer with no delay can take longer than a page of walks does.
const TIME_SLICE_MS = 8;

/** Owns every timer of one sync scheduler, so that `dispose` can stop them all. */
export interface TimerScope {
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Rejects with a `TimeoutError` unless `promise` settles within `timeoutMs`. */
  applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result>;
  /**
   * Lets touch events run, unless it did so less than `TIME_SLICE_MS` ago. Never await it in a
   * database task: `dispose` leaves it pending.
   */
  yieldToEventLoop(): Promise<void>;
  dispose(): void;
}

export function createTimerScope(): TimerScope {
  const cancelFunctions = new Set<() => void>();
  let isDisposed = false;
  let sliceStartTime = performance.now();

  /** Returns a function that calls `clearTimer` and stops tracking it. */
  function trackTimer(clearTimer: () => void): () => void {
    function cancelTimer(): void {
      clearTimer();
      cancelFunctions.delete(cancelTimer);
    }
    if (isDisposed) clearTimer();
    else cancelFunctions.add(cancelTimer);
    return cancelTimer;
  }

  function startTimer(callback: () => void, delayMs: number): () => void {
    const timer = setTimeout(() => {
      cancelTimer();
      callback();
    }, delayMs);
    const cancelTimer = trackTimer(() => clearTimeout(timer));
    return cancelTimer;
  }

  return {
    startTimer,
    applyTimeout(promise, timeoutMs) {
      const limitedPromise = pTimeout(promise, { milliseconds: timeoutMs });
      return limitedPromise.finally(trackTimer(limitedPromise.clear));
    },
    async yieldToEventLoop() {
      if (!isDisposed && performance.now() - sliceStartTime < TIME_SLICE_MS) return;
      await new Promise<void>((resolve) => startTimer(resolve, 0));
      sliceStartTime = performance.now();
    },
    dispose() {
      isDisposed = true;
      cancelFunctions.forEach((cancelTimer) => cancelTimer());
    },
  };
}
