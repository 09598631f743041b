import { focusManager } from '@tanstack/react-query';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;
/** The server's time minus `performance.now()`, which setting the phone's clock does not change. */
let monotonicOffsetMs: number | null = null;
/** The server's time minus `Date.now()`. */
let wallOffsetMs = 0;

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

// `performance.now()` stops while the phone sleeps, so its offset holds only in the foreground.
function discardMonotonicOffset(): void {
  monotonicOffsetMs = null;
}

/** Takes the `serverTime` of a response that has just arrived, never that of cached data. */
export function synchronizeServerClock(serverTime: string): void {
  monotonicOffsetMs = Date.parse(serverTime) - performance.now();
  wallOffsetMs = Date.parse(serverTime) - Date.now();
  // The manager holds its listeners in a set, so this subscribes once.
  focusManager.subscribe(discardMonotonicOffset);
  notifyListeners();
}

/** False from the app's start, or its return to the foreground, until the next response. */
export function isServerClockSynchronized(): boolean {
  return monotonicOffsetMs !== null;
}

/** Returns the server's time in milliseconds. It is an estimate while not synchronized. */
export function getServerTime(): number {
  return monotonicOffsetMs === null
    ? Date.now() + wallOffsetMs
    : performance.now() + monotonicOffsetMs;
}

/** Calls `listener` every second and after each synchronization. Returns the unsubscribe function. */
export function subscribeToServerClock(listener: () => void): () => void {
  if (listeners.size === 0) tickTimer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(tickTimer);
  };
}
