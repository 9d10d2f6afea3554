/** A timer that fires later than this was suspended with the app. */
const MAX_TIMER_LATENESS_MS = 2000;

/**
 * Calls `onTimeout` after `durationMs`, unless the returned function cancels it. The system
 * suspends a background app, so a timer that expired in the meantime starts again instead.
 */
export function startTimeout(durationMs: number, onTimeout: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function startTimer(): void {
    const dueAt = Date.now() + durationMs;
    timer = setTimeout(
      () => (Date.now() > dueAt + MAX_TIMER_LATENESS_MS ? startTimer() : onTimeout()),
      durationMs,
    );
  }
  startTimer();
  return () => clearTimeout(timer);
}
